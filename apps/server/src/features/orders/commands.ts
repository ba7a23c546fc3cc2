import { handle } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadVariants } from '../stock/index';
import { nameOfMember } from '../stores/index';
import { requireNewSale, ringUp } from './counter-sale';
import { cancelOrder, completeOrder } from './lifecycle';
import { payOrder } from './payments';
import { placeOrder } from './place';
import { loadOrder, presentOrder, recallOrder } from './records';

export const recordSale = handle('orders.recordSale', {
  recall: recallOrder,
  async run(tx, sale) {
    await requireNewSale(tx, sale.id);
    if (sale.sellerId && sale.sellerId !== tx.member.id) await nameOfMember(tx, sale.sellerId);
    return presentOrder(await ringUp(tx, sale));
  },
});

export const createOrder = handle('orders.create', {
  recall: recallOrder,
  async run(tx, request) {
    const [lines, customer] = [await loadVariants(tx, request.lines), await loadCustomer(tx, request.customerId)];
    return presentOrder(
      await placeOrder(tx, { ...request, channel: 'online', status: 'pending', lines, customer, payments: null }),
    );
  },
});

export const recordPayment = handle('orders.recordPayment', {
  recall: recallOrder,
  run: async (tx, { id, tender, amountCents }) =>
    presentOrder(await payOrder(tx, await loadOrder(tx, id), { tender }, amountCents)),
});

export const complete = handle('orders.complete', {
  recall: recallOrder,
  run: async (tx, { id, tender, notPaidYet }) =>
    presentOrder(await completeOrder(tx, await loadOrder(tx, id), notPaidYet ? null : { tender })),
});

export const cancel = handle('orders.cancel', {
  recall: recallOrder,
  awaitsJobs: true,
  run: async (tx, { id, reason }) => presentOrder(await cancelOrder(tx, await loadOrder(tx, id), reason)),
});
