import type { Schema } from '../../platform/database/schema';

export async function chatTables(schema: Schema) {
  await schema.table(
    'conversations',
    { storeId: 'text', id: 'text', customerId: 'text', preview: 'text', lastMessageAt: 'text', unreadCount: 'integer' },
    { key: ['storeId', 'id'], references: { customers: 'customerId' } },
  );
  await schema.index('conversationsByCustomer', 'conversations', ['storeId', 'customerId'], { unique: true });
  await schema.index('conversationsByTime', 'conversations', ['storeId', 'lastMessageAt', 'id']);
  await schema.index('conversationsUnread', 'conversations', ['storeId'], { where: '"unreadCount" > 0' });

  await schema.table(
    'messages',
    {
      storeId: 'text',
      number: 'integer',
      conversationId: 'text',
      sender: 'text',
      kind: 'text',
      memberId: 'text?',
      body: 'text',
      attachment: 'text',
      orderId: 'text?',
      returnId: 'text?',
      outcome: 'text?',
      carrier: 'text?',
      failure: 'text?',
      carrierRef: 'text?',
      sentAt: 'text',
    },
    { key: ['storeId', 'number'], references: { conversations: 'conversationId' } },
  );
  await schema.index('messagesByConversation', 'messages', ['storeId', 'conversationId', 'number']);
  await schema.index('messagesByOrder', 'messages', ['storeId', 'orderId'], { where: '"orderId" is not null' });
  await schema.index('messagesByCarrierRef', 'messages', ['storeId', 'carrierRef'], {
    unique: true,
    where: '"carrierRef" is not null',
  });

  await schema.table('savedReplies', { storeId: 'text', id: 'text', body: 'text' }, { key: ['storeId', 'id'] });
  await schema.table(
    'smsAccounts',
    { storeId: 'text', accountSid: 'text', from: 'text', sealedToken: 'text' },
    { key: ['storeId'] },
  );
}
