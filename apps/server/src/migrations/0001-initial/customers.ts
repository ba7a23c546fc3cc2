import type { Schema } from '../../platform/database/schema';

export async function customerTables(schema: Schema) {
  await schema.table(
    'customers',
    {
      storeId: 'text',
      id: 'text',
      name: 'text',
      phone: 'text?',
      email: 'text?',
      loyaltyPoints: 'integer',
      acceptsOffers: 'integer',
      textsStopped: 'integer',
      sortName: 'text',
      searchText: 'text',
      createdAt: 'text',
    },
    { key: ['storeId', 'id'] },
  );
  await schema.index('customersByPhone', 'customers', ['storeId', 'phone'], { unique: true });
  await schema.index('customersByEmail', 'customers', ['storeId', 'email'], { where: 'email is not null' });
  await schema.index('customersByName', 'customers', ['storeId', 'sortName', 'id'], { carrying: ['searchText'] });

  await schema.table(
    'pointEntries',
    { storeId: 'text', customerId: 'text', id: 'text', points: 'integer', orderId: 'text', at: 'text' },
    { key: ['storeId', 'customerId', 'id'], references: { customers: 'customerId' } },
  );
}
