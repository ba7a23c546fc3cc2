import type { Schema } from '../../platform/database/schema';

export async function accountTables(schema: Schema) {
  await schema.table(
    'users',
    { id: 'text', email: 'text', name: 'text', passwordHash: 'text', createdAt: 'text' },
    { key: ['id'] },
  );
  await schema.index('usersByEmail', 'users', ['email'], { unique: true });

  await schema.table('sessions', { id: 'text', userId: 'text', createdAt: 'text', expiresAt: 'text' }, { key: ['id'] });
  await schema.index('sessionsByUser', 'sessions', ['userId']);
}
