import type { Feature } from '../../platform/index';
import { alertLowStock, alertMessage, alertNewOrder, alertNewReturn } from './alerts';
import { countUnread, getPreferences, listNotifications, markRead, setPreferences } from './inbox';
import { push } from './push';

export const notifications = (pushTimeoutMs?: number): Feature => [
  alertLowStock,
  alertNewOrder,
  alertNewReturn,
  alertMessage,
  listNotifications,
  countUnread,
  markRead,
  getPreferences,
  setPreferences,
  ...push(pushTimeoutMs),
];
