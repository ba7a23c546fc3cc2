import type { JSONWebKeySet } from 'jose';
import type { Feature, Gate, Settings } from '../platform/index';
import { accounts, admitUser, readToken } from './accounts/index';
import { catalog } from './catalog/index';
import { chat, type TwilioOptions } from './chat/index';
import { customers } from './customers/index';
import { deliveries } from './deliveries/index';
import { till } from './till/index';
import { stocktake } from './stocktake/index';
import { purchasing } from './purchasing/index';
import { dataExports } from './exports/index';
import { imports } from './imports/index';
import { notifications } from './notifications/index';
import { orders } from './orders/index';
import { photos } from './photos/index';
import { promotions } from './promotions/index';
import { refunds, type RefundProvider } from './refunds/index';
import { reports } from './reports/index';
import { returns } from './returns/index';
import { shopper } from './shopper/index';
import { stock } from './stock/index';
import { admitChannel, admitMember, loadStore, stores } from './stores/index';

/** The parts that stand for other companies. Each has a default that needs no account. */
export interface OutsideServices {
  appleKeys?: JSONWebKeySet;
  refundProvider?: RefundProvider;
  twilio?: TwilioOptions;
  pushTimeoutMs?: number;
}

/** A feature imports only those before it, and an event reaches its listeners in this order. */
export function createFeatures(settings: Settings, outside: OutsideServices): Feature[] {
  return [
    accounts(settings, outside.appleKeys),
    stores,
    photos,
    customers,
    stock,
    catalog,
    imports,
    promotions,
    orders,
    stocktake,
    refunds(outside.refundProvider),
    deliveries,
    returns,
    till,
    purchasing,
    chat(outside.twilio),
    notifications(outside.pushTimeoutMs),
    reports,
    dataExports,
    shopper,
  ];
}

export const gate: Gate = { readToken, user: admitUser, member: admitMember, channel: admitChannel, store: loadStore };
