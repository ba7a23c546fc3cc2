import { conflict } from '@retail-merchant/core';
import { handle } from '../../platform/index';
import { loadOrder, markVoided, presentOrder, recallOrder } from '../orders/index';
import { returnAtOnce } from './lifecycle';
import { returnsOf } from './records';

export const voidOrder = handle('orders.void', {
  recall: recallOrder,
  awaitsJobs: true,
  async run(tx, { id, reason }) {
    const order = await loadOrder(tx, id);
    if (order.voidedAt) throw conflict('ORDER_VOIDED', `Order #${order.number} is already voided.`);
    if (order.status !== 'completed')
      throw conflict(
        'ORDER_NOT_COMPLETED',
        `Order #${order.number} is ${order.status}, and only a completed order can be voided.`,
      );
    if (await returnsOf(tx).where('r.orderId', '=', id).where('r.status', '!=', 'rejected').executeTakeFirst())
      throw conflict(
        'ORDER_HAS_RETURNS',
        `Order #${order.number} has a return, so it cannot be voided. Return the rest.`,
      );
    await returnAtOnce(tx, await markVoided(tx, order), { lines: order.lines, reason });
    return presentOrder(await loadOrder(tx, id));
  },
});
