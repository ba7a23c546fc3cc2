import { notFound } from '@retail-merchant/core';
import { chatPath } from '@retail-merchant/core/chat';
import { sql, type SqlBool } from 'kysely';
import { handle, newId, paginate, requireAccess, socket, wholeList, type StoreReading } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadOrder } from '../orders/index';
import { cardFor } from './cards';
import { messagesOf, presentMessage, tellCustomer } from './messages';

const conversationsOf = ({ db, store }: StoreReading) =>
  db
    .selectFrom('conversations as t')
    .innerJoin('customers as c', (join) => join.onRef('c.storeId', '=', 't.storeId').onRef('c.id', '=', 't.customerId'))
    .selectAll('t')
    .select('c.name as customerName')
    .where('t.storeId', '=', store.id);

const loadConversation = (context: StoreReading, id: string) =>
  conversationsOf(context)
    .where('t.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('conversation'));

export async function countUnreadChats({ db, store }: StoreReading): Promise<number> {
  // Spelled as the partial index is.
  const unread = db
    .selectFrom('conversations')
    .where('storeId', '=', store.id)
    .where(sql<SqlBool>`"unreadCount" > 0`);
  return (await unread.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

export const conversationCalls = [
  handle('chat.conversations', (context, input) =>
    paginate(conversationsOf(context), input, { by: { 't.lastMessageAt': 'text', 't.id': 'text' }, descending: true }),
  ),

  handle('chat.unread', async (context) => ({ conversations: await countUnreadChats(context) })),

  handle('chat.get', async (context, { id }) => {
    const conversation = await loadConversation(context, id);
    return { ...conversation, customer: await loadCustomer(context, conversation.customerId) };
  }),

  handle('chat.messages', async (context, input) => {
    const { id } = await loadConversation(context, input.conversationId);
    const page = await paginate(messagesOf(context).where('conversationId', '=', id), input, {
      by: { 'm.number': 'integer' },
      descending: true,
    });
    return { ...page, items: page.items.map(presentMessage) };
  }),

  handle('chat.forOrder', async (context, { orderId }) => {
    await loadOrder(context, orderId);
    const rows = await messagesOf(context).where('orderId', '=', orderId).execute();
    return wholeList(rows.sort((a, b) => a.number - b.number).map(presentMessage));
  }),

  handle('chat.open', async (tx, { customerId }) => {
    await loadCustomer(tx, customerId);
    const empty = { storeId: tx.store.id, id: newId(), customerId, preview: '', lastMessageAt: tx.now, unreadCount: 0 };
    await tx.db
      .insertInto('conversations')
      .values(empty)
      .onConflict((known) => known.doNothing())
      .execute();
    tx.announce('chat');
    return conversationsOf(tx).where('t.customerId', '=', customerId).executeTakeFirstOrThrow();
  }),

  handle('chat.send', async (tx, { conversationId, body, attachment }) => {
    const { customerId } = await loadConversation(tx, conversationId);
    return presentMessage(
      await tellCustomer(tx, customerId, {
        kind: 'chat',
        body,
        memberId: tx.member.id,
        attachment: await cardFor(tx, attachment),
      }),
    );
  }),

  handle('chat.markRead', async (tx, { id }) => {
    await loadConversation(tx, id);
    await tx.db
      .updateTable('conversations')
      .set({ unreadCount: 0 })
      .where('storeId', '=', tx.store.id)
      .where('id', '=', id)
      .execute();
    tx.announce('chat');
    return {};
  }),

  socket(chatPath(':id'), async (context, id) => {
    requireAccess(context.member, 'chat');
    await loadConversation(context, id);
  }),
];
