import { notFound } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { goodsOf, type TenderAmount } from '@retail-merchant/core/orders';
import { splitRefund, type Refund } from '@retail-merchant/core/refunds';
import { fromJson, insertRows, newId, toJson, type StoreReading, type StoreWriting } from '../../platform/index';
import { standingPayments, type OrderRecord } from '../orders/index';
import { logActivity } from '../stores/index';
import type { RefundRow } from './tables';

const refundsOf = ({ db, store }: StoreReading) => db.selectFrom('refunds').selectAll().where('storeId', '=', store.id);

export const refundsOfOrder = (context: StoreReading, orderId: string) =>
  refundsOf(context).where('orderId', '=', orderId).orderBy('id').execute();

export const loadRefund = (context: StoreReading, id: string) =>
  refundsOf(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('refund'));

export function presentRefund(row: RefundRow): Refund {
  const { id, orderId, number, amountCents, status, failure, createdAt } = row;
  const [tenders, exchanged, goods] = [fromJson(row.tenders), fromJson(row.exchanged), fromJson(row.goods)];
  return { id, orderId, number, amountCents, tenders, exchanged, goods, status, failure, createdAt };
}

/** Failed refunds count too: they are still owed, and Retry will pay them. */
export const promisedBy = (refunds: RefundRow[]) => refunds.flatMap((refund) => fromJson(refund.tenders));

export async function updateRefund(tx: StoreWriting, id: string, changes: Partial<RefundRow>) {
  await tx.db.updateTable('refunds').set(changes).where('storeId', '=', tx.store.id).where('id', '=', id).execute();
  tx.announce('orders');
}

export interface RefundTerms {
  /** What it is for, as units of the order's lines. */
  returned?: readonly { variantId: string; qty: number }[];
  /** In an exchange: is offered the refund as credit, and gives the part of it that was spent. */
  spend?: ((credit: TenderAmount[]) => Promise<TenderAmount[]>) | undefined;
}

/** Commits the debt to the shopper. The provider is called afterwards, with this record's id as its key. */
export async function startRefund(
  tx: StoreWriting,
  order: OrderRecord,
  amountCents: number,
  { returned = [], spend }: RefundTerms = {},
): Promise<RefundRow> {
  const orderId = order.id;
  const earlier = await refundsOfOrder(tx, orderId);
  const tenders = splitRefund(amountCents, await standingPayments(tx, orderId), promisedBy(earlier));
  const refund: RefundRow = {
    storeId: tx.store.id,
    id: newId(),
    orderId,
    number: earlier.length + 1,
    amountCents,
    tenders: toJson(tenders),
    exchanged: toJson((await spend?.(tenders)) ?? []),
    goods: toJson(goodsOf(order.lines, returned).map(({ line, ...goods }) => goods)),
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
    change: `${order.voidedAt ? 'Voided' : spend ? 'Exchanged' : 'Refunded'} ${formatMoney(amountCents, tx.store.currency, 'en')}`,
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
