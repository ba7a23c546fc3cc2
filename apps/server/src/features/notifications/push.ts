import { can } from '@retail-merchant/core/access';
import { NOTIFICATION_ACCESS } from '@retail-merchant/core/notifications';
import pTimeout from 'p-timeout';
import {
  fromJson,
  handle,
  job,
  prepared,
  upsertRows,
  type Db,
  type JobContext,
  type StoreWriting,
} from '../../platform/index';

// A ticket only says that Expo took the message. The receipt, which comes later, says whether the phone still exists.
const RECEIPT_DELAY_MS = 15 * 60_000;
const MAX_ATTEMPTS = 5;

/** A token counts while its session lasts and its person is on the staff. */
const phonesOf = (db: Db, storeId: string, now: string) =>
  db
    .selectFrom('members as m')
    .innerJoin('sessions as s', 's.userId', 'm.userId')
    .innerJoin('pushTokens as t', 't.sessionId', 's.id')
    .select('t.token')
    .where('m.storeId', '=', storeId)
    .where('m.status', '=', 'active')
    .where('s.expiresAt', '>', now);

const anyPhone = prepared((db, { storeId, now }: { storeId: string; now: string }) =>
  phonesOf(db, storeId, now).limit(1),
);

export async function pushLater(tx: StoreWriting, notificationIds: string[]) {
  if ((await anyPhone(tx.db, { storeId: tx.store.id, now: tx.now })).length > 0)
    await tx.enqueue('push.send', { notificationIds });
}

const dropTokens = ({ write }: JobContext, tokens: string[]) =>
  write((db) => db.deleteFrom('pushTokens').where('token', 'in', tokens).execute());
const isGone = (outcome: { status: string; details?: { error?: string } } | undefined) =>
  outcome?.details?.error === 'DeviceNotRegistered';
const cut = (words: string) => [...words].slice(0, 200).join('');

export function push(timeoutMs = 15_000) {
  const loadExpo = async () => new (await import('expo-server-sdk')).Expo();
  const inTime = <Answer>(request: Promise<Answer>) => pTimeout(request, { milliseconds: timeoutMs });
  return [
    handle('notifications.registerPhone', async ({ db, user }, { token }) => {
      await upsertRows(db, 'pushTokens', [{ token, sessionId: user.sessionId }], {
        key: ['token'],
        replace: ['sessionId'],
      });
      return {};
    }),

    job('push.send', async (context, { notificationIds }) => {
      // An alert that is minutes late is no use, and its record is in the app.
      if (context.attempts > MAX_ATTEMPTS) return;
      const { db, store, now } = await context.inStore();
      const alerts = await db
        .selectFrom('notifications')
        .selectAll()
        .where('storeId', '=', store.id)
        .where('id', 'in', notificationIds)
        .execute();
      const phones = await phonesOf(db, store.id, now)
        .innerJoin('roles as r', (join) => join.onRef('r.storeId', '=', 'm.storeId').onRef('r.id', '=', 'm.roleId'))
        .leftJoin('inboxes as i', (join) => join.onRef('i.storeId', '=', 'm.storeId').onRef('i.memberId', '=', 'm.id'))
        .select(['r.isOwner', 'r.permissions', 'i.mutedKinds'])
        .execute();
      const messages = alerts.flatMap(({ kind, refId, title, body }) =>
        phones
          .filter(({ isOwner, permissions }) =>
            can({ isOwner: isOwner === 1, permissions: fromJson(permissions) }, NOTIFICATION_ACCESS[kind]),
          )
          .filter(({ mutedKinds }) => !mutedKinds || !fromJson(mutedKinds).includes(kind))
          .map(({ token }) => ({
            to: token,
            title: cut(title),
            body: cut(body),
            sound: 'default',
            data: { storeId: store.id, kind, refId },
          })),
      );

      const expo = await loadExpo();
      for (const chunk of expo.chunkPushNotifications(messages)) {
        const tickets = await inTime(expo.sendPushNotificationsAsync(chunk));
        const sent = tickets.map((ticket, at) => ({ ticket, token: String(chunk[at]?.to) }));
        await dropTokens(
          context,
          sent.filter(({ ticket }) => isGone(ticket)).map(({ token }) => token),
        );
        const tokensByTicket = Object.fromEntries(
          sent.flatMap(({ ticket, token }) => (ticket.status === 'ok' ? [[ticket.id, token]] : [])),
        );
        await context.transact((tx) =>
          tx.enqueue('push.checkReceipts', { tokensByTicket }, { delayMs: RECEIPT_DELAY_MS }),
        );
      }
    }),

    job('push.checkReceipts', async (context, { tokensByTicket }) => {
      const tickets = Object.keys(tokensByTicket);
      if (tickets.length === 0) return;
      const receipts = await inTime((await loadExpo()).getPushNotificationReceiptsAsync(tickets));
      await dropTokens(
        context,
        tickets.filter((id) => isGone(receipts[id])).flatMap((id) => tokensByTicket[id] ?? []),
      );
    }),
  ];
}
