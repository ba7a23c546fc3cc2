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
}
