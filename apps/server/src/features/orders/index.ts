import type { Feature } from '../../platform/index';
import { cancel, complete, createOrder, recordPayment, recordSale } from './commands';
import { getOrder, listOrders, ordersOfCustomer } from './queries';
import { listToReview, logDiscarded, markReviewed } from './review';

export { addRefunded, completeOrder, payOrder, takeBack } from './lifecycle';
export { placeOrder } from './place';
export { linesOf } from './queries';
export { loadOrder, ordersOf, presentOrder, recallOrder } from './records';
export type { OrderLineRow, OrderRecord, PaymentRow, ReturnedGoodsRow } from './tables';

export const orders: Feature = [
  recordSale,
  createOrder,
  recordPayment,
  complete,
  cancel,
  getOrder,
  listOrders,
  ordersOfCustomer,
  listToReview,
  markReviewed,
  logDiscarded,
];
