import type { Schema } from '../../platform/database/schema';

export async function platformTables(schema: Schema) {
  await schema.table('secrets', { name: 'text', value: 'text' }, { key: ['name'] });
  await schema.table(
    'commands',
    { ownerId: 'text', id: 'text', inputHash: 'text', kept: 'text' },
    { key: ['ownerId', 'id'], wide: true },
  );
  await schema.table(
    'jobs',
    {
      id: 'text',
      storeId: 'text?',
      kind: 'text',
      payload: 'text',
      attempts: 'integer',
      runAt: 'text?',
      lastError: 'text?',
      givenUpAt: 'text?',
    },
    { key: ['id'] },
  );
  await schema.index('jobsByTime', 'jobs', ['runAt']);
  await schema.table(
    'rateLimits',
    { key: 'text', points: 'integer', expire: 'integer?' },
    { key: ['key'], fleeting: true },
  );
}
