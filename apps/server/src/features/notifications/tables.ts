import type { Notification, NotificationKind } from '@retail-merchant/core/notifications';
import type { Json } from '../../platform/index';

export type NotificationRow = Omit<Notification, 'read'>;

export interface InboxRow {
  storeId: string;
  memberId: string;
  /** Ids are ordered by time, so one mark says all that a member has read. */
  readThroughId: string;
  mutedKinds: Json<NotificationKind[]>;
}

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: NotificationRow;
    inboxes: InboxRow;
    pushTokens: { token: string; sessionId: string };
  }
}

declare module '../../platform/pipeline/context' {
  interface Jobs {
    'push.send': { notificationIds: string[] };
    'push.checkReceipts': { tokensByTicket: Record<string, string> };
  }
}
