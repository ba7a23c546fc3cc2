import type { Feature } from '../../platform/index';
import { alertLowStock, alertNewOrder } from './alerts';
import { countUnread, getPreferences, listNotifications, markRead, setPreferences } from './inbox';

export const notifications: Feature = [
  alertLowStock,
  alertNewOrder,
  listNotifications,
  countUnread,
  markRead,
  getPreferences,
  setPreferences,
];
