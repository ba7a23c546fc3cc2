import type { Schema } from '../../platform/database/schema';

export async function notificationTables(schema: Schema) {
  await schema.table(
    'notifications',
    { storeId: 'text', id: 'text', kind: 'text', refId: 'text', title: 'text', body: 'text', createdAt: 'text' },
    { key: ['storeId', 'id'] },
  );
  await schema.table(
    'inboxes',
    { storeId: 'text', memberId: 'text', readThroughId: 'text', mutedKinds: 'text' },
    { key: ['storeId', 'memberId'], references: { members: 'memberId' } },
  );
  await schema.table('pushTokens', { token: 'text', sessionId: 'text' }, { key: ['token'] });
  await schema.index('pushTokensBySession', 'pushTokens', ['sessionId']);
}
