import type { Schema } from '../../platform/database/schema';

export async function refundTables(schema: Schema) {
  await schema.table(
    'refunds',
    {
      storeId: 'text',
      id: 'text',
      orderId: 'text',
      amountCents: 'integer',
      number: 'integer',
      tenders: 'text',
      exchanged: 'text',
      goods: 'text',
      status: 'text',
      failure: 'text?',
      providerRef: 'text?',
      memberId: 'text?',
      createdAt: 'text',
      refundedOn: 'text?',
    },
    { key: ['storeId', 'id'], references: { orders: 'orderId' }, checks: { refundAboveZero: '"amountCents" > 0' } },
  );
  await schema.index('refundsByOrder', 'refunds', ['storeId', 'orderId']);

  await schema.table(
    'refundLedger',
    { idempotencyKey: 'text', id: 'text', paymentRef: 'text', amountCents: 'integer' },
    { key: ['idempotencyKey'] },
  );
}
