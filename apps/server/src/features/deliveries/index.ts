import type { Feature } from '../../platform/index';
import { advanceDelivery, cancelWithOrder, createDelivery, unassignLeaver, updateDelivery } from './commands';
import { deliveriesOfOrder, getDelivery, listDeliveries, listDrivers, myDeliveries } from './queries';

export const deliveries: Feature = [
  createDelivery,
  updateDelivery,
  advanceDelivery,
  cancelWithOrder,
  unassignLeaver,
  getDelivery,
  myDeliveries,
  listDeliveries,
  deliveriesOfOrder,
  listDrivers,
];
