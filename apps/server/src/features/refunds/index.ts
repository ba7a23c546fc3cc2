import { handle, listen, requireAccess, wholeList, type Feature } from '../../platform/index';
import { loadOrder } from '../orders/index';
import type { RefundProvider } from './provider';
import { loadRefund, presentRefund, refundsOfOrder, retryRefund, startRefund } from './records';
import { sendRefund } from './send';

export type { RefundProvider } from './provider';
export type { RefundRow } from './tables';
export { retryRefund, startRefund } from './records';

export const refunds = (provider: RefundProvider | undefined): Feature => [
  sendRefund(provider),

  listen('order.canceled', async (tx, order) => {
    if (order.paidCents === 0) return;
    requireAccess(tx.member, 'refunds');
    await startRefund(tx, order, order.paidCents);
  }),

  handle('refunds.retry', {
    awaitsJobs: true,
    recall: {
      keep: (refund) => refund.id,
      answer: async (context, id) => presentRefund(await loadRefund(context, id)),
    },
    async run(tx, { id }) {
      await retryRefund(tx, id);
      return presentRefund(await loadRefund(tx, id));
    },
  }),

  handle('refunds.forOrder', async (context, { orderId }) => {
    await loadOrder(context, orderId);
    return wholeList((await refundsOfOrder(context, orderId)).map(presentRefund));
  }),
];
