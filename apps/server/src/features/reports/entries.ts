// What each event adds to the kept totals. A sale's transaction and `check` both count with these.
import { indexBy } from '@retail-merchant/core/collections';
import { CUSTOM_PRODUCT_ID, CUSTOM_VARIANT_IDS } from '@retail-merchant/core/orders';
import { monthOf } from '@retail-merchant/core/time';
import { fromJson, type Tables } from '../../platform/index';
import type { OrderLineRow, PaymentRow, ReturnedGoodsRow } from '../orders/index';
import type { RefundRow } from '../refunds/index';
import type { Costed, Split, Totals } from './tables';

export const KEPT = {
  dailyTotals: {
    key: ['storeId', 'date', 'split', 'name'],
    add: ['count', 'revenueCents', 'costedCents', 'costCents', 'discountCents', 'taxCents'],
  },
  dailyVariantSales: {
    key: ['storeId', 'date', 'productId', 'variantId'],
    add: ['count', 'revenueCents', 'costedCents', 'costCents', 'returnedUnits'],
  },
  monthlyVariantSales: { key: ['storeId', 'month', 'productId', 'variantId'], add: ['count', 'revenueCents'] },
} as const;

export type KeptTable = keyof typeof KEPT;
export type Entries = { [Table in KeptTable]?: Tables[Table][] };
export type Sale = Tables['orders'] & { lines: OrderLineRow[] };

const NOTHING: Totals = { count: 0, revenueCents: 0, costedCents: 0, costCents: 0, discountCents: 0, taxCents: 0 };

const entry = (storeId: string, date: string, split: Split, name: string, totals: Partial<Totals>) => ({
  storeId,
  date,
  split,
  name,
  ...NOTHING,
  ...totals,
});

/** Custom items are one row, whichever place each had in its sale. */
const reportedAs = ({ productId, variantId }: OrderLineRow) => ({
  productId,
  variantId: productId === CUSTOM_PRODUCT_ID ? (CUSTOM_VARIANT_IDS[0] ?? variantId) : variantId,
});

function costedOf({ unitCostCents }: OrderLineRow, qty: number, centsWithoutTax: number): Costed {
  if (unitCostCents === null) return { costedCents: 0, costCents: 0 };
  return { costedCents: centsWithoutTax, costCents: unitCostCents * qty };
}

/** A rate goes by its percent and name at the sale, so that one that was changed has a row for each. */
function rateNamesOf({ taxes }: Sale) {
  return new Map<string | null, string>(fromJson(taxes).map((rate) => [rate.rateId, `${rate.percent} ${rate.name}`]));
}

export function readRateName(rateName: string) {
  const space = rateName.indexOf(' ');
  return { name: rateName.slice(space + 1), percent: Number(rateName.slice(0, space)) };
}

export function entriesOfSale(order: Sale, date: string): Entries {
  const { storeId, totalCents, discountCents, taxCents } = order;
  const [rateNames, month] = [rateNamesOf(order), monthOf(date)];
  const whole = { count: 1, revenueCents: totalCents, discountCents, taxCents };
  const entries: Required<Entries> = {
    dailyTotals: [
      entry(storeId, date, 'channel', order.channel, whole),
      entry(storeId, date, 'staff', order.memberId ?? '', whole),
    ],
    dailyVariantSales: [],
    monthlyVariantSales: [],
  };
  for (const line of order.lines) {
    const { productId, variantId } = reportedAs(line);
    const sold = { count: line.qty, revenueCents: line.totalCents };
    const costed = costedOf(line, line.qty, line.totalCents - line.taxCents);
    const rateName = rateNames.get(line.taxRateId);
    entries.dailyTotals.push(entry(storeId, date, 'category', line.category, { ...sold, ...costed }));
    if (rateName)
      entries.dailyTotals.push(entry(storeId, date, 'taxRate', rateName, { ...sold, taxCents: line.taxCents }));
    entries.dailyVariantSales.push({ storeId, date, productId, variantId, ...sold, ...costed, returnedUnits: 0 });
    entries.monthlyVariantSales.push({ storeId, month, productId, variantId, ...sold });
  }
  return entries;
}

export function entriesOfReturn(order: Sale, goods: readonly ReturnedGoodsRow[]): Entries {
  const [rateNames, lines] = [rateNamesOf(order), indexBy(order.lines, (line) => line.position)];
  const entries: Required<Entries> = { dailyTotals: [], dailyVariantSales: [], monthlyVariantSales: [] };
  for (const { storeId, position, qty, worthCents, taxCents, returnedOn: date } of goods) {
    const line = lines.get(position);
    if (!line) throw new Error(`Order ${order.id} has no line ${position}`);
    const { productId, variantId } = reportedAs(line);
    const costed = costedOf(line, -qty, taxCents - worthCents);
    const rateName = rateNames.get(line.taxRateId);
    entries.dailyTotals.push(entry(storeId, date, 'category', line.category, costed));
    if (rateName)
      entries.dailyTotals.push(
        entry(storeId, date, 'taxRateReturned', rateName, { count: qty, revenueCents: worthCents, taxCents }),
      );
    entries.dailyVariantSales.push({
      storeId,
      date,
      productId,
      variantId,
      count: 0,
      revenueCents: 0,
      ...costed,
      returnedUnits: qty,
    });
  }
  return entries;
}

export const entriesOfPayments = (payments: readonly PaymentRow[]): Entries => ({
  dailyTotals: payments.map(({ storeId, paidOn, tender, amountCents }) =>
    entry(storeId, paidOn, 'tender', tender, { revenueCents: amountCents }),
  ),
});

export const entriesOfRefund = ({ storeId, tenders }: RefundRow, date: string): Entries => ({
  dailyTotals: fromJson(tenders).map(({ tender, amountCents }) =>
    entry(storeId, date, 'tenderRefunded', tender, { revenueCents: amountCents }),
  ),
});

/** One row for each key. With a sign of -1 the rows are taken off what `merged` holds. */
export function mergeRows<Table extends KeptTable>(
  table: Table,
  rows: readonly Tables[Table][],
  merged = new Map<string, Tables[Table]>(),
  sign = 1,
) {
  const { key, add } = KEPT[table];
  for (const row of rows as readonly unknown[] as Record<string, number>[]) {
    const id = key.map((column) => row[column]).join(' ');
    const earlier = merged.get(id) as Record<string, number> | undefined;
    const total = earlier ?? { ...row };
    for (const column of add) total[column] = (earlier?.[column] ?? 0) + sign * (row[column] ?? 0);
    merged.set(id, total as unknown as Tables[Table]);
  }
  return merged;
}
