import { listen, upsertRows, type Feature, type StoreWriting } from '../../platform/index';
import {
  entriesOfPayments,
  entriesOfRefund,
  entriesOfReturn,
  entriesOfSale,
  KEPT,
  mergeRows,
  type Entries,
  type KeptTable,
} from './entries';

async function keep({ db }: StoreWriting, entries: Entries) {
  for (const table of Object.keys(entries) as KeptTable[]) {
    const rows = [...mergeRows(table, entries[table] ?? []).values()];
    await upsertRows(db, table, rows, KEPT[table] as never);
  }
}

/** Kept in each event's own transaction, so they are never behind and reports need not read the orders. */
export const keepTotals: Feature = [
  listen('order.completed', (tx, order) => keep(tx, entriesOfSale(order, order.completedOn))),
  listen('order.paid', (tx, payments) => keep(tx, entriesOfPayments(payments))),
  listen('order.goodsReturned', (tx, { order, goods }) => keep(tx, entriesOfReturn(order, goods))),
  listen('refund.succeeded', (tx, refund) => keep(tx, entriesOfRefund(refund, refund.refundedOn))),
];
