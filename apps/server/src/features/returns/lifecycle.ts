import { randomBytes } from 'node:crypto';
import { conflict, invalid } from '@retail-merchant/core';
import { groupBy, sumOf } from '@retail-merchant/core/collections';
import { settleReturn } from '@retail-merchant/core/orders';
import type { ReturnStatus } from '@retail-merchant/core/returns';
import { countOf } from '@retail-merchant/core/text';
import { addMilliseconds, DAY_MS, localDate } from '@retail-merchant/core/time';
import { fromJson, insertRows, newId, requireAccess, toJson, type StoreWriting } from '../../platform/index';
import { loadOrder, takeBack, type OrderRecord } from '../orders/index';
import { claimPhotos } from '../photos/index';
import { startRefund, type RefundTerms } from '../refunds/index';
import { loadVariants, StockLedger } from '../stock/index';
import { returnsOf } from './records';
import type { ReturnLine, ReturnRow } from './tables';

interface ReturnRequest {
  lines: readonly { variantId: string; qty: number }[];
  reason: string;
  photoIds?: string[];
  exchangeOrderId?: string;
}

function requireWithinWindow({ store, now }: StoreWriting, { number, status, completedAt, voidedAt }: OrderRecord) {
  if (!completedAt)
    throw conflict('ORDER_NOT_COMPLETED', `Order #${number} is ${status}, and only a completed order can be returned.`);
  // A shop that takes no returns still makes mistakes.
  const days = Math.max(store.returnWindowDays, voidedAt ? 1 : 0);
  if (now <= addMilliseconds(completedAt, days * DAY_MS)) return;
  const completedOn = localDate(completedAt, store.timezone);
  throw conflict(
    'RETURN_WINDOW',
    `The return window of ${countOf(store.returnWindowDays, 'day')} has passed: order #${number} was completed on ${completedOn}.`,
  );
}

/** Checked against all of the order's returns that were not rejected. */
async function returnableLines(tx: StoreWriting, order: OrderRecord, request: ReturnRequest): Promise<ReturnLine[]> {
  const earlier = await returnsOf(tx).where('r.orderId', '=', order.id).where('r.status', '!=', 'rejected').execute();
  const claimed = groupBy(
    earlier.flatMap((each) => fromJson(each.lines)),
    (line) => line.variantId,
  );
  const bought = new Map(order.lines.map((line) => [line.variantId, line]));
  return [...groupBy(request.lines, (line) => line.variantId)].map(([variantId, asked]) => {
    const line = bought.get(variantId);
    if (!line) throw invalid(`That item is not in order #${order.number}.`, 'lines');
    const [qty, left] = [
      sumOf(asked, (each) => each.qty),
      line.qty - sumOf(claimed.get(variantId) ?? [], (each) => each.qty),
    ];
    if (qty > left)
      throw conflict(
        'RETURN_QUANTITY',
        `${left === 0 ? 'None' : `Only ${left}`} of the ${line.qty} ${line.name} can still be returned.`,
      );
    return { variantId, name: line.name, sku: line.sku, qty, damaged: false };
  });
}

async function insertReturn(tx: StoreWriting, order: OrderRecord, request: ReturnRequest, status: ReturnStatus) {
  const { reason, photoIds = [], exchangeOrderId = null } = request;
  requireWithinWindow(tx, order);
  await claimPhotos(tx, 'return', photoIds);
  const lines = await returnableLines(tx, order, request);
  const made: ReturnRow = {
    storeId: tx.store.id,
    id: newId(),
    orderId: order.id,
    lines: toJson(lines),
    reason,
    photoIds: toJson(photoIds),
    // Short enough to type, and of no use without a member's sign-in.
    qrToken: `R${randomBytes(8).toString('hex').toUpperCase()}`,
    status,
    ...settleReturn(order, lines),
    refundId: null,
    exchangeOrderId,
    rejection: null,
    createdAt: tx.now,
    createdOn: localDate(tx.now, tx.store.timezone),
    receivedAt: null,
  };
  await insertRows(tx.db, 'returns', [made]);
  return made;
}

export async function requestReturn(tx: StoreWriting, order: OrderRecord, request: ReturnRequest) {
  return tell(tx, await insertReturn(tx, order, request, 'requested'));
}

async function tell(tx: StoreWriting, moved: ReturnRow) {
  tx.announce('returns');
  await tx.emit('return.moved', moved);
  return moved;
}

const COMES_AFTER = {
  approved: 'requested',
  rejected: 'requested',
  received: 'approved',
  refunded: 'received',
} as const;

function requireStep({ status }: ReturnRow, next: Exclude<ReturnStatus, 'requested'>) {
  if (status === COMES_AFTER[next]) return;
  throw conflict(
    'RETURN_STEP',
    status === 'requested' ? 'This return must be approved first.' : `This return is already ${status}.`,
  );
}

export async function moveReturn(
  tx: StoreWriting,
  from: ReturnRow,
  changes: Partial<ReturnRow> & { status: keyof typeof COMES_AFTER },
) {
  requireStep(from, changes.status);
  await tx.db
    .updateTable('returns')
    .set(changes)
    .where('storeId', '=', from.storeId)
    .where('id', '=', from.id)
    .execute();
  return tell(tx, { ...from, ...changes });
}

/** The restock and the one refund record are committed together. The provider is called afterwards. */
export async function receiveReturn(
  tx: StoreWriting,
  approved: ReturnRow,
  damagedVariantIds: string[],
  spend?: RefundTerms['spend'],
) {
  requireStep(approved, 'received');
  const lines = fromJson(approved.lines).map((line) => ({
    ...line,
    damaged: damagedVariantIds.includes(line.variantId),
  }));
  const order = await loadOrder(tx, approved.orderId);

  const tookStock = new Set(order.lines.filter((line) => line.tracked).map((line) => line.variantId));
  const ledger = new StockLedger(tx);
  for (const { variant, qty, damaged } of await loadVariants(
    tx,
    lines.filter((line) => tookStock.has(line.variantId)),
  )) {
    ledger.move(variant, { delta: qty, reason: 'return', orderId: order.id });
    if (damaged) ledger.move(variant, { delta: -qty, reason: 'damage', orderId: order.id, note: 'Came back damaged' });
  }
  await ledger.save();

  const settlement = await takeBack(tx, order, lines);
  const refund =
    settlement.refundCents > 0
      ? await startRefund(tx, order, settlement.refundCents, { returned: lines, spend })
      : null;
  if (!refund) await spend?.([]);
  const changes = { ...settlement, lines: toJson(lines), refundId: refund?.id ?? null, receivedAt: tx.now };
  const received = await moveReturn(tx, approved, { status: 'received', ...changes });
  if (!refund) await moveReturn(tx, received, { status: 'refunded' });
}

/** At the counter, where one person asks, approves and receives, and the customer needs no code to bring it with. */
export async function returnAtOnce(
  tx: StoreWriting,
  order: OrderRecord,
  { damagedVariantIds = [], ...request }: ReturnRequest & { damagedVariantIds?: string[] },
  spend?: RefundTerms['spend'],
) {
  requireAccess(tx.member, 'refunds');
  const approved = await insertReturn(tx, order, request, 'approved');
  await receiveReturn(tx, approved, damagedVariantIds, spend);
  return approved;
}
