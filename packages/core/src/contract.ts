import type { z } from 'zod';
import { accountCalls } from './accounts/index';
import { catalogCalls } from './catalog/index';
import { chatCalls } from './chat/index';
import { customerCalls } from './customers/index';
import { deliveryCalls } from './deliveries/index';
import { tillCalls } from './till/index';
import { stocktakeCalls } from './stocktake/index';
import { purchasingCalls } from './purchasing/index';
import { exportCalls } from './exports/index';
import { importCalls } from './imports/index';
import { notificationCalls } from './notifications/index';
import { orderCalls } from './orders/index';
import { photoCalls } from './photos/index';
import { promotionCalls } from './promotions/index';
import { receiptCalls } from './receipts/index';
import { refundCalls } from './refunds/index';
import { reportCalls } from './reports/index';
import { returnCalls } from './returns/index';
import { shopperCalls } from './shopper/index';
import { stockCalls } from './stock/index';
import { staffCalls, storeCalls } from './stores/index';

/** Every call that the server answers. The server's routes and the app's client are both derived from it. */
export const contract = {
  ...accountCalls,
  ...storeCalls,
  ...staffCalls,
  ...photoCalls,
  ...customerCalls,
  ...stockCalls,
  ...catalogCalls,
  ...importCalls,
  ...stocktakeCalls,
  ...promotionCalls,
  ...orderCalls,
  ...refundCalls,
  ...deliveryCalls,
  ...returnCalls,
  ...tillCalls,
  ...receiptCalls,
  ...purchasingCalls,
  ...chatCalls,
  ...notificationCalls,
  ...reportCalls,
  ...exportCalls,
  ...shopperCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
export type CommandName = { [Name in CallName]: Contract[Name]['kind'] extends 'command' ? Name : never }[CallName];
export type QueryName = Exclude<CallName, CommandName>;

/** What a caller sends. */
export type Input<Name extends CallName> = z.input<Contract[Name]['input']>;
/** What a handler receives: checked, trimmed, and with defaults filled in. */
export type ParsedInput<Name extends CallName> = z.output<Contract[Name]['input']>;
export type Output<Name extends CallName> = z.output<Contract[Name]['output']>;

/** `products.list` lives at `/api/products/list`, and `shopper.order` at `/shopper/order`. */
export function pathOf(name: CallName): string {
  const path = `/${name.replace('.', '/')}`;
  return contract[name].scope === 'channel' ? path : `/api${path}`;
}
