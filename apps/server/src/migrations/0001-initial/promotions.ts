import type { Schema } from '../../platform/database/schema';

export async function promotionTables(schema: Schema) {
  await schema.table(
    'promotions',
    {
      storeId: 'text',
      id: 'text',
      name: 'text',
      type: 'text',
      value: 'integer',
      scope: 'text',
      targetIds: 'text',
      code: 'text?',
      codeKey: 'text?',
      startsAt: 'text',
      endsAt: 'text',
      usageLimit: 'integer?',
      usedCount: 'integer',
      pointsPerUnit: 'integer?',
      paused: 'integer',
    },
    { key: ['storeId', 'id'], checks: { usesNotNegative: '"usedCount" >= 0' } },
  );
  await schema.index('promotionsByCode', 'promotions', ['storeId', 'codeKey'], { unique: true });
  await schema.index('promotionsWithoutCode', 'promotions', ['storeId', 'endsAt'], { where: 'code is null' });
}
