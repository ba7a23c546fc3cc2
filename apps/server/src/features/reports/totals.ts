import { monthOf } from '@retail-merchant/core/time';
import { listen, upsertRows } from '../../platform/index';

/** Kept in the sale's own transaction, so they are never behind and reports need not read the orders. */
export const keepTotals = listen('order.completed', async ({ db }, { storeId, completedOn, totalCents, lines }) => {
  const day = { storeId, date: completedOn, revenueCents: totalCents, orderCount: 1 };
  await upsertRows(db, 'dailySales', [day], { key: ['storeId', 'date'], add: ['revenueCents', 'orderCount'] });

  const month = monthOf(completedOn);
  const sold = lines.map((line) => ({
    storeId,
    month,
    variantId: line.variantId,
    units: line.qty,
    revenueCents: line.totalCents,
  }));
  await upsertRows(db, 'monthlyVariantSales', sold, {
    key: ['storeId', 'month', 'variantId'],
    add: ['units', 'revenueCents'],
  });
});
