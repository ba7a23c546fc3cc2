import { groupBy, sumOf } from '@retail-merchant/core/collections';
import { fold } from '@retail-merchant/core/text';
import { datesOf } from '@retail-merchant/core/time';
import { fromJson, handle } from '../../platform/index';
import { loadVariants } from '../stock/index';
import { returnsOf } from './records';

const SHOWN = 10;

/** Returns asked for in the period and not rejected, beside what was sold in it. Voids are in neither. */
export const trends = handle('returns.trends', async (context, { from, to }) => {
  const requested = await returnsOf(context)
    .clearSelect()
    .select(['r.lines', 'r.reason'])
    .where('r.createdOn', '>=', from)
    .where('r.createdOn', '<=', to)
    .where('r.status', '!=', 'rejected')
    .innerJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'r.storeId').onRef('o.id', '=', 'r.orderId'))
    .where('o.voidedAt', 'is', null)
    .execute();

  const lines = await loadVariants(
    context,
    requested.flatMap((each) => fromJson(each.lines)),
  );
  const mostReturned = [...groupBy(lines, (line) => line.variant.productId)]
    .map(([productId, own]) => ({
      productId,
      name: own[0]?.variant.productName ?? '',
      returnedUnits: sumOf(own, (line) => line.qty),
    }))
    .sort((a, b) => b.returnedUnits - a.returnedUnits || a.name.localeCompare(b.name))
    .slice(0, SHOWN);
  const sold = await context.db
    .selectFrom('dailyVariantSales')
    .select(({ fn }) => ['productId', fn.sum<number>('count').as('units')])
    .where('storeId', '=', context.store.id)
    .where(
      'productId',
      'in',
      mostReturned.map(({ productId }) => productId),
    )
    // Named one by one, so that each day is a seek and no day's other sales are read.
    .where('date', 'in', datesOf({ from, to }))
    .groupBy('productId')
    .execute();

  const voided = await returnsOf(context)
    .innerJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'r.storeId').onRef('o.id', '=', 'r.orderId'))
    .innerJoin('orderLines as l', (join) => join.onRef('l.storeId', '=', 'o.storeId').onRef('l.orderId', '=', 'o.id'))
    .clearSelect()
    .select(({ fn }) => ['l.productId', fn.sum<number>('l.qty').as('units')])
    .where('r.createdOn', '>=', from)
    .where('r.status', '!=', 'rejected')
    .where('o.voidedAt', 'is not', null)
    .where('o.completedOn', '>=', from)
    .where('o.completedOn', '<=', to)
    .groupBy('l.productId')
    .execute();
  const unitsOf = (id: string, rows: typeof sold) => rows.find(({ productId }) => productId === id)?.units ?? 0;

  const reasons = [...groupBy(requested, ({ reason }) => fold(reason).replace(/[\s.!]+$/, '')).values()];
  return {
    returnCount: requested.length,
    products: mostReturned.map((product) => ({
      ...product,
      soldUnits: unitsOf(product.productId, sold) - unitsOf(product.productId, voided),
    })),
    reasons: reasons
      .map((same) => ({ reason: same[0]?.reason ?? '', count: same.length }))
      .sort((a, b) => b.count - a.count || a.reason.localeCompare(b.reason))
      .slice(0, SHOWN),
  };
});
