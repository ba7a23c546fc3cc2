import type { Feature } from '../../platform/index';
import { advanceDelivery, followOrder, createDelivery, unassignLeaver, updateDelivery } from './commands';
import { deliveriesOfOrder, getDelivery, listDeliveries, listDrivers, myDeliveries } from './queries';

export { tellDriver } from './commands';

export const deliveries: Feature = [
  createDelivery,
  updateDelivery,
  advanceDelivery,
  ...followOrder,
  unassignLeaver,
  getDelivery,
  myDeliveries,
  listDeliveries,
  deliveriesOfOrder,
  listDrivers,
];
