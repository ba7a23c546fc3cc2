import { runningPromotion } from '../shop';

export default {
  'promotions.create': ['OM', (has) => runningPromotion({ scope: 'products', targetIds: [has.product] })],
  'promotions.update': ['OM', (has) => runningPromotion({ id: has.promotion })],
  'promotions.pause': ['OM', (has) => ({ id: has.promotion })],
  'promotions.end': ['OM', (has) => ({ id: has.promotion })],
  'promotions.get': ['OM', (has) => ({ id: has.promotion })],
  'promotions.performance': ['OM', (has) => ({ id: has.promotion })],
  'promotions.list': ['OMC'],
  'promotions.forTill': ['OMC'],
  'orders.recordSale': [
    'OMC',
    (has) => ({ lines: [{ variantId: has.variant, qty: 1 }], payments: [{ tender: 'cash' }] }),
  ],
  'orders.recordPayment': ['OMC', (has) => ({ id: has.pending, tender: 'cash' })],
  'orders.complete': ['OMC', (has) => ({ id: has.pending })],
  'orders.cancel': ['OMC', (has) => ({ id: has.pending, reason: 'No' })],
  'orders.edit': ['OMC', (has) => ({ id: has.pending, lines: [{ variantId: has.variant, qty: 2 }] })],
  'orders.previewEdit': ['OMC', (has) => ({ id: has.pending, lines: [{ variantId: has.variant, qty: 2 }] })],
  'orders.void': ['OM', (has) => ({ id: has.sale })],
  'orders.correctTender': [
    'OM',
    async ({ shop, variant }) => {
      const { id } = await shop.sell([[{ id: variant }, 1]]);
      return { id, paymentId: (await shop.call('orders.get', { id })).payments[0].id, tender: 'card' };
    },
  ],
  'orders.find': ['OMC', (has) => ({ code: has.sale })],
  'orders.toReview': ['OM'],
  'orders.markReviewed': ['OM', async (has) => ({ id: await has.newLateSale() })],
  'queue.discard': ['OM', { name: 'orders.recordSale', label: 'Sale', input: {}, reason: 'Twice' }],
  'orders.get': ['OMC', (has) => ({ id: has.pending })],
  'orders.byStatus': ['OMC', { status: 'pending' }],
  'orders.byCustomer': ['OMC', (has) => ({ customerId: has.customer })],
  'orders.create': ['OMC', (has) => ({ customerId: has.customer, lines: [{ variantId: has.variant, qty: 1 }] })],
};
