import { notFound } from '@retail-merchant/core';
import { can } from '@retail-merchant/core/access';
import { MAX_UNREAD_COUNTED, NOTIFICATION_ACCESS, NOTIFICATION_KINDS } from '@retail-merchant/core/notifications';
import { handle, paginate, upsertRows, type Callers, type Reading } from '../../platform/index';

type MemberReading = Reading & Callers['store'];

function visibleTo({ db, store, member }: MemberReading) {
  const kinds = NOTIFICATION_KINDS.filter((kind) => can(member, NOTIFICATION_ACCESS[kind]));
  return db.selectFrom('notifications as n').where('n.storeId', '=', store.id).where('n.kind', 'in', kinds);
}

async function readThroughId({ db, store, member }: MemberReading): Promise<string> {
  const mark = await db
    .selectFrom('notificationMarks')
    .select('readThroughId')
    .where('storeId', '=', store.id)
    .where('memberId', '=', member.id)
    .executeTakeFirst();
  return mark?.readThroughId ?? '';
}

export const listNotifications = handle('notifications.list', async (context, input) => {
  const mark = await readThroughId(context);
  const page = await paginate(visibleTo(context).selectAll(), input, { by: { 'n.id': 'text' }, descending: true });
  return { ...page, items: page.items.map((row) => ({ ...row, read: row.id <= mark })) };
});

export const countUnread = handle('notifications.unread', async (context) => {
  const unread = await visibleTo(context)
    .selectAll()
    .where('n.id', '>', await readThroughId(context))
    .orderBy('n.id', 'desc')
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return { count: unread.length, newest: unread[0] ? { ...unread[0], read: false } : null };
});

export const markRead = handle('notifications.markRead', async (tx, { throughId }) => {
  await visibleTo(tx)
    .select('n.id')
    .where('n.id', '=', throughId)
    .executeTakeFirstOrThrow(() => notFound('notification'));
  if (throughId <= (await readThroughId(tx))) return {};
  const mark = { storeId: tx.store.id, memberId: tx.member.id, readThroughId: throughId };
  await upsertRows(tx.db, 'notificationMarks', [mark], { key: ['storeId', 'memberId'], replace: ['readThroughId'] });
  tx.announce('notifications');
  return {};
});
