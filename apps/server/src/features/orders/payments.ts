import { conflict } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { owedCents, type Tender, type TenderAmount } from '@retail-merchant/core/orders';
import { localDate } from '@retail-merchant/core/time';
import { insertRows, newId, type StoreReading, type StoreWriting } from '../../platform/index';
import { updateOrder } from './records';
import type { OrderRecord, PaymentRow } from './tables';

export type Taking = Pick<PaymentRow, 'tender'> & Partial<Pick<PaymentRow, 'heldBy'>>;
type NewPayment = TenderAmount & Partial<Pick<PaymentRow, 'exchanged' | 'reverses' | 'heldBy' | 'memberId'>>;

export async function insertPayments(tx: StoreWriting, orderId: string, payments: readonly NewPayment[], at: string) {
  const paidOn = localDate(at, tx.store.timezone);
  const rows = payments.map(
    ({
      tender,
      amountCents,
      exchanged = 0,
      reverses = null,
      heldBy = null,
      memberId = tx.member?.id ?? null,
    }): PaymentRow => ({
      storeId: tx.store.id,
      orderId,
      id: newId(),
      tender,
      amountCents,
      exchanged,
      reverses,
      heldBy,
      memberId,
      at,
      paidOn,
    }),
  );
  await insertRows(tx.db, 'payments', rows);
  await tx.emit('order.paid', rows);
}

/** Without an amount, it is the whole balance. */
export async function payOrder(tx: StoreWriting, order: OrderRecord, taking: Taking, amountCents = owedCents(order)) {
  const owed = owedCents(order);
  if (order.status === 'canceled') throw conflict('ORDER_CANCELED', `Order #${order.number} is canceled.`);
  if (owed === 0) throw conflict('NOTHING_OWED', `Order #${order.number} is paid in full.`);
  if (amountCents > owed) {
    const message = `Only ${formatMoney(owed, tx.store.currency, 'en')} is owed.`;
    throw conflict('OVERPAYMENT', message, { fields: { amountCents: message } });
  }
  await insertPayments(tx, order.id, [{ ...taking, amountCents }], tx.now);
  return updateOrder(tx, order, { paidCents: order.paidCents + amountCents });
}

/** A reversal and a new payment, both dated as the wrong one was, so that its own day comes right. */
export async function movePayment(tx: StoreWriting, wrong: PaymentRow, tender: Tender) {
  const reversal = { ...wrong, amountCents: -wrong.amountCents, reverses: wrong.id };
  await insertPayments(tx, wrong.orderId, [reversal, { ...wrong, tender }], wrong.at);
  tx.announce('orders');
}

/** An order's payments, less those that were corrected and their reversals. */
export async function standingPayments({ db, store }: StoreReading, orderId: string) {
  const payments = await db
    .selectFrom('payments as p')
    .leftJoin('members as m', (join) => join.onRef('m.storeId', '=', 'p.storeId').onRef('m.id', '=', 'p.memberId'))
    .selectAll('p')
    .select('m.name as memberName')
    .where('p.storeId', '=', store.id)
    .where('p.orderId', '=', orderId)
    .orderBy('p.id')
    .execute();
  const reversed = new Set(payments.map((payment) => payment.reverses));
  return payments.filter(({ id, reverses }) => !reverses && !reversed.has(id));
}
