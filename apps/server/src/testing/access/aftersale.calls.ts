import { PLAN } from './samples';

export default {
  'refunds.forOrder': ['OMC', (has) => ({ orderId: has.sale })],
  'refunds.retry': ['OMC', (has) => ({ id: has.refund })],
  'deliveries.create': ['OM', (has) => ({ ...PLAN, orderId: has.sale })],
  'deliveries.update': ['OM', (has) => ({ ...PLAN, id: has.delivery })],
  // The delivery is assigned to the Driver. To the Clerk, in lower case, it does not exist.
  'deliveries.advance': ['OMcD', (has) => ({ id: has.delivery, status: 'picked_up' })],
  'deliveries.get': ['OMCD', (has) => ({ id: has.delivery })],
  'deliveries.mine': ['OMCD'],
  'deliveries.list': ['OM'],
  'deliveries.forOrder': ['OMC', (has) => ({ orderId: has.pending })],
  'deliveries.drivers': ['OM'],
  'returns.create': [
    'OMC',
    (has) => ({ orderId: has.sale, lines: [{ variantId: has.variant, qty: 1 }], reason: 'No' }),
  ],
  'returns.exchange': [
    'OM',
    (has) => {
      const lines = [{ variantId: has.variant, qty: 1 }];
      return { orderId: has.sale, lines, reason: 'No', sale: { lines, payments: [] } };
    },
  ],
  'returns.approve': ['OM', (has) => ({ id: has.return })],
  'returns.reject': ['OMC', (has) => ({ id: has.return })],
  'returns.receive': ['OMC', (has) => ({ id: has.return })],
  'returns.scan': ['OMC', (has) => ({ qrToken: has.qrToken })],
  'returns.get': ['OMC', (has) => ({ id: has.return })],
  'returns.code': ['OMC', (has) => ({ id: has.return })],
  'returns.photo': ['OMC', (has) => ({ id: has.returnPhoto })],
  'returns.list': ['OMC'],
  'returns.forOrder': ['OMC', (has) => ({ orderId: has.sale })],
  'returns.trends': ['OMC', { from: '2027-01-01', to: '2027-01-31' }],
};
