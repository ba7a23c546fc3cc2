import type { Schema } from '../../platform/database/schema';

export async function catalogTables(schema: Schema) {
  await schema.table(
    'products',
    {
      storeId: 'text',
      id: 'text',
      name: 'text',
      description: 'text',
      category: 'text',
      taxRateId: 'text?',
      photoIds: 'text',
      optionNames: 'text',
      archived: 'integer',
      revision: 'integer',
      sortName: 'text',
      searchText: 'text',
      createdAt: 'text',
    },
    { key: ['storeId', 'id'], wide: true },
  );
  await schema.index('productsByName', 'products', ['storeId', 'archived', 'sortName', 'id'], {
    carrying: ['searchText'],
  });
  await schema.index('productsByCategory', 'products', ['storeId', 'archived', 'category', 'sortName', 'id']);

  await schema.table(
    'variants',
    {
      storeId: 'text',
      id: 'text',
      productId: 'text',
      position: 'integer',
      sku: 'text',
      skuKey: 'text',
      originalSku: 'text?',
      barcode: 'text?',
      barcodeKey: 'text?',
      optionValues: 'text',
      priceCents: 'integer',
      costCents: 'integer?',
      retired: 'integer',
    },
    {
      key: ['storeId', 'id'],
      references: { products: 'productId' },
      checks: { priceNotNegative: '"priceCents" >= 0' },
    },
  );
  await schema.index('variantsBySku', 'variants', ['storeId', 'skuKey'], { unique: true });
  await schema.index('variantsByBarcode', 'variants', ['storeId', 'barcodeKey'], { where: '"barcodeKey" is not null' });
  await schema.index('variantsByProduct', 'variants', ['storeId', 'productId']);
}
