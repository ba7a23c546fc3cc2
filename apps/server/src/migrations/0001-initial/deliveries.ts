import type { Schema } from '../../platform/database/schema';

export async function deliveryTables(schema: Schema) {
  await schema.table(
    'deliveries',
    {
      storeId: 'text',
      id: 'text',
      orderId: 'text',
      driverMemberId: 'text?',
      address: 'text',
      note: 'text',
      windowStart: 'text',
      windowEnd: 'text',
      status: 'text',
      events: 'text',
    },
    { key: ['storeId', 'id'], references: { orders: 'orderId', members: 'driverMemberId' } },
  );
  await schema.index('deliveriesByOrder', 'deliveries', ['storeId', 'orderId']);
  await schema.index('deliveriesByWindow', 'deliveries', ['storeId', 'windowStart', 'id']);
  await schema.index('deliveriesByStatus', 'deliveries', ['storeId', 'status', 'windowStart', 'id']);
}
