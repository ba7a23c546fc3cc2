import type { Schema } from '../../platform/database/schema';

export async function accountTables(schema: Schema) {
  await schema.table(
    'users',
    { id: 'text', email: 'text', name: 'text', passwordHash: 'text?', appleSub: 'text?', createdAt: 'text' },
    { key: ['id'] },
  );
  await schema.index('usersByEmail', 'users', ['email'], { unique: true });
  await schema.index('usersByAppleSub', 'users', ['appleSub'], { unique: true });

  await schema.table(
    'sessions',
    { id: 'text', userId: 'text', device: 'text', createdAt: 'text', expiresAt: 'text' },
    { key: ['id'] },
  );
  await schema.index('sessionsByUser', 'sessions', ['userId']);

  await schema.table('passwordResets', { codeHash: 'text', userId: 'text', expiresAt: 'text' }, { key: ['codeHash'] });
  await schema.table('usedNonces', { nonceHash: 'text', usedAt: 'text' }, { key: ['nonceHash'] });
}
