import { conflict } from '@retail-merchant/core';
import { formatMoney, scaleDown } from '@retail-merchant/core/money';
import { owedCents, settleReturn, type Tender, type TenderAmount } from '@retail-merchant/core/orders';
import { localDate } from '@retail-merchant/core/time';
import { insertRows, newId, upsertRows, type StoreWriting } from '../../platform/index';
import { countUse } from '../promotions/index';
import { loadVariants, StockLedger } from '../stock/index';
import { changeCounts } from './counts';
import { settlePoints } from './points';
import type { OrderRecord, OrderRow } from './tables';

async function updateOrder(tx: StoreWriting, order: OrderRecord, changes: Partial<OrderRow>): Promise<OrderRecord> {
  await tx.db
    .updateTable('orders')
    .set(changes)
    .where('storeId', '=', order.storeId)
    .where('id', '=', order.id)
    .execute();
  tx.announce('orders');
  return { ...order, ...changes };
}

export async function insertPayments(tx: StoreWriting, orderId: string, payments: readonly TenderAmount[], at: string) {
  const paidOn = localDate(at, tx.store.timezone);
  const common = { storeId: tx.store.id, orderId, memberId: tx.member?.id ?? null, at, paidOn };
  const rows = payments.map((payment) => ({ ...common, id: newId(), ...payment }));
  await insertRows(tx.db, 'payments', rows);
  await tx.emit('order.paid', rows);
}

/** Without an amount, it is the whole balance. */
export async function payOrder(tx: StoreWriting, order: OrderRecord, tender: Tender, amountCents = owedCents(order)) {
  const owed = owedCents(order);
  if (order.status === 'canceled') throw conflict('ORDER_CANCELED', `Order #${order.number} is canceled.`);
  if (owed === 0) throw conflict('NOTHING_OWED', `Order #${order.number} is paid in full.`);
  if (amountCents > owed) {
    const message = `Only ${formatMoney(owed, tx.store.currency, 'en')} is owed.`;
    throw conflict('OVERPAYMENT', message, { fields: { amountCents: message } });
  }
  await insertPayments(tx, order.id, [{ tender, amountCents }], tx.now);
  return updateOrder(tx, order, { paidCents: order.paidCents + amountCents });
}

/** A balance is recorded as paid by the tender, or left owing where that is null. */
export async function completeOrder(tx: StoreWriting, pending: OrderRecord, tender: Tender | null) {
  await leavePending(tx, pending, 'completed');
  const order = tender && owedCents(pending) > 0 ? await payOrder(tx, pending, tender) : pending;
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
  await tx.emit('order.canceled', canceled);
  return canceled;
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
  const goods = changed.map(({ storeId, orderId, position, variantId, ...line }) => {
    const qty = unitsBack.get(variantId) ?? 0;
    const shareOf = (cents: number) =>
      scaleDown(cents, line.returnedQty, line.qty) - scaleDown(cents, line.returnedQty - qty, line.qty);
    const [worthCents, taxCents] = [shareOf(line.totalCents), shareOf(line.taxCents)];
    const returnedOn = localDate(tx.now, tx.store.timezone);
    return { storeId, orderId, id: newId(), position, qty, worthCents, taxCents, returnedOn };
  });
  await insertRows(tx.db, 'returnedGoods', goods);
  await tx.emit('order.goodsReturned', { order, goods });
  return settlement;
}

export function addRefunded(tx: StoreWriting, order: OrderRecord, amountCents: number) {
  return updateOrder(tx, order, { refundedCents: order.refundedCents + amountCents });
}

/** The goods are no longer set aside: they have gone to the shopper, or back into stock. */
async function leavePending(tx: StoreWriting, order: OrderRecord, status: 'completed' | 'canceled') {
  if (order.status !== 'pending') {
    throw conflict(`ORDER_${order.status.toUpperCase()}`, `Order #${order.number} is already ${order.status}.`);
  }
  const ledger = new StockLedger(tx);
  const tookStock = order.lines.filter((line) => line.tracked);
  for (const { variant, qty } of await loadVariants(tx, tookStock)) {
    ledger.hold(variant, -qty);
    if (status === 'canceled') ledger.move(variant, { delta: qty, reason: 'cancel', orderId: order.id });
  }
  await ledger.save();
  await changeCounts(tx, { pending: -1, [status]: 1 });
}
