import { conflict, invalid, notFound } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { totalOf } from '@retail-merchant/core/orders';
import { handle } from '../../platform/index';
import { loadOrder, movePayment, presentOrder, recallOrder, standingPayments } from '../orders/index';
import { logActivity } from '../stores/index';
import { promisedBy, refundsOfOrder } from './records';

export const correctTender = handle('orders.correctTender', {
  recall: recallOrder,
  async run(tx, { id, paymentId, tender }) {
    const order = await loadOrder(tx, id);
    const payments = await standingPayments(tx, id);
    const wrong = payments.find((payment) => payment.id === paymentId);
    if (!wrong) throw notFound('payment');
    if (wrong.exchanged || !wrong.memberId)
      throw conflict('TENDER_FIXED', 'Only a payment that staff took can have its tender corrected.');
    if (wrong.tender === tender) throw invalid(`That payment is already recorded as ${tender}.`, 'tender');
    const refundedCents = totalOf(promisedBy(await refundsOfOrder(tx, id)), wrong.tender);
    if (totalOf(payments, wrong.tender) - refundedCents < wrong.amountCents)
      throw conflict(
        'TENDER_REFUNDED',
        `Some of that payment has been refunded as ${wrong.tender}, so it stays as it is.`,
      );

    await movePayment(tx, wrong, tender);
    const change = `${formatMoney(wrong.amountCents, tx.store.currency, 'en')} corrected from ${wrong.tender} to ${tender}`;
    await logActivity(tx, { kind: 'refund', subject: `Order #${order.number}`, change });
    return presentOrder(order);
  },
});
