import type { Feature } from '../../platform/index';
import { approve, createReturn, finishWithRefund, receive, reject, scan } from './commands';
import { exchange } from './exchange';
import { getCode, getPhoto, getReturn, listReturns, returnsOfOrder } from './queries';
import { trends } from './trends';
import { voidOrder } from './void';

export { requestReturn } from './lifecycle';
export { qrCodeOf } from './queries';
export { loadPresentedReturn, recallReturn, returnCodeUrl } from './records';

export const returns: Feature = [
  createReturn,
  exchange,
  voidOrder,
  approve,
  reject,
  receive,
  scan,
  finishWithRefund,
  getReturn,
  listReturns,
  returnsOfOrder,
  getCode,
  getPhoto,
  trends,
];
