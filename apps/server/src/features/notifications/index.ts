import type { Feature } from '../../platform/index';
import { alertLowStock, alertNewOrder } from './alerts';
import { countUnread, listNotifications, markRead } from './inbox';

export const notifications: Feature = [alertLowStock, alertNewOrder, listNotifications, countUnread, markRead];
