import type { DeliveryStatus } from '@retail-merchant/core/deliveries';
import { formatMoney } from '@retail-merchant/core/money';
import type { ReturnStatus } from '@retail-merchant/core/returns';
import { wallClock } from '@retail-merchant/core/time';
import { listen, type StoreWriting } from '../../platform/index';
import { loadOrder, type OrderRecord } from '../orders/index';
import { tellCustomer } from './messages';

const money = ({ store }: StoreWriting, cents: number) => formatMoney(cents, store.currency, 'en');

async function update(tx: StoreWriting, { id, customerId }: OrderRecord, body: string, returnId: string | null = null) {
  if (customerId) await tellCustomer(tx, customerId, { kind: 'update', body, orderId: id, returnId });
}

/** What a customer is told, for every order status, delivery step and return step. */
export const updates = [
  listen('order.placed', async (tx, order) => {
    if (order.status === 'pending')
      await update(tx, order, `We have your order #${order.number}, for ${money(tx, order.totalCents)}.`);
  }),

  listen('order.completed', (tx, order) => update(tx, order, `Your order #${order.number} is completed. Thank you!`)),

  listen('order.canceled', (tx, order) => {
    const refund = order.paidCents > 0 ? ` You will get ${money(tx, order.paidCents)} back.` : '';
    return update(tx, order, `Your order #${order.number} is canceled (${order.cancelReason}).${refund}`);
  }),

  listen('delivery.moved', async (tx, { orderId, status, windowStart, windowEnd }) => {
    const order = await loadOrder(tx, orderId);
    const [day, from] = wallClock(windowStart, tx.store.timezone).split('T');
    const [, to] = wallClock(windowEnd, tx.store.timezone).split('T');
    const news: Record<DeliveryStatus, string> = {
      scheduled: `will be delivered on ${day}, between ${from} and ${to}`,
      picked_up: 'has been picked up by our driver',
      out_for_delivery: 'is out for delivery',
      delivered: 'has been delivered',
      failed: 'could not be delivered. We will be in touch',
      canceled: 'will not be delivered as planned. We will be in touch',
    };
    await update(tx, order, `Your order #${order.number} ${news[status]}.`);
  }),

  listen('return.moved', async (tx, { id, orderId, status, qrToken, rejection, refundCents }) => {
    const order = await loadOrder(tx, orderId);
    const news: Record<ReturnStatus, string> = {
      requested: `is noted, and we will answer soon. Its code is ${qrToken}`,
      approved: `is approved. Bring or send it with the code ${qrToken}`,
      rejected: `could not be accepted${rejection ? ` (${rejection})` : ''}`,
      received: 'has reached us',
      refunded: refundCents > 0 ? `is refunded: ${money(tx, refundCents)}` : 'is settled, with nothing to pay back',
    };
    await update(tx, order, `Your return for order #${order.number} ${news[status]}.`, id);
  }),
];
