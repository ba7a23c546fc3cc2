import type { Schema } from '../../platform/database/schema';

export async function returnTables(schema: Schema) {
  await schema.table(
    'returns',
    {
      storeId: 'text',
      id: 'text',
      orderId: 'text',
      lines: 'text',
      reason: 'text',
      photoIds: 'text',
      qrToken: 'text',
      status: 'text',
      refundCents: 'integer',
      creditedCents: 'integer',
      refundId: 'text?',
      exchangeOrderId: 'text?',
      rejection: 'text?',
      createdAt: 'text',
      createdOn: 'text',
      receivedAt: 'text?',
    },
    { key: ['storeId', 'id'], references: { orders: 'orderId', refunds: 'refundId' }, wide: true },
  );
  await schema.index('returnsByOrder', 'returns', ['storeId', 'orderId']);
  await schema.index('returnsByToken', 'returns', ['storeId', 'qrToken'], { unique: true });
  await schema.index('returnsByStatus', 'returns', ['storeId', 'status', 'id']);
  await schema.index('returnsByDate', 'returns', ['storeId', 'createdOn']);
}
