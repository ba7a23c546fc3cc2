import type { Schema } from '../../platform/database/schema';

export async function tillTables(schema: Schema) {
  await schema.table(
    'shifts',
    {
      storeId: 'text',
      number: 'integer',
      id: 'text',
      floatCents: 'integer',
      openedAt: 'text',
      openedBy: 'text',
      previousClosedAt: 'text?',
      closedAt: 'text?',
      closedBy: 'text',
      countedCents: 'integer',
      note: 'text',
    },
    { key: ['storeId', 'number'] },
  );

  await schema.table(
    'shiftTotals',
    {
      storeId: 'text',
      shiftNumber: 'integer',
      tender: 'text',
      takenCents: 'integer',
      refundedCents: 'integer',
      lateCents: 'integer',
    },
    { key: ['storeId', 'shiftNumber', 'tender'] },
  );

  await schema.table(
    'cashEntries',
    {
      storeId: 'text',
      shiftNumber: 'integer',
      id: 'text',
      kind: 'text',
      amountCents: 'integer',
      note: 'text',
      memberName: 'text',
      at: 'text',
    },
    { key: ['storeId', 'shiftNumber', 'id'], references: { shifts: ['shiftNumber', 'number'] } },
  );

  await schema.table(
    'heldCash',
    { storeId: 'text', memberId: 'text', heldCents: 'integer' },
    {
      key: ['storeId', 'memberId'],
      references: { members: 'memberId' },
      checks: { heldCashNotNegative: '"heldCents" >= 0' },
    },
  );
}
