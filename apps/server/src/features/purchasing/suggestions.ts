import { EVERY_ROW, type Page, type PageInput } from '@retail-merchant/core';
import { groupBy, indexBy, sumOf } from '@retail-merchant/core/collections';
import {
  FORMULA_DAYS,
  stillToCome,
  suggest,
  type PurchaseStatus,
  type Suggestion,
  type SuggestionView,
} from '@retail-merchant/core/purchasing';
import { DAY_MS, localDate } from '@retail-merchant/core/time';
import { sql, type SqlBool } from 'kysely';
import { csvAnswer, handle, paginate, type Feature, type StoreReading } from '../../platform/index';
import { loadVariants, nameOf } from '../stock/index';
import { loadReordering } from './demand';
import { MILLION } from './forecasts';

/** Every variant that can be reordered, with its recent sales and its forecast. */
export const positions = ({ services, store }: StoreReading) =>
  services.longReader
    .selectFrom('stockLevels as l')
    .leftJoin('demand as d', (join) =>
      join.onRef('d.storeId', '=', 'l.storeId').onRef('d.variantId', '=', 'l.variantId'),
    )
    .leftJoin('forecasts as f', (join) =>
      join.onRef('f.storeId', '=', 'l.storeId').onRef('f.variantId', '=', 'l.variantId'),
    )
    .where('l.storeId', '=', store.id)
    .where('l.tracked', '=', 1)
    .where('l.onSale', '=', 1);

// Which variants `suggest` will flag, for choosing and ordering them in the database.
const isShort = sql<SqlBool>`l.stock < coalesce(f.level, (d.units + 1) / 2, 0)`;
const isUnknown = sql<SqlBool>`(f.level is null and coalesce(d.units, 0) = 0)`;
const VIEWS: Record<SuggestionView, typeof isShort> = {
  all: sql`1 = 1`,
  reorder: isShort,
  overstock: sql`(d.units > 0 and 7 * l.stock > 15 * d.units and not ${isShort})`,
  unknown: isUnknown,
};
const daysLeft = sql<number>`case when f.level is not null then l.stock * ${sql.lit(MILLION)} / f."perDay"
  when d.units > 0 then l.stock * ${sql.lit(FORMULA_DAYS)} / d.units else 0 end`;

/** By variant, the lines of purchase orders in those states that have not come in full. */
export async function linesToCome({ db, store }: StoreReading, variantIds: string[], statuses: PurchaseStatus[]) {
  const lines = await db
    .selectFrom('purchaseLines as l')
    .innerJoin('purchaseOrders as o', (join) =>
      join.onRef('o.storeId', '=', 'l.storeId').onRef('o.id', '=', 'l.purchaseId'),
    )
    .select(['l.variantId', 'l.qty', 'l.receivedQty', 'o.orderedAt'])
    .where('l.storeId', '=', store.id)
    .where('l.variantId', 'in', variantIds)
    .where('o.status', 'in', statuses)
    .whereRef('l.receivedQty', '<', 'l.qty')
    .orderBy('o.orderedAt')
    .execute();
  return groupBy(lines, (line) => line.variantId);
}

async function suppliersOf({ db, store }: StoreReading, variantIds: string[]) {
  const links = db
    .selectFrom('variantSuppliers')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('variantId', 'in', variantIds);
  return indexBy(await links.execute(), (link) => link.variantId);
}

export async function suggestionsOf(
  context: StoreReading,
  show: SuggestionView,
  input: PageInput,
): Promise<Page<Suggestion>> {
  const ranked = positions(context)
    .select(['l.variantId', 'l.stock', 'f.level', 'f.perDay', daysLeft.as('daysLeft')])
    .select(sql<number>`case when ${isShort} then 0 when ${isUnknown} then 2 else 1 end`.as('urgency'))
    .select(sql<number>`-coalesce(d.units, 0)`.as('unitsOut'))
    .where(VIEWS[show]);
  const page = await paginate(context.services.longReader.selectFrom(ranked.as('r')).selectAll(), input, {
    by: { 'r.urgency': 'integer', 'r.daysLeft': 'integer', 'r.unitsOut': 'integer', 'r.variantId': 'text' },
  });

  const offThread = { ...context, db: context.services.longReader };
  const ids = page.items.map(({ variantId }) => variantId);
  const [{ plan }, rows, coming, suppliers] = await Promise.all([
    loadReordering(context),
    loadVariants(offThread, page.items),
    linesToCome(offThread, ids, ['ordered']),
    suppliersOf(offThread, ids),
  ]);
  const items = rows.map(({ variant, variantId, stock, level, perDay, unitsOut, daysLeft }) => {
    const lines = coming.get(variantId) ?? [];
    const waitedDays = Math.floor((Date.parse(context.now) - Date.parse(lines[0]?.orderedAt ?? context.now)) / DAY_MS);
    const planned =
      plan && level !== null && perDay !== null
        ? { ...plan, level, perDay: perDay / MILLION, daysToDelivery: Math.max(0, plan.leadDays - waitedDays) }
        : null;
    const advice = suggest({ stock, units: Math.abs(unitsOut), planned });
    return {
      variantId,
      productId: variant.productId,
      name: nameOf(variant),
      sku: variant.sku,
      stock,
      ...advice,
      onOrder: sumOf(lines, stillToCome),
      daysLeft: advice.reorderQty === null ? null : daysLeft,
      supplierId: suppliers.get(variantId)?.supplierId ?? null,
    };
  });
  return { ...page, items };
}

export const suggestionQueries: Feature = [
  handle('suggestions.list', (context, input) => suggestionsOf(context, input.show, input)),

  handle('suggestions.count', (context) =>
    positions(context)
      .select(({ fn }) => fn.countAll<number>().as('toReorder'))
      .where(isShort)
      .executeTakeFirstOrThrow(),
  ),

  handle('suggestions.export', async (context, { show }) => {
    const { items } = await suggestionsOf(context, show, EVERY_ROW);
    return csvAnswer(`suggestions-${localDate(context.now, context.store.timezone)}`, [
      ['SKU', 'Name', 'Stock', 'Reorder', 'On order', 'Days left', 'Overstock', 'Reason'],
      ...items.map((row) => [
        row.sku,
        row.name,
        row.stock,
        row.reorderQty,
        row.onOrder,
        row.daysLeft,
        row.overstock ? 'Yes' : '',
        row.reason,
      ]),
    ]);
  }),
];
