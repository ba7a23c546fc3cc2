import { handle, listen, requireAccess, wholeList, type Feature } from '../../platform/index';
import { loadOrder } from '../orders/index';
import type { RefundProvider } from './provider';
import { loadRefund, presentRefund, refundsOfOrder, startRefund, updateRefund } from './records';
import { sendRefund } from './send';

export type { RefundProvider } from './provider';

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
      if ((await loadRefund(tx, id)).status === 'failed') {
        await updateRefund(tx, id, { status: 'pending', failure: null });
        await tx.enqueue('refund.send', { refundId: id });
      }
      return presentRefund(await loadRefund(tx, id));
    },
  }),

  handle('refunds.forOrder', async (context, { orderId }) => {
    await loadOrder(context, orderId);
    return wholeList((await refundsOfOrder(context, orderId)).map(presentRefund));
  }),
];
