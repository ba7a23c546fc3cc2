import type { Schema } from '../../platform/database/schema';

const SOLD = { count: 'integer', revenueCents: 'integer' } as const;
const MARGIN = { costedCents: 'integer', costCents: 'integer' } as const;

export async function reportTables(schema: Schema) {
  await schema.table(
    'dailyTotals',
    {
      storeId: 'text',
      date: 'text',
      split: 'text',
      name: 'text',
      ...SOLD,
      ...MARGIN,
      discountCents: 'integer',
      taxCents: 'integer',
    },
    { key: ['storeId', 'date', 'split', 'name'] },
  );
  await schema.table(
    'dailyVariantSales',
    {
      storeId: 'text',
      date: 'text',
      productId: 'text',
      variantId: 'text',
      ...SOLD,
      ...MARGIN,
      returnedUnits: 'integer',
    },
    { key: ['storeId', 'date', 'productId', 'variantId'] },
  );
  await schema.table(
    'monthlyVariantSales',
    { storeId: 'text', month: 'text', productId: 'text', variantId: 'text', ...SOLD },
    { key: ['storeId', 'month', 'productId', 'variantId'] },
  );
}
