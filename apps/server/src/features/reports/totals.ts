import { groupBy, sumOf } from '@retail-merchant/core/collections';
import { monthOf } from '@retail-merchant/core/time';
import { listen, upsertRows } from '../../platform/index';

const add = ['units', 'revenueCents'] as const;

/** Kept in the sale's own transaction, so they are never behind and reports need not read the orders. */
export const keepTotals = listen(
  'order.completed',
  async ({ db }, { storeId, completedOn: date, totalCents, lines }) => {
    const day = { storeId, date, revenueCents: totalCents, orderCount: 1 };
    await upsertRows(db, 'dailySales', [day], { key: ['storeId', 'date'], add: ['revenueCents', 'orderCount'] });

    const totalOf = (sold: typeof lines) => ({
      storeId,
      units: sumOf(sold, (line) => line.qty),
      revenueCents: sumOf(sold, (line) => line.totalCents),
    });
    const byMonth = lines.map((line) => ({ ...totalOf([line]), month: monthOf(date), variantId: line.variantId }));
    await upsertRows(db, 'monthlyVariantSales', byMonth, { key: ['storeId', 'month', 'variantId'], add });
    const byDay = lines.map((line) => ({
      ...totalOf([line]),
      date,
      productId: line.productId,
      variantId: line.variantId,
    }));
    await upsertRows(db, 'dailyVariantSales', byDay, { key: ['storeId', 'date', 'productId', 'variantId'], add });
    const byCategory = [...groupBy(lines, (line) => line.category)].map(([category, sold]) => ({
      ...totalOf(sold),
      date,
      category,
    }));
    await upsertRows(db, 'dailyCategorySales', byCategory, { key: ['storeId', 'date', 'category'], add });
  },
);
