import type { DeliveryStatus } from '@retail-merchant/core/deliveries';
import { formatMoney } from '@retail-merchant/core/money';
import { paidTowards } from '@retail-merchant/core/orders';
import type { ReturnStatus } from '@retail-merchant/core/returns';
import { wallClock } from '@retail-merchant/core/time';
import { listen, type StoreWriting } from '../../platform/index';
import { loadOrder, type OrderRecord } from '../orders/index';
import { tellCustomer } from './messages';

const money = ({ store }: StoreWriting, cents: number) => formatMoney(cents, store.currency, 'en');

const promiseOf = (tx: StoreWriting, refundCents: number) =>
  refundCents > 0 ? ` You will get ${money(tx, refundCents)} back.` : '';

const CHANGES_NAMED = 10;

function describeChanges(before: OrderRecord['lines'], after: OrderRecord['lines']): string[] {
  const unitsOf = (lines: OrderRecord['lines']) => new Map(lines.map((line) => [line.variantId, line.qty]));
  const [had, has] = [unitsOf(before), unitsOf(after)];
  const changes = [
    ...before.filter((line) => !has.has(line.variantId)).map((line) => `no ${line.name}`),
    ...after.filter((line) => had.get(line.variantId) !== line.qty).map((line) => `now ${line.qty} × ${line.name}`),
  ];
  const unnamed = changes.splice(CHANGES_NAMED).length;
  return unnamed > 0 ? [...changes, `and ${unnamed} more`] : changes;
}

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
    const refund = promiseOf(tx, paidTowards(order));
    return update(tx, order, `Your order #${order.number} is canceled (${order.cancelReason}).${refund}`);
  }),

  listen('order.voided', (tx, order) =>
    update(tx, order, `Your order #${order.number} is voided.${promiseOf(tx, paidTowards(order))}`),
  ),

  listen('order.edited', async (tx, { before, after }) => {
    const changes = describeChanges(before.lines, after.lines);
    if (after.deliveryFeeCents !== before.deliveryFeeCents)
      changes.push(`delivery is ${money(tx, after.deliveryFeeCents)}`);
    if (changes.length === 0) return;
    const refund = promiseOf(tx, after.overpaidCents - before.overpaidCents);
    const news = `has changed: ${changes.join(', ')}. It now comes to ${money(tx, after.totalCents)}`;
    await update(tx, after, `Your order #${after.number} ${news}.${refund}`);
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

  listen('return.moved', async (tx, { id, orderId, status, qrToken, rejection, refundCents, exchangeOrderId }) => {
    const order = await loadOrder(tx, orderId);
    // A void is told once, and an exchange by its new order.
    if (order.voidedAt || exchangeOrderId) return;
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
