import type { Schema } from '../../platform/database/schema';

export async function stocktakeTables(schema: Schema) {
  await schema.table(
    'stocktakes',
    {
      storeId: 'text',
      id: 'text',
      scope: 'text',
      category: 'text',
      includesHeld: 'integer',
      status: 'text',
      createdAt: 'text',
    },
    { key: ['storeId', 'id'] },
  );
  await schema.table(
    'stocktakeCounts',
    {
      storeId: 'text',
      stocktakeId: 'text',
      variantId: 'text',
      counted: 'integer',
      expected: 'integer',
      lastMovement: 'integer',
      countedAt: 'text',
      applied: 'integer',
    },
    { key: ['storeId', 'stocktakeId', 'variantId'], references: { stocktakes: 'stocktakeId', variants: 'variantId' } },
  );
}
