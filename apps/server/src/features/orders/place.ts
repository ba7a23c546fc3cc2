import { conflict, invalid, LIMITS } from '@retail-merchant/core';
import { groupBy, sumOf } from '@retail-merchant/core/collections';
import type { Customer } from '@retail-merchant/core/customers';
import { formatMoney } from '@retail-merchant/core/money';
import { rateOf, settleInFull, type Charged, type Order, type Tender } from '@retail-merchant/core/orders';
import { formatCount } from '@retail-merchant/core/text';
import { localDate } from '@retail-merchant/core/time';
import { flag, insertRows, newId, toJson, type StoreWriting } from '../../platform/index';
import { countUse } from '../promotions/index';
import { logStockChange, nameOf, requireStock, StockLedger } from '../stock/index';
import { changeCounts } from './counts';
import { insertPayments } from './lifecycle';
import { settlePoints } from './points';
import { priceOrder, type Wanted } from './price';
import type { OrderLineRow, OrderRecord, OrderRow } from './tables';

export interface NewOrder {
  id?: string | undefined;
  channel: Order['channel'];
  status: 'pending' | 'completed';
  lines: readonly Wanted[];
  customer: Customer | null;
  /** They must come to the total. Null leaves the order unpaid. */
  payments: readonly { tender: Tender; amountCents?: number | undefined }[] | null;
  promotionCode?: string | null | undefined;
  paymentRef?: string | null | undefined;
  address?: string | null | undefined;
  soldAt?: string | undefined;
  correctCount?: boolean;
  charged?: Charged | undefined;
  sellerId?: string | undefined;
}

/** Every order is made here, from the till or from a shopper: priced, checked, and its stock taken. */
export async function placeOrder(tx: StoreWriting, request: NewOrder): Promise<OrderRecord> {
  const { db, store, now } = tx;
  const { id = newId(), status } = request;
  const createdAt = request.soldAt && request.soldAt < now ? request.soldAt : now;
  const wanted = oneLinePerVariant(request.lines);
  // What a till has charged for is sold, even if it has gone off sale meanwhile.
  const gone = !request.charged && wanted.find(({ variant }) => !variant.onSale);
  if (gone) throw conflict('ARCHIVED', `${nameOf(gone.variant)} is no longer on sale.`);
  if (!request.correctCount) requireStock(wanted);
  const { promotion, review, tax, ...priced } = await priceOrder(tx, wanted, {
    ...request,
    at: createdAt,
    hasCustomer: !!request.customer,
  });
  const showAmount = (cents: number) => formatMoney(cents, store.currency, 'en');
  const payments = request.payments ? settleInFull(priced.totalCents, request.payments, showAmount) : [];

  const order: OrderRow = {
    storeId: store.id,
    id,
    number: await changeCounts(tx, { [status]: 1 }),
    customerId: request.customer?.id ?? null,
    memberId: request.sellerId ?? tx.member?.id ?? null,
    channel: request.channel,
    status,
    subtotalCents: priced.subtotalCents,
    discountCents: priced.discountCents,
    taxCents: priced.taxCents,
    taxes: toJson(priced.taxes),
    pricesIncludeTax: flag(tax.pricesIncludeTax),
    deliveryFeeCents: priced.deliveryFeeCents,
    totalCents: priced.totalCents,
    paidCents: sumOf(payments, (payment) => payment.amountCents),
    refundedCents: 0,
    creditedCents: 0,
    promotionId: promotion?.id ?? null,
    pointsPerUnit: promotion?.pointsPerUnit ?? 0,
    paymentRef: request.paymentRef || null,
    address: request.address || null,
    createdAt,
    receivedAt: now,
    completedAt: status === 'completed' ? createdAt : null,
    completedOn: status === 'completed' ? localDate(createdAt, store.timezone) : null,
    voidedAt: null,
    canceledAt: null,
    cancelReason: null,
  };
  const lines = priced.lines.map(({ variant, ...line }, position): OrderLineRow => ({
    storeId: store.id,
    orderId: id,
    position,
    productId: variant.productId,
    variantId: variant.id,
    name: nameOf(variant),
    sku: variant.sku,
    category: variant.category,
    qty: line.qty,
    unitPriceCents: line.unitPriceCents,
    unitCostCents: variant.costCents,
    discountCents: line.discountCents,
    taxRateId: rateOf(line, tax)?.id ?? null,
    taxCents: line.taxCents,
    totalCents: line.totalCents,
    tracked: variant.tracked,
    promoted: flag(line.promoted),
    returnedQty: 0,
  }));
  await insertRows(db, 'orders', [order]);
  await insertRows(db, 'orderLines', lines);
  await insertPayments(tx, id, payments, createdAt);
  if (review) await insertRows(db, 'saleReviews', [{ storeId: store.id, orderId: id, ...review }]);
  await takeStock(tx, order, wanted);

  const record = { ...order, customerName: request.customer?.name ?? null, lines };
  if (promotion) await countUse(tx, promotion.id, 1);
  await settlePoints(tx, null, record);
  tx.announce('orders');
  await tx.emit('order.placed', record);
  if (order.completedOn) await tx.emit('order.completed', { ...record, completedOn: order.completedOn });
  return record;
}

/** Stock is checked on the sum for each variant, however the request spread it over lines. */
function oneLinePerVariant(lines: readonly Wanted[]): Wanted[] {
  return [...groupBy(lines, (line) => line.variant)].map(([variant, sameVariant]) => {
    const qty = sumOf(sameVariant, (line) => line.qty);
    if (qty > LIMITS.unitsPerLine) {
      throw invalid(`An order can have at most ${formatCount(LIMITS.unitsPerLine)} of ${variant.sku}.`, 'lines');
    }
    return { variant, qty };
  });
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
