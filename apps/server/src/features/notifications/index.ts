import type { Feature } from '../../platform/index';
import { alertLowStock, alertNewOrder, alertNewReturn } from './alerts';
import { countUnread, getPreferences, listNotifications, markRead, setPreferences } from './inbox';

export const notifications: Feature = [
  alertLowStock,
  alertNewOrder,
  alertNewReturn,
  listNotifications,
  countUnread,
  markRead,
  getPreferences,
  setPreferences,
];
