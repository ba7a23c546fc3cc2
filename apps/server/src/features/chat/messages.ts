import { plainTextOf, type Message } from '@retail-merchant/core/chat';
import type { Customer } from '@retail-merchant/core/customers';
import { sql } from 'kysely';
import {
  fromJson,
  insertRows,
  newId,
  prepared,
  toJson,
  type StoreReading,
  type StoreWriting,
  type Tables,
} from '../../platform/index';
import type { MessageRow } from './tables';

const PREVIEW_LENGTH = 120;

export const messagesOf = ({ db, store }: StoreReading) =>
  db.selectFrom('messages as m').selectAll('m').where('m.storeId', '=', store.id);

export function presentMessage({ storeId, number, carrierRef, attachment, ...row }: MessageRow): Message {
  return { ...row, id: String(number), attachment: fromJson(attachment) };
}

const touchConversation = prepared(
  (db, { storeId, id, customerId, preview, lastMessageAt, unreadCount }: Tables['conversations']) =>
    db
      .insertInto('conversations')
      .values({ storeId, id, customerId, preview, lastMessageAt, unreadCount })
      .onConflict((conflict) =>
        conflict.columns(['storeId', 'customerId']).doUpdateSet((row) => ({
          preview,
          lastMessageAt,
          unreadCount: row('conversations.unreadCount', '+', unreadCount),
        })),
      )
      .returning([
        'id',
        sql<number>`coalesce((select max(number) from messages where "storeId" = ${storeId}), 0) + 1`.as('number'),
      ]),
);

type Draft = Pick<MessageRow, 'sender' | 'kind' | 'body'> &
  Partial<Omit<MessageRow, 'attachment'> & Pick<Message, 'attachment'>>;

async function append(
  tx: StoreWriting,
  customerId: string,
  { attachment = null, ...draft }: Draft,
): Promise<MessageRow> {
  const storeId = tx.store.id;
  const preview = [...plainTextOf({ body: draft.body, attachment })].slice(0, PREVIEW_LENGTH).join('');
  const unreadCount = draft.sender === 'customer' ? 1 : 0;
  const [conversation] = await touchConversation(tx.db, {
    storeId,
    id: newId(),
    customerId,
    preview,
    lastMessageAt: tx.now,
    unreadCount,
  });
  if (!conversation) throw new Error('The conversation was not returned');
  const unset = {
    memberId: null,
    orderId: null,
    returnId: null,
    outcome: null,
    carrier: null,
    failure: null,
    carrierRef: null,
  };
  const row = {
    storeId,
    number: conversation.number,
    conversationId: conversation.id,
    ...unset,
    ...draft,
    attachment: toJson(attachment),
    sentAt: tx.now,
  };
  await insertRows(tx.db, 'messages', [row]);
  tx.announce('chat');
  tx.announceTo(conversation.id, 'thread');
  return row;
}

export async function receiveMessage(
  tx: StoreWriting,
  customer: Customer,
  body: string,
  carrierRef: string | null = null,
) {
  const row = await append(tx, customer.id, { sender: 'customer', kind: 'chat', body, carrierRef });
  await tx.emit('message.received', { conversationId: row.conversationId, customerName: customer.name, body });
  return row;
}

const reachOf = prepared((db, { storeId, customerId }: { storeId: string; customerId: string }) =>
  db
    .selectFrom('customers as c')
    .leftJoin('smsAccounts as a', 'a.storeId', 'c.storeId')
    .select(['c.phone', 'c.email', 'c.textsStopped', 'a.accountSid'])
    .where('c.storeId', '=', storeId)
    .where('c.id', '=', customerId),
);

/** By text if the store can and the customer has not said stop, or else by email. The channel can read all of them anyway. */
async function routeTo(
  { db, store, services }: StoreReading,
  customerId: string,
): Promise<Pick<Message, 'carrier' | 'outcome'>> {
  const [{ phone, email, textsStopped, accountSid } = {}] = await reachOf(db, { storeId: store.id, customerId });
  if (accountSid && phone?.startsWith('+') && !textsStopped) return { carrier: 'sms', outcome: 'queued' };
  if (services.mailer && email) return { carrier: 'email', outcome: 'queued' };
  return store.hasChannelKey && (phone || email)
    ? { carrier: 'channel', outcome: 'sent' }
    : { carrier: null, outcome: 'unreachable' };
}

export const firstQueued = (context: StoreReading, conversationId: string) =>
  messagesOf(context)
    .where('conversationId', '=', conversationId)
    .where('outcome', '=', 'queued')
    .orderBy('number')
    .limit(1)
    .executeTakeFirst();

/** Written with the change that it tells of. It is carried after the commit, so no carrier can hold up a sale. */
export async function tellCustomer(tx: StoreWriting, customerId: string, draft: Omit<Draft, 'sender'>) {
  const row = await append(tx, customerId, { ...draft, sender: 'merchant', ...(await routeTo(tx, customerId)) });
  // A customer has one job at a time, which starts the next when it is done. That keeps their messages in order.
  if (row.outcome === 'queued' && (await firstQueued(tx, row.conversationId))?.number === row.number)
    await tx.enqueue('chat.carry', { number: row.number });
  return row;
}
