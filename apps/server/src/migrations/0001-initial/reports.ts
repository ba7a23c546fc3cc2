import type { Schema } from '../../platform/database/schema';

export async function reportTables(schema: Schema) {
  await schema.table(
    'dailySales',
    { storeId: 'text', date: 'text', revenueCents: 'integer', orderCount: 'integer' },
    { key: ['storeId', 'date'] },
  );
  await schema.table(
    'monthlyVariantSales',
    { storeId: 'text', month: 'text', variantId: 'text', units: 'integer', revenueCents: 'integer' },
    { key: ['storeId', 'month', 'variantId'] },
  );
  await schema.index('monthlyVariantSalesByUnits', 'monthlyVariantSales', ['storeId', 'month', 'units']);
  await schema.table(
    'dailyVariantSales',
    { storeId: 'text', productId: 'text', date: 'text', variantId: 'text', units: 'integer', revenueCents: 'integer' },
    { key: ['storeId', 'date', 'productId', 'variantId'] },
  );
  await schema.table(
    'dailyCategorySales',
    { storeId: 'text', date: 'text', category: 'text', units: 'integer', revenueCents: 'integer' },
    { key: ['storeId', 'date', 'category'] },
  );
}
