import type { Schema } from '../../platform/database/schema';

export async function importTables(schema: Schema) {
  await schema.table(
    'importParts',
    {
      storeId: 'text',
      importId: 'text',
      part: 'integer',
      kind: 'text',
      rows: 'text',
      committedAt: 'text?',
      createdAt: 'text',
    },
    { key: ['storeId', 'importId', 'part'], wide: true },
  );
}
