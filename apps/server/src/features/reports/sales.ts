import { groupBy, indexBy, sumOf } from '@retail-merchant/core/collections';
import { averageOrderValue, type Headline, type Margin, type SalesReport } from '@retail-merchant/core/reports';
import { addDays, datesOf, lastDays, lengthOf, type Period } from '@retail-merchant/core/time';
import { handle, type StoreReading } from '../../platform/index';
import { KEPT, readRateName } from './entries';
import type { Costed, Split } from './tables';
import { topVariants } from './top-variants';

const CHANNELS: Record<string, string> = { instore: 'In store', online: 'Online' };
const capitalized = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const spanBefore = (period: Period) => lastDays(lengthOf(period), addDays(period.from, -1));

export function marginOf(rows: readonly Costed[]): Margin {
  const [salesCents, costCents] = [sumOf(rows, (row) => row.costedCents), sumOf(rows, (row) => row.costCents)];
  return salesCents === 0 && costCents === 0 ? null : { salesCents, costCents, marginCents: salesCents - costCents };
}

const totalsDuring = ({ services, store }: StoreReading, { from, to }: Period) =>
  services.longReader
    .selectFrom('dailyTotals')
    .where('storeId', '=', store.id)
    .where('date', '>=', from)
    .where('date', '<=', to);

/** Gives a split's rows, the largest first. */
export async function splitsOf(context: StoreReading, period: Period) {
  const rows = await totalsDuring(context, period)
    .select(['split', 'name'])
    .select(({ fn }) => KEPT.dailyTotals.add.map((column) => fn.sum<number>(column).as(column)))
    .groupBy(['split', 'name'])
    .orderBy('revenueCents', 'desc')
    .orderBy('name')
    .execute();
  const bySplit = groupBy(rows, (row) => row.split);
  return (split: Split) => bySplit.get(split) ?? [];
}
type Splits = Awaited<ReturnType<typeof splitsOf>>;

function headlineOf({ from, to }: Period, rowsOf: Splits): Headline {
  const revenueCents = sumOf(rowsOf('channel'), (row) => row.revenueCents);
  const refundsCents = sumOf(rowsOf('tenderRefunded'), (row) => row.revenueCents);
  const orderCount = sumOf(rowsOf('channel'), (row) => row.count);
  const averageOrderValueCents = averageOrderValue(revenueCents, orderCount);
  return {
    from,
    to,
    revenueCents,
    refundsCents,
    netCents: revenueCents - refundsCents,
    orderCount,
    averageOrderValueCents,
  };
}

/** Each name that either split has, with what came in and what went back. */
function bothWays(rowsOf: Splits, inward: Split, outward: Split) {
  const [came, went] = [inward, outward].map((split) => indexBy(rowsOf(split), (row) => row.name));
  const none = { revenueCents: 0, taxCents: 0 };
  const names = new Set([...rowsOf(inward), ...rowsOf(outward)].map((row) => row.name));
  return [...names].map((name) => ({ name, came: came?.get(name) ?? none, went: went?.get(name) ?? none }));
}

async function revenueByDay(context: StoreReading, period: Period) {
  const rows = await totalsDuring(context, period)
    .select(({ fn }) => ['date', fn.sum<number>('revenueCents').as('revenueCents')])
    .where('split', '=', 'channel')
    .groupBy('date')
    .execute();
  const byDate = indexBy(rows, (row) => row.date);
  return datesOf(period).map((date) => byDate.get(date) ?? { date, revenueCents: 0 });
}

export async function salesFigures(context: StoreReading, period: Period): Promise<Omit<SalesReport, 'topVariants'>> {
  const before = spanBefore(period);
  const [rowsOf, rowsBefore, days, members] = await Promise.all([
    splitsOf(context, period),
    splitsOf(context, before),
    revenueByDay(context, period),
    context.db.selectFrom('members').select(['id', 'name']).where('storeId', '=', context.store.id).execute(),
  ]);
  const ordersBy = (split: Split, nameOf: (name: string) => string) =>
    rowsOf(split).map(({ name, count, revenueCents }) => ({ name: nameOf(name), orderCount: count, revenueCents }));
  return {
    ...headlineOf(period, rowsOf),
    previous: headlineOf(before, rowsBefore),
    discountCents: sumOf(rowsOf('channel'), (row) => row.discountCents),
    taxCents: sumOf(rowsOf('channel'), (row) => row.taxCents),
    margin: marginOf(rowsOf('category')),
    days,
    byCategory: rowsOf('category').map((row) => ({
      name: row.name || 'No category',
      units: row.count,
      revenueCents: row.revenueCents,
      margin: marginOf([row]),
    })),
    byChannel: ordersBy('channel', (channel) => CHANNELS[channel] ?? channel),
    byStaff: ordersBy('staff', (id) => members.find((member) => member.id === id)?.name ?? 'Shoppers’ own orders'),
    byTender: bothWays(rowsOf, 'tender', 'tenderRefunded').map(({ name, came, went }) => ({
      name: capitalized(name),
      takenCents: came.revenueCents,
      refundsCents: went.revenueCents,
      netCents: came.revenueCents - went.revenueCents,
    })),
    byTaxRate: bothWays(rowsOf, 'taxRate', 'taxRateReturned').map(({ name, came, went }) => ({
      ...readRateName(name),
      salesCents: came.revenueCents - came.taxCents,
      taxCents: came.taxCents,
      returnedCents: went.revenueCents - went.taxCents,
      returnedTaxCents: went.taxCents,
      netTaxCents: came.taxCents - went.taxCents,
    })),
  };
}

export const salesReport = handle('reports.sales', async (context, { rankBy, ...period }) => {
  const [figures, top] = await Promise.all([salesFigures(context, period), topVariants(context, period, rankBy)]);
  return { ...figures, topVariants: top };
});
