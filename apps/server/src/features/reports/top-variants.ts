import { sumOf } from '@retail-merchant/core/collections';
import type { Ranking, VariantSales } from '@retail-merchant/core/reports';
import { variantName } from '@retail-merchant/core/stock';
import { addDays, datesOf, lengthOf, monthOf, type Period } from '@retail-merchant/core/time';
import { fromJson, mapInTurns, type StoreReading } from '../../platform/index';

const TOP = 10;
/** How many of each month's leaders to try as candidates, before reading everything. */
const DEPTHS = [30, 300];
/** A span this short is quicker read whole than through its months. */
const SHORT_DAYS = 3;

const COLUMN = { units: 'count', revenue: 'revenueCents' } as const;

/** The months that the period covers whole, and its other days. */
function cover(period: Period) {
  const isWhole = (month: string) => period.from <= `${month}-01` && monthOf(addDays(period.to, 1)) > month;
  const dates = datesOf(period);
  const touched = [...new Set(dates.map(monthOf))];
  const months = touched.filter(isWhole);
  return { touched, months, days: dates.filter((date) => !months.includes(monthOf(date))) };
}

/** Every variant that sold in the period, or those of some products, best first and ties by SKU. */
export async function rankVariants(
  { services, store }: StoreReading,
  period: Period,
  rankBy: Ranking,
  { limit, productIds }: { limit?: number; productIds?: string[] } = {},
): Promise<VariantSales[]> {
  const db = services.longReader;
  const { months, days } = cover(period);
  const rowsOf = (table: 'monthlyVariantSales' | 'dailyVariantSales') =>
    db
      .selectFrom(table)
      .select(['variantId', 'count', 'revenueCents'])
      .where('storeId', '=', store.id)
      .$if(productIds !== undefined, (rows) => rows.where('productId', 'in', productIds ?? []));
  const rows = rowsOf('monthlyVariantSales')
    .where('month', 'in', months)
    .unionAll(rowsOf('dailyVariantSales').where('date', 'in', days).where('count', '>', 0));
  const sums = db
    .selectFrom(rows.as('r'))
    .select(({ fn }) => [
      'variantId',
      fn.sum<number>('count').as('count'),
      fn.sum<number>('revenueCents').as('revenueCents'),
    ])
    .groupBy('variantId');
  const ranked = await db
    .selectFrom(sums.as('s'))
    .innerJoin('variants as v', (join) => join.on('v.storeId', '=', store.id).onRef('v.id', '=', 's.variantId'))
    .innerJoin('products as p', (join) => join.on('p.storeId', '=', store.id).onRef('p.id', '=', 'v.productId'))
    .select(['s.variantId', 'v.productId', 'v.sku', 's.count as units', 's.revenueCents', 'v.optionValues', 'p.name'])
    .orderBy(`s.${COLUMN[rankBy]}`, 'desc')
    .orderBy('v.sku')
    .$if(limit !== undefined, (all) => all.limit(limit ?? 0))
    .execute();
  return mapInTurns(ranked, ({ optionValues, name, ...row }) => ({
    name: variantName({ productName: name, optionValues: fromJson(optionValues) }),
    ...row,
  }));
}

export function leadersOfMonth({ services, store }: StoreReading, month: string, rankBy: Ranking, depth: number) {
  return services.longReader
    .selectFrom('monthlyVariantSales')
    .select(['productId', 'variantId', `${COLUMN[rankBy]} as figure`])
    .where('storeId', '=', store.id)
    .where('month', '=', month)
    .orderBy(COLUMN[rankBy], 'desc')
    .limit(depth)
    .execute();
}

/**
 * The exact top ten, without adding up every variant. One that is among no month's leaders has at most the sum of
 * the months' last leaders, so once ten candidates beat that sum, no other can be in.
 */
export async function topVariants(context: StoreReading, period: Period, rankBy: Ranking): Promise<VariantSales[]> {
  for (const depth of lengthOf(period) > SHORT_DAYS ? DEPTHS : []) {
    const months = await Promise.all(
      cover(period).touched.map((month) => leadersOfMonth(context, month, rankBy, depth)),
    );
    const productIds = [...new Set(months.flat().map(({ productId }) => productId))];
    const top = await rankVariants(context, period, rankBy, { limit: TOP, productIds });
    const cutShort = months.filter((leaders) => leaders.length === depth);
    const bestOfTheRest = sumOf(cutShort, (leaders) => leaders.at(-1)?.figure ?? 0);
    const tenth = top[TOP - 1]?.[rankBy === 'units' ? 'units' : 'revenueCents'] ?? 0;
    if (cutShort.length === 0 || tenth > bestOfTheRest) return top;
  }
  return rankVariants(context, period, rankBy, { limit: TOP });
}
