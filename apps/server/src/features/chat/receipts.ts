import { conflict, invalid, notFound } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { receiptAsText, receiptOfRefund, receiptOfSale } from '@retail-merchant/core/receipts';
import { wallClock } from '@retail-merchant/core/time';
import { handle } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadOrderDetail } from '../orders/index';
import { presentRefund, refundsOfOrder } from '../refunds/index';
import { tellCustomer } from './messages';

export const sendReceipt = handle('receipts.send', async (tx, { orderId, refundId, customerId }) => {
  const order = await loadOrderDetail(tx, orderId);
  const refund = refundId && (await refundsOfOrder(tx, orderId)).find(({ id }) => id === refundId);
  if (refundId && !refund) throw notFound('refund');
  const to = order.customer ?? (customerId ? await loadCustomer(tx, customerId) : null);
  if (!to) throw invalid('Pick the customer to send it to.', 'customerId');

  const body = receiptAsText(refund ? receiptOfRefund(order, presentRefund(refund)) : receiptOfSale(order), tx.store, {
    money: (cents) => formatMoney(cents, tx.store.currency, 'en'),
    dateTime: (instant) => wallClock(instant, tx.store.timezone).replace('T', ' '),
  });
  const { carrier } = await tellCustomer(tx, to.id, { kind: 'update', body, orderId, memberId: tx.member.id });
  if (!carrier)
    throw conflict(
      'UNREACHABLE',
      `The store has no way to reach ${to.name}. Print the receipt, or share it from this device.`,
    );
  tx.announce('orders');
  return { carrier };
});
