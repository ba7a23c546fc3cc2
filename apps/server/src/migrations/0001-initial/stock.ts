import type { Schema } from '../../platform/database/schema';

export async function stockTables(schema: Schema) {
  await schema.table(
    'stockLevels',
    {
      storeId: 'text',
      variantId: 'text',
      stock: 'integer',
      heldForOrders: 'integer',
      lowStockThreshold: 'integer',
      tracked: 'integer',
      onSale: 'integer',
      lowAlerted: 'integer',
      needsRecount: 'integer',
      movementCount: 'integer',
      changeNumber: 'integer',
    },
    {
      key: ['storeId', 'variantId'],
      references: { variants: 'variantId' },
      checks: { stockNotNegative: 'stock >= 0', heldNotNegative: '"heldForOrders" >= 0' },
    },
  );
  await schema.index('stockLevelsByChange', 'stockLevels', ['storeId', 'changeNumber', 'variantId']);
  await schema.index('stockLevelsLow', 'stockLevels', ['storeId', 'variantId'], { where: '"lowAlerted" = 1' });
  await schema.index('stockLevelsToRecount', 'stockLevels', ['storeId', 'variantId'], {
    where: '"needsRecount" = 1 and "onSale" = 1 and tracked = 1',
  });

  await schema.table(
    'stockMovements',
    {
      storeId: 'text',
      variantId: 'text',
      number: 'integer',
      delta: 'integer',
      stockAfter: 'integer',
      reason: 'text',
      note: 'text',
      orderId: 'text?',
      memberId: 'text?',
      at: 'text',
    },
    { key: ['storeId', 'variantId', 'number'], references: { stockLevels: ['variantId', 'variantId'] } },
  );
}
