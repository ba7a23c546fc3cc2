import type { Schema } from '../../platform/database/schema';

export async function storeTables(schema: Schema) {
  await schema.table(
    'stores',
    {
      id: 'text',
      name: 'text',
      currency: 'text',
      timezone: 'text',
      address: 'text',
      country: 'text?',
      defaultThreshold: 'integer',
      returnWindowDays: 'integer',
      tax: 'text',
      taxId: 'text',
      receiptFooter: 'text',
      pointValueCents: 'integer',
      shiftCount: 'integer',
      channelKeyHash: 'text?',
      createdAt: 'text',
    },
    { key: ['id'] },
  );
  await schema.index('storesByChannelKey', 'stores', ['channelKeyHash'], { unique: true });

  await schema.table(
    'roles',
    { storeId: 'text', id: 'text', name: 'text', isOwner: 'integer', permissions: 'text', retired: 'integer' },
    { key: ['storeId', 'id'] },
  );

  await schema.table(
    'members',
    {
      storeId: 'text',
      id: 'text',
      userId: 'text?',
      email: 'text',
      name: 'text',
      roleId: 'text',
      status: 'text',
      invitedBy: 'text?',
      inviteNonce: 'text?',
      inviteCodeHash: 'text?',
      inviteExpiresAt: 'text?',
      createdAt: 'text',
    },
    { key: ['storeId', 'id'], references: { roles: 'roleId' } },
  );
  await schema.index('membersByUser', 'members', ['userId', 'storeId'], { unique: true });
  await schema.index('membersByInviteCode', 'members', ['inviteCodeHash'], { unique: true });

  await schema.table(
    'activity',
    {
      storeId: 'text',
      id: 'text',
      kind: 'text',
      subject: 'text',
      change: 'text',
      contents: 'text?',
      memberId: 'text?',
      at: 'text',
    },
    { key: ['storeId', 'id'] },
  );
  await schema.index('activityByKind', 'activity', ['storeId', 'kind', 'id']);

  await schema.table(
    'photos',
    { storeId: 'text', id: 'text', purpose: 'text', claimed: 'integer', createdAt: 'text' },
    { key: ['storeId', 'id'] },
  );
}
