import { notFound } from '@retail-merchant/core';
import { can } from '@retail-merchant/core/access';
import { MAX_UNREAD_COUNTED, NOTIFICATION_ACCESS, NOTIFICATION_KINDS } from '@retail-merchant/core/notifications';
import {
  fromJson,
  handle,
  paginate,
  toJson,
  upsertRows,
  type Callers,
  type Reading,
  type StoreWriting,
} from '../../platform/index';
import type { InboxRow } from './tables';

/** A member's read mark and preferences, and the notifications that they may see and have not muted. */
async function openInbox({ db, store, member }: Reading & Callers['store']) {
  const saved = await db
    .selectFrom('inboxes')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('memberId', '=', member.id)
    .executeTakeFirst();
  const inbox: InboxRow = saved ?? {
    storeId: store.id,
    memberId: member.id,
    readThroughId: '',
    mutedKinds: toJson([]),
  };
  const muted = fromJson(inbox.mutedKinds);
  const kinds = NOTIFICATION_KINDS.filter((kind) => can(member, NOTIFICATION_ACCESS[kind]) && !muted.includes(kind));
  const visible = db
    .selectFrom('notifications as n')
    .selectAll()
    .where('n.storeId', '=', store.id)
    .where('n.kind', 'in', kinds);
  return { inbox, visible };
}

async function saveInbox(tx: StoreWriting, inbox: InboxRow) {
  await upsertRows(tx.db, 'inboxes', [inbox], {
    key: ['storeId', 'memberId'],
    replace: ['readThroughId', 'mutedKinds'],
  });
  tx.announce('notifications');
}

export const listNotifications = handle('notifications.list', async (context, input) => {
  const { inbox, visible } = await openInbox(context);
  const page = await paginate(visible, input, { by: { 'n.id': 'text' }, descending: true });
  return { ...page, items: page.items.map((row) => ({ ...row, read: row.id <= inbox.readThroughId })) };
});

export const countUnread = handle('notifications.unread', async (context) => {
  const { inbox, visible } = await openInbox(context);
  const unread = await visible
    .where('n.id', '>', inbox.readThroughId)
    .orderBy('n.id', 'desc')
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return { count: unread.length, newest: unread[0] ? { ...unread[0], read: false } : null };
});

export const markRead = handle('notifications.markRead', async (tx, { throughId }) => {
  const { inbox, visible } = await openInbox(tx);
  await visible.where('n.id', '=', throughId).executeTakeFirstOrThrow(() => notFound('notification'));
  if (throughId > inbox.readThroughId) await saveInbox(tx, { ...inbox, readThroughId: throughId });
  return {};
});

export const getPreferences = handle('notifications.preferences', async (context) => ({
  mutedKinds: fromJson((await openInbox(context)).inbox.mutedKinds),
}));

export const setPreferences = handle('notifications.setPreferences', async (tx, { mutedKinds }) => {
  await saveInbox(tx, { ...(await openInbox(tx)).inbox, mutedKinds: toJson(mutedKinds) });
  return { mutedKinds };
});
