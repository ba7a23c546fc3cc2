import type { Feature } from '../../platform/index';
import { cancel, complete, recordPayment, recordSale } from './commands';
import { getOrder, listOrders } from './queries';

export { addRefunded } from './lifecycle';
export { placeOrder } from './place';
export { loadOrder, presentOrder, recallOrder } from './records';
export type { OrderRecord } from './tables';

export const orders: Feature = [recordSale, recordPayment, complete, cancel, getOrder, listOrders];
