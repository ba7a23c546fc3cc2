import type { Feature } from '../../platform/index';
import { cancel, complete, createOrder, recordPayment, recordSale } from './commands';
import { editOrder, previewEdit } from './edit';
import { findOrder, getOrder, listOrders, ordersOfCustomer } from './queries';
import { listToReview, logDiscarded, markReviewed } from './review';

export { requireNewSale, ringUp } from './counter-sale';
export { addRefunded, completeOrder, markVoided, takeBack } from './lifecycle';
export { movePayment, payOrder, standingPayments } from './payments';
export { placeOrder } from './place';
export { linesOf, loadOrderDetail } from './queries';
export { loadOrder, ordersOf, presentOrder, recallOrder } from './records';
export type { OrderLineRow, OrderRecord, PaymentRow, ReturnedGoodsRow } from './tables';

export const orders: Feature = [
  recordSale,
  createOrder,
  recordPayment,
  complete,
  cancel,
  editOrder,
  previewEdit,
  getOrder,
  findOrder,
  listOrders,
  ordersOfCustomer,
  listToReview,
  markReviewed,
  logDiscarded,
];
