import { z } from 'zod';
import { ANY_FLAG, type Access } from '../access/index';
import { command, id, nothing, page, pageInput, query } from '../calls/index';

export const NOTIFICATION_KINDS = ['low_stock', 'new_order', 'new_return', 'chat'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** A notification needs the flag of what it opens. */
export const NOTIFICATION_ACCESS: Record<NotificationKind, Access> = {
  low_stock: ['stock', 'catalog'],
  new_order: 'orders',
  new_return: 'returns',
  chat: 'chat',
};

/** Counting stops here, and a badge shows "99+". */
export const MAX_UNREAD_COUNTED = 100;

const notification = z.object({
  id: z.string(),
  storeId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The variant, order, return or conversation that it opens. */
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** For the member who asks. */
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notification>;

const preferences = z.object({ mutedKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length) });

const notificationQuery = { scope: 'store', permission: ANY_FLAG, topics: ['notifications'] } as const;

export const notificationCalls = {
  'notifications.list': query({ ...notificationQuery, input: pageInput, output: page(notification) }),
  'notifications.unread': query({
    ...notificationQuery,
    input: nothing,
    output: z.object({ count: z.int(), newest: notification.nullable() }),
  }),
  /** Has alerts pushed to this session's phone while the app is closed. */
  'notifications.registerPhone': command({
    scope: 'user',
    queueable: false,
    input: z.object({
      token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'That is not an Expo push token.'),
    }),
    output: nothing,
  }),
  'notifications.preferences': query({ ...notificationQuery, input: nothing, output: preferences }),
  'notifications.setPreferences': command({
    scope: 'store',
    permission: ANY_FLAG,
    queueable: false,
    input: preferences,
    output: preferences,
  }),
  'notifications.markRead': command({
    scope: 'store',
    permission: ANY_FLAG,
    queueable: false,
    input: z.object({ throughId: id }),
    output: nothing,
  }),
};
