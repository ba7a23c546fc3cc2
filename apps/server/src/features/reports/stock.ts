import { LIMITS, type Page, type PageInput } from '@retail-merchant/core';
import { sumOf } from '@retail-merchant/core/collections';
import type { StockReport, UnsoldVariant } from '@retail-merchant/core/reports';
import { variantName } from '@retail-merchant/core/stock';
import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { sql } from 'kysely';
import { fromJson, handle, mapInTurns, paginate, startingFrom, type StoreReading } from '../../platform/index';

/** In floating point, which is exact for any real shop, where whole numbers could overflow and fail. */
const stockTimes = (column: string) => sql<number>`cast(l.stock as double precision) * ${sql.ref(column)}`;

const onShelves = ({ services, store }: StoreReading) =>
  services.longReader
    .selectFrom('stockLevels as l')
    .innerJoin('variants as v', (join) => join.onRef('v.storeId', '=', 'l.storeId').onRef('v.id', '=', 'l.variantId'))
    .innerJoin('products as p', (join) => join.onRef('p.storeId', '=', 'v.storeId').onRef('p.id', '=', 'v.productId'))
    .where('l.storeId', '=', store.id)
    .where(startingFrom('l.variantId'))
    .where('l.stock', '>', 0)
    .where('l.tracked', '=', 1)
    .where('l.onSale', '=', 1);

export async function stockFigures(context: StoreReading): Promise<StockReport> {
  const rows = await onShelves(context)
    .select(({ fn }) => [
      'p.category as name',
      fn.sum<number>('l.stock').as('units'),
      fn.sum<number>(stockTimes('v.priceCents')).as('retailCents'),
      sql<number>`coalesce(sum(${stockTimes('v.costCents')}), 0)`.as('costCents'),
      sql<number>`sum(case when v."costCents" is null then l.stock else 0 end)`.as('uncostedUnits'),
    ])
    .groupBy('p.category')
    .orderBy('retailCents', 'desc')
    .orderBy('p.category')
    .execute();
  return {
    units: sumOf(rows, (row) => row.units),
    retailCents: sumOf(rows, (row) => row.retailCents),
    costCents: sumOf(rows, (row) => row.costCents),
    uncostedUnits: sumOf(rows, (row) => row.uncostedUnits),
    byCategory: rows.map((row) => ({ ...row, name: row.name || 'No category' })),
  };
}

export async function unsoldVariants(
  context: StoreReading,
  idleDays: number,
  input: PageInput,
): Promise<Page<UnsoldVariant>> {
  const since = addMilliseconds(context.now, -idleDays * DAY_MS);
  const [worth, most] = [stockTimes('v.priceCents'), sql.lit(LIMITS.amountCents)];
  const idle = onShelves(context)
    .select(['l.variantId', 'v.productId', 'v.sku', 'v.optionValues', 'p.name', 'l.stock', 'v.priceCents'])
    .select(sql<number>`cast(case when ${worth} > ${most} then ${most} else ${worth} end as bigint)`.as('rank'))
    .select(({ selectFrom }) =>
      selectFrom('stockMovements as m')
        .select(({ fn }) => fn.max('m.at').as('at'))
        .whereRef('m.storeId', '=', 'v.storeId')
        .whereRef('m.variantId', '=', 'v.id')
        .where('m.reason', '=', 'sale')
        .as('lastSoldAt'),
    )
    // What sold in the last four weeks is ruled out before its variant or its movements are read.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('demand as d')
            .select('d.units')
            .whereRef('d.storeId', '=', 'l.storeId')
            .whereRef('d.variantId', '=', 'l.variantId')
            .where('d.units', '!=', 0),
        ),
      ),
    );
  const unsold = context.services.longReader
    .selectFrom(idle.as('u'))
    .selectAll()
    .where(sql<boolean>`coalesce(u."lastSoldAt", '') < ${since}`);
  const page = await paginate(unsold, input, { by: { 'u.rank': 'integer', 'u.variantId': 'text' }, descending: true });
  return {
    ...page,
    items: await mapInTurns(page.items, ({ rank: _, name, optionValues, priceCents, ...row }) => ({
      ...row,
      name: variantName({ productName: name, optionValues: fromJson(optionValues) }),
      retailCents: row.stock * priceCents,
    })),
  };
}

export const stockReport = handle('reports.stock', stockFigures);
export const unsoldReport = handle('reports.unsold', (context, input) =>
  unsoldVariants(context, input.idleDays, input),
);
