import { notFound } from '@retail-merchant/core';
import { groupBy, sumOf } from '@retail-merchant/core/collections';
import type { ProductReport } from '@retail-merchant/core/reports';
import { datesOf, type Period } from '@retail-merchant/core/time';
import { handle, type StoreReading, type Tables } from '../../platform/index';
import { listedVariants, nameOf } from '../stock/index';
import { marginOf, spanBefore } from './sales';

type Day = Tables['dailyVariantSales'];

export const salesOfProducts = ({ services, store }: StoreReading, productIds: string[], period: Period) =>
  services.longReader
    .selectFrom('dailyVariantSales')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('date', 'in', datesOf(period))
    .where('productId', 'in', productIds)
    .execute();

export const soldIn = (rows: readonly Pick<Day, 'count' | 'revenueCents'>[] = []) => ({
  units: sumOf(rows, (row) => row.count),
  revenueCents: sumOf(rows, (row) => row.revenueCents),
});

const figuresOf = (rows: readonly Day[] = []) => ({
  ...soldIn(rows),
  returnedUnits: sumOf(rows, (row) => row.returnedUnits),
  margin: marginOf(rows),
});

export async function productFigures(context: StoreReading, id: string, period: Period): Promise<ProductReport> {
  const variants = await listedVariants(context.db, context.store.id)
    .select('v.retired')
    .where('v.productId', '=', id)
    .orderBy('v.position')
    .execute();
  if (!variants[0]) throw notFound('product');
  const before = spanBefore(period);
  const [rows, rowsBefore] = await Promise.all([
    salesOfProducts(context, [id], period),
    salesOfProducts(context, [id], before),
  ]);
  const [byDate, byVariant] = [groupBy(rows, (row) => row.date), groupBy(rows, (row) => row.variantId)];
  return {
    name: variants[0].productName,
    ...figuresOf(rows),
    previous: { ...before, ...soldIn(rowsBefore) },
    days: datesOf(period).map((date) => ({ date, ...soldIn(byDate.get(date)) })),
    variants: variants
      .filter((variant) => !variant.retired || byVariant.has(variant.id))
      .map((variant) => ({
        variantId: variant.id,
        productId: id,
        name: nameOf(variant),
        sku: variant.sku,
        ...figuresOf(byVariant.get(variant.id)),
      })),
  };
}

export const productReport = handle('reports.product', (context, { id, ...period }) =>
  productFigures(context, id, period),
);
