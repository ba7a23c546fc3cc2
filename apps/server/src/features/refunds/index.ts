import { paidTowards } from '@retail-merchant/core/orders';
import { handle, listen, requireAccess, wholeList, type Feature } from '../../platform/index';
import { loadOrder } from '../orders/index';
import { correctTender } from './correct-tender';
import type { RefundProvider } from './provider';
import { loadRefund, presentRefund, refundsOfOrder, retryRefund, startRefund } from './records';
import { sendRefund } from './send';

export type { RefundProvider } from './provider';
export type { RefundRow } from './tables';
export { presentRefund, refundsOfOrder, retryRefund, startRefund, type RefundTerms } from './records';

export const refunds = (provider: RefundProvider | undefined): Feature => [
  sendRefund(provider),
  correctTender,

  listen('order.canceled', async (tx, order) => {
    if (paidTowards(order) === 0) return;
    requireAccess(tx.member, 'refunds');
    await startRefund(tx, order, paidTowards(order), { returned: order.lines });
  }),

  listen('order.edited', async (tx, { before, after }) => {
    if (after.overpaidCents > before.overpaidCents)
      await startRefund(tx, after, after.overpaidCents - before.overpaidCents);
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
