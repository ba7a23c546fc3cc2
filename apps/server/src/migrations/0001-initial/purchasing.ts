import type { Schema } from '../../platform/database/schema';

export async function purchasingTables(schema: Schema) {
  await schema.table('reordering', { storeId: 'text', countedFrom: 'text', plan: 'text?' }, { key: ['storeId'] });
  await schema.table(
    'demand',
    { storeId: 'text', variantId: 'text', units: 'integer' },
    { key: ['storeId', 'variantId'] },
  );
  await schema.table(
    'forecasts',
    {
      storeId: 'text',
      variantId: 'text',
      perDay: 'integer',
      lumpiness: 'integer',
      drift: 'integer',
      level: 'integer?',
    },
    { key: ['storeId', 'variantId'] },
  );

  await schema.table(
    'suppliers',
    { storeId: 'text', id: 'text', name: 'text', email: 'text', phone: 'text', sortName: 'text', removed: 'integer' },
    { key: ['storeId', 'id'] },
  );
  await schema.table(
    'variantSuppliers',
    { storeId: 'text', variantId: 'text', supplierId: 'text' },
    { key: ['storeId', 'variantId'], references: { variants: 'variantId', suppliers: 'supplierId' } },
  );
  await schema.table(
    'purchaseOrders',
    {
      storeId: 'text',
      id: 'text',
      number: 'integer',
      supplierId: 'text?',
      status: 'text',
      units: 'integer',
      receivedUnits: 'integer',
      createdAt: 'text',
      orderedAt: 'text?',
    },
    { key: ['storeId', 'id'], references: { suppliers: 'supplierId' } },
  );
  await schema.index('purchaseOrdersByNumber', 'purchaseOrders', ['storeId', 'number'], { unique: true });
  await schema.table(
    'purchaseLines',
    {
      storeId: 'text',
      purchaseId: 'text',
      variantId: 'text',
      position: 'integer',
      qty: 'integer',
      receivedQty: 'integer',
    },
    {
      key: ['storeId', 'purchaseId', 'variantId'],
      references: { purchaseOrders: 'purchaseId', variants: 'variantId' },
      checks: { receivedWithinOrder: '"receivedQty" <= qty' },
    },
  );
  await schema.index('purchaseLinesByVariant', 'purchaseLines', ['storeId', 'variantId']);
}
