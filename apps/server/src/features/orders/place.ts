import { formatMoney } from '@retail-merchant/core/money';
import {
  changeFor,
  settleInFull,
  spendCredit,
  totalOf,
  type Order,
  type Tender,
  type TenderAmount,
} from '@retail-merchant/core/orders';
import { discountOf } from '@retail-merchant/core/promotions';
import { localDate } from '@retail-merchant/core/time';
import { flag, insertRows, newId, toJson, type StoreWriting } from '../../platform/index';
import { countUse } from '../promotions/index';
import { logStockChange, requireStock, StockLedger } from '../stock/index';
import { changeCounts } from './counts';
import { lineRowsOf, oneLinePerVariant, requireOnSale, totalsOf } from './lines';
import { insertPayments } from './payments';
import { settlePoints } from './points';
import { priceOrder, type Terms, type Wanted } from './price';
import type { OrderRecord, OrderRow } from './tables';

export interface NewOrder extends Terms {
  id?: string | undefined;
  channel: Order['channel'];
  status: 'pending' | 'completed';
  lines: readonly Wanted[];
  /** They must come to the total. Null leaves the order unpaid. */
  payments: readonly { tender: Tender; amountCents?: number | undefined }[] | null;
  /** What returned goods are worth, by the tenders that had paid for them. It pays first. */
  credit?: readonly TenderAmount[];
  cashGivenCents?: number | undefined;
  note?: string | null | undefined;
  paymentRef?: string | null | undefined;
  address?: string | null | undefined;
  soldAt?: string | undefined;
  correctCount?: boolean;
  sellerId?: string | undefined;
}

/** Every order is made here, from the till or from a shopper: priced, checked, and its stock taken. */
export async function placeOrder(tx: StoreWriting, request: NewOrder): Promise<OrderRecord> {
  const { db, store, now } = tx;
  const { id = newId(), status } = request;
  const createdAt = request.soldAt && request.soldAt < now ? request.soldAt : now;
  const wanted = oneLinePerVariant(request.lines);
  // What a till has charged for is sold, even if it has gone off sale meanwhile.
  if (!request.charged) requireOnSale(wanted);
  if (!request.correctCount) requireStock(wanted);
  const { promotion, discount, review, tax, ...priced } = await priceOrder(tx, wanted, request, createdAt);
  const discountTerms = promotion ? discountOf(promotion) : discount;
  const showAmount = (cents: number) => formatMoney(cents, store.currency, 'en');
  const exchanged = request.credit ? spendCredit(request.credit, priced.totalCents) : [];
  const taken = request.payments
    ? settleInFull(priced.totalCents - totalOf(exchanged), request.payments, showAmount)
    : [];
  const payments = [...exchanged.map((share) => ({ ...share, exchanged: flag(true) })), ...taken];

  const order: OrderRow = {
    storeId: store.id,
    id,
    number: await changeCounts(tx, { [status]: 1 }),
    customerId: request.customer?.id ?? null,
    memberId: request.sellerId ?? tx.member?.id ?? null,
    channel: request.channel,
    status,
    pricesIncludeTax: flag(tax.pricesIncludeTax),
    paidCents: totalOf(payments),
    changeCents: changeFor(request.cashGivenCents, taken, showAmount),
    overpaidCents: 0,
    refundedCents: 0,
    creditedCents: 0,
    promotionId: promotion?.id ?? null,
    pointsPerUnit: promotion?.pointsPerUnit ?? 0,
    discountTerms: discountTerms ? toJson(discountTerms) : null,
    pointsSpent: request.spendPoints ?? 0,
    note: request.note || null,
    paymentRef: request.paymentRef || null,
    address: request.address || null,
    createdAt,
    receivedAt: now,
    completedAt: status === 'completed' ? createdAt : null,
    completedOn: status === 'completed' ? localDate(createdAt, store.timezone) : null,
    voidedAt: null,
    canceledAt: null,
    cancelReason: null,
    ...totalsOf(priced),
  };
  const lines = lineRowsOf(order, priced.lines, tax);
  await insertRows(db, 'orders', [order]);
  await insertRows(db, 'orderLines', lines);
  await insertPayments(tx, id, payments, createdAt);
  if (review) await insertRows(db, 'saleReviews', [{ storeId: store.id, orderId: id, ...review }]);
  await takeStock(tx, order, wanted);

  const record = { customerName: request.customer?.name ?? null, lines, ...order };
  if (promotion) await countUse(tx, promotion.id, 1);
  await settlePoints(tx, null, record);
  tx.announce('orders');
  await tx.emit('order.placed', record);
  if (order.completedOn) await tx.emit('order.completed', { ...record, completedOn: order.completedOn });
  return record;
}

async function takeStock(tx: StoreWriting, order: OrderRow, wanted: readonly Wanted[]) {
  const ledger = new StockLedger(tx);
  const cause = { orderId: order.id, at: order.createdAt };
  for (const { variant, qty } of wanted.filter((line) => line.variant.tracked)) {
    // Only "Correct count and sell" gets here with a shortfall.
    if (qty > variant.stock) {
      const delta = qty - variant.stock;
      ledger.move(variant, { ...cause, delta, reason: 'count', note: 'Corrected to sell' });
      ledger.askForRecount(variant);
      await logStockChange(tx, variant, 'count', delta);
    }
    ledger.move(variant, { ...cause, delta: -qty, reason: 'sale' });
    if (order.status === 'pending') ledger.hold(variant, qty);
  }
  await ledger.save();
}
