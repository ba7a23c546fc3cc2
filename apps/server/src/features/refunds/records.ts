import { notFound } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { splitRefund, type Refund } from '@retail-merchant/core/refunds';
import { fromJson, insertRows, newId, toJson, type StoreReading, type StoreWriting } from '../../platform/index';
import type { OrderRecord } from '../orders/index';
import { logActivity } from '../stores/index';
import type { RefundRow } from './tables';

const refundsOf = ({ db, store }: StoreReading) => db.selectFrom('refunds').selectAll().where('storeId', '=', store.id);

export const refundsOfOrder = (context: StoreReading, orderId: string) =>
  refundsOf(context).where('orderId', '=', orderId).orderBy('id').execute();

export const loadRefund = (context: StoreReading, id: string) =>
  refundsOf(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('refund'));

export function presentRefund({ id, orderId, amountCents, tenders, status, failure, createdAt }: RefundRow): Refund {
  return { id, orderId, amountCents, tenders: fromJson(tenders), status, failure, createdAt };
}

export async function updateRefund(tx: StoreWriting, id: string, changes: Partial<RefundRow>) {
  await tx.db.updateTable('refunds').set(changes).where('storeId', '=', tx.store.id).where('id', '=', id).execute();
  tx.announce('orders');
}

/** Commits the debt to the shopper. The provider is called afterwards, with this record's id as its key. */
export async function startRefund(tx: StoreWriting, order: OrderRecord, amountCents: number): Promise<RefundRow> {
  const orderId = order.id;
  const payments = await tx.db
    .selectFrom('payments')
    .select(['tender', 'amountCents'])
    .where('storeId', '=', tx.store.id)
    .where('orderId', '=', orderId)
    .execute();
  // Failed refunds count too: they are still owed, and Retry will pay them.
  const promised = (await refundsOfOrder(tx, orderId)).flatMap((earlier) => fromJson(earlier.tenders));
  const refund: RefundRow = {
    storeId: tx.store.id,
    id: newId(),
    orderId,
    amountCents,
    tenders: toJson(splitRefund(amountCents, payments, promised)),
    status: 'pending',
    failure: null,
    providerRef: null,
    memberId: tx.member?.id ?? null,
    createdAt: tx.now,
    refundedOn: null,
  };
  await insertRows(tx.db, 'refunds', [refund]);
  await logActivity(tx, {
    kind: 'refund',
    subject: `Order #${order.number}`,
    change: `Refunded ${formatMoney(amountCents, tx.store.currency, 'en')}`,
  });
  await tx.enqueue('refund.send', { refundId: refund.id });
  tx.announce('orders');
  return refund;
}

/** Does nothing unless the refund has failed. The provider gets the same key again, so it cannot pay twice. */
export async function retryRefund(tx: StoreWriting, id: string) {
  if ((await loadRefund(tx, id)).status !== 'failed') return;
  await updateRefund(tx, id, { status: 'pending', failure: null });
  await tx.enqueue('refund.send', { refundId: id });
}
