import { conflict, type ParsedInput } from '@retail-merchant/core';
import { handle, type StoreWriting } from '../../platform/index';
import { loadCustomer, meetCustomer } from '../customers/index';
import { loadVariants } from '../stock/index';
import { nameOfMember } from '../stores/index';
import { cancelOrder, completeOrder, payOrder } from './lifecycle';
import { placeOrder } from './place';
import { loadOrder, ordersOf, presentOrder, recallOrder } from './records';

async function customerOf(tx: StoreWriting, { customerId, newCustomer }: ParsedInput<'orders.recordSale'>) {
  if (customerId) return loadCustomer(tx, customerId);
  return newCustomer ? meetCustomer(tx, newCustomer) : null;
}

export const recordSale = handle('orders.recordSale', {
  recall: recallOrder,
  async run(tx, sale) {
    const earlier = sale.id && (await ordersOf(tx).where('o.id', '=', sale.id).executeTakeFirst());
    if (earlier) throw conflict('ORDER_EXISTS', `This sale was already recorded, as order #${earlier.number}.`);
    if (sale.sellerId && sale.sellerId !== tx.member.id) await nameOfMember(tx, sale.sellerId);
    const order = await placeOrder(tx, {
      ...sale,
      channel: 'instore',
      status: 'completed',
      lines: await loadVariants(tx, sale.lines),
      customer: await customerOf(tx, sale),
    });
    return presentOrder(order);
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
    presentOrder(await payOrder(tx, await loadOrder(tx, id), tender, amountCents)),
});

export const complete = handle('orders.complete', {
  recall: recallOrder,
  run: async (tx, { id, tender, notPaidYet }) =>
    presentOrder(await completeOrder(tx, await loadOrder(tx, id), notPaidYet ? null : tender)),
});

export const cancel = handle('orders.cancel', {
  recall: recallOrder,
  awaitsJobs: true,
  run: async (tx, { id, reason }) => presentOrder(await cancelOrder(tx, await loadOrder(tx, id), reason)),
});
