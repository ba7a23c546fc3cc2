import { notFound } from '@retail-merchant/core';
import { can, COST_READERS } from '@retail-merchant/core/access';
import type { StocktakeLine, StocktakeSummary } from '@retail-merchant/core/stocktake';
import { sql, type SqlBool } from 'kysely';
import { handle, paginate, startingFrom, type Feature, type StoreReading } from '../../platform/index';
import { listedVariants, nameOf, needsRecount, type ListedVariantRow } from '../stock/index';
import type { CountRow, StocktakeRow } from './tables';

export const stocktakesOf = ({ db, store }: StoreReading) =>
  db.selectFrom('stocktakes as s').selectAll().where('s.storeId', '=', store.id);

export const loadStocktake = (context: StoreReading, id: string) =>
  stocktakesOf(context)
    .where('s.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('stocktake'));

export const present = ({ storeId: _, includesHeld, ...row }: StocktakeRow): StocktakeSummary => ({
  ...row,
  includesHeld: includesHeld === 1,
});

export const onShelf = ({ includesHeld }: StocktakeRow, variant: ListedVariantRow) =>
  variant.stock + (includesHeld ? variant.heldForOrders : 0);

export function presentLine(
  stocktake: StocktakeRow,
  variant: ListedVariantRow,
  count?: Pick<CountRow, 'counted' | 'expected'>,
): StocktakeLine {
  const { id: variantId, sku, priceCents, heldForOrders } = variant;
  const [expected, counted] = [count?.expected ?? onShelf(stocktake, variant), count?.counted ?? null];
  return { variantId, name: nameOf(variant), sku, priceCents, heldForOrders, expected, counted };
}

const countedIn = ({ services, store }: StoreReading, { id }: StocktakeRow) =>
  listedVariants(services.longReader, store.id)
    .innerJoin('stocktakeCounts as c', (join) =>
      join.onRef('c.storeId', '=', 'v.storeId').onRef('c.variantId', '=', 'v.id'),
    )
    .where('c.stocktakeId', '=', id);

/** Which stock levels, as `l`, are still to be counted. */
function isUncounted({ db, store }: StoreReading, { id, scope, category }: StocktakeRow) {
  const counted = db
    .selectFrom('stocktakeCounts')
    .select('variantId')
    .where('storeId', '=', store.id)
    .where('stocktakeId', '=', id);
  const inCategory = listedVariants(db, store.id)
    .clearSelect()
    .select('v.id')
    .where('p.archived', '=', 0)
    .where('p.category', '=', category);
  const inScope = { all: sql`1 = 1`, category: sql`l."variantId" in ${inCategory}`, recount: needsRecount }[scope];
  const isCounted = counted.where('variantId', '=', sql.ref<string>('l.variantId'));
  return sql<SqlBool>`l."onSale" = 1 and l.tracked = 1 and ${inScope} and not exists ${isCounted}`;
}

const difference = sql<number>`cast(c.counted - c.expected as double precision)`;
const total = (each: ReturnType<typeof sql>) => sql<number>`coalesce(sum(${each}), 0)`;

export const queries: Feature = [
  handle('stocktakes.list', async (context, input) => {
    const page = await paginate(stocktakesOf(context), input, { by: { 's.id': 'text' }, descending: true });
    return { ...page, items: page.items.map(present) };
  }),

  handle('stocktakes.get', async (context, { id }) => {
    const stocktake = await loadStocktake(context, id);
    const [figures, rest] = await Promise.all([
      countedIn(context, stocktake)
        .clearSelect()
        .select([
          total(sql`1`).as('counted'),
          total(sql`case when c.counted = c.expected then 0 else 1 end`).as('differing'),
          total(sql`case when ${difference} > 0 then ${difference} end`).as('unitsOver'),
          total(sql`case when ${difference} < 0 then -${difference} end`).as('unitsShort'),
          total(sql`${difference} * v."priceCents"`).as('retailCents'),
          total(sql`${difference} * v."costCents"`).as('costCents'),
        ])
        .executeTakeFirstOrThrow(),
      stocktake.status === 'counting'
        ? context.services.longReader
            .selectFrom('stockLevels as l')
            .where('l.storeId', '=', context.store.id)
            .where(isUncounted(context, stocktake))
            .select(total(sql`1`).as('uncounted'))
            .executeTakeFirstOrThrow()
        : { uncounted: 0 },
    ]);
    return {
      ...present(stocktake),
      ...figures,
      ...rest,
      costCents: can(context.member, COST_READERS) ? figures.costCents : null,
    };
  }),

  handle('stocktakes.lines', async (context, { id, show, ...input }) => {
    const stocktake = await loadStocktake(context, id);
    if (show === 'uncounted') {
      const waiting = listedVariants(context.services.longReader, context.store.id)
        .select('p.sortName')
        .where(isUncounted(context, stocktake))
        .where('p.archived', '=', 0)
        .where(startingFrom('p.sortName'));
      const page = await paginate(waiting, input, {
        by: { 'p.sortName': 'text', 'v.productId': 'text', 'v.position': 'integer' },
      });
      return { ...page, items: page.items.map((variant) => presentLine(stocktake, variant)) };
    }
    const counts = countedIn(context, stocktake)
      .select(['c.counted', 'c.expected', 'c.countedAt'])
      .$if(show === 'differing', (all) => all.whereRef('c.counted', '!=', 'c.expected'));
    const page = await paginate(counts, input, { by: { 'c.countedAt': 'text', 'v.id': 'text' }, descending: true });
    return { ...page, items: page.items.map((row) => presentLine(stocktake, row, row)) };
  }),
];
