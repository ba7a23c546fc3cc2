import type { Schema } from '../../platform/database/schema';

export async function purchasingTables(schema: Schema) {
  await schema.table(
    'demand',
    { storeId: 'text', variantId: 'text', units: 'integer' },
    { key: ['storeId', 'variantId'] },
  );
}
