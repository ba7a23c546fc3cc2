import type { Notification } from '@retail-merchant/core/notifications';

export type NotificationRow = Omit<Notification, 'read'>;

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: NotificationRow;
    /** Ids are ordered by time, so one mark says all that a member has read. */
    notificationMarks: { storeId: string; memberId: string; readThroughId: string };
  }
}
