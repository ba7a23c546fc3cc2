import { conflict } from '@retail-merchant/core';
import { goodsOf, owedCents, settleReturn } from '@retail-merchant/core/orders';
import { localDate } from '@retail-merchant/core/time';
import { insertRows, newId, upsertRows, type StoreWriting } from '../../platform/index';
import { countUse } from '../promotions/index';
import { loadVariants, StockLedger } from '../stock/index';
import { changeCounts } from './counts';
import { payOrder, type Taking } from './payments';
import { settlePoints } from './points';
import { updateOrder } from './records';
import type { OrderRecord } from './tables';

/** A balance is recorded as paid, or left owing where nothing is taken. */
export async function completeOrder(tx: StoreWriting, pending: OrderRecord, taking: Taking | null) {
  await leavePending(tx, pending, 'completed');
  const order = taking && owedCents(pending) > 0 ? await payOrder(tx, pending, taking) : pending;
  const completedOn = localDate(tx.now, tx.store.timezone);
  const completed = await updateOrder(tx, order, { status: 'completed', completedAt: tx.now, completedOn });
  await settlePoints(tx, pending, completed);
  await tx.emit('order.completed', { ...completed, completedOn });
  return completed;
}

export async function cancelOrder(tx: StoreWriting, order: OrderRecord, reason: string) {
  if (order.status === 'completed') {
    throw conflict('ORDER_COMPLETED', `Order #${order.number} is completed, so it cannot be canceled. Use a return.`);
  }
  await leavePending(tx, order, 'canceled');
  const canceled = await updateOrder(tx, order, { status: 'canceled', canceledAt: tx.now, cancelReason: reason });
  if (order.promotionId) await countUse(tx, order.promotionId, -1);
  await settlePoints(tx, order, canceled);
  await tx.emit('order.canceled', canceled);
  return canceled;
}

/** The caller then takes its goods back. The promotion's use is freed, since the sale is often rung up again. */
export async function markVoided(tx: StoreWriting, order: OrderRecord) {
  const voided = await updateOrder(tx, order, { voidedAt: tx.now });
  if (order.promotionId) await countUse(tx, order.promotionId, -1);
  await tx.emit('order.voided', voided);
  return voided;
}

/** Notes goods that have come back. Gives what of their worth went to the debt, and what is left to refund. */
export async function takeBack(
  tx: StoreWriting,
  order: OrderRecord,
  returned: readonly { variantId: string; qty: number }[],
) {
  const settlement = settleReturn(order, returned);
  const unitsBack = new Map(returned.map(({ variantId, qty }) => [variantId, qty]));
  const lines = order.lines.map((line) => ({
    ...line,
    returnedQty: line.returnedQty + (unitsBack.get(line.variantId) ?? 0),
  }));
  const changed = lines.filter((line) => unitsBack.has(line.variantId));
  await upsertRows(tx.db, 'orderLines', changed, { key: ['storeId', 'orderId', 'position'], replace: ['returnedQty'] });
  await updateOrder(tx, order, { creditedCents: order.creditedCents + settlement.creditedCents });
  await settlePoints(tx, order, { ...order, lines });
  const returnedOn = localDate(tx.now, tx.store.timezone);
  const goods = goodsOf(order.lines, returned).map(
    ({ line: { storeId, orderId, position }, qty, worthCents, taxCents }) => ({
      storeId,
      orderId,
      id: newId(),
      position,
      qty,
      worthCents,
      taxCents,
      returnedOn,
    }),
  );
  await insertRows(tx.db, 'returnedGoods', goods);
  await tx.emit('order.goodsReturned', { order, goods });
  return settlement;
}

export function addRefunded(tx: StoreWriting, order: OrderRecord, amountCents: number) {
  return updateOrder(tx, order, { refundedCents: order.refundedCents + amountCents });
}

export function requirePending({ status, number }: OrderRecord) {
  if (status !== 'pending') throw conflict(`ORDER_${status.toUpperCase()}`, `Order #${number} is already ${status}.`);
}

/** The goods are no longer set aside: they have gone to the shopper, or back into stock. */
async function leavePending(tx: StoreWriting, order: OrderRecord, status: 'completed' | 'canceled') {
  requirePending(order);
  const ledger = new StockLedger(tx);
  const tookStock = order.lines.filter((line) => line.tracked);
  for (const { variant, qty } of await loadVariants(tx, tookStock)) {
    ledger.hold(variant, -qty);
    if (status === 'canceled') ledger.move(variant, { delta: qty, reason: 'cancel', orderId: order.id });
  }
  await ledger.save();
  await changeCounts(tx, { pending: -1, [status]: 1 });
}
