import { groupBy } from '@retail-merchant/core/collections';
import { sql } from 'kysely';
import type { StoreReading } from '../../platform/index';
import {
  entriesOfPayments,
  entriesOfRefund,
  entriesOfReturn,
  entriesOfSale,
  KEPT,
  mergeRows,
  type Entries,
  type KeptTable,
  type Sale,
} from './entries';

type Books = Pick<StoreReading, 'db'> & { store: { id: string } };

const DATED = [
  ['orders', 'completedOn'],
  ['payments', 'paidOn'],
  ['refunds', 'refundedOn'],
  ['returnedGoods', 'returnedOn'],
  ['dailyTotals', 'date'],
  ['dailyVariantSales', 'date'],
  ['monthlyVariantSales', 'month'],
] as const;

async function monthsOf({ db, store }: Books) {
  const months = new Set<string | null>();
  for (const [table, column] of DATED) {
    const dates = db.selectFrom(table).select(sql<string | null>`substr(${sql.ref(column)}, 1, 7)`.as('month'));
    for (const { month } of await dates.distinct().where('storeId', '=', store.id).execute()) months.add(month);
  }
  return [...months].filter((month) => month !== null).sort();
}

const during = (month: string, column: string) =>
  sql<boolean>`${sql.ref(column)} between ${month} and ${`${month}-31`}`;

async function withLines({ db, store }: Books, orders: Omit<Sale, 'lines'>[]): Promise<Sale[]> {
  const ids = orders.map(({ id }) => id);
  const lines = db.selectFrom('orderLines').selectAll().where('storeId', '=', store.id).where('orderId', 'in', ids);
  const byOrder = groupBy(await lines.execute(), (line) => line.orderId);
  return orders.map((order) => ({ ...order, lines: byOrder.get(order.id) ?? [] }));
}

async function entriesOfMonth(books: Books, month: string): Promise<Entries[]> {
  const { db, store } = books;
  const orders = db.selectFrom('orders').selectAll().where('storeId', '=', store.id);
  const payments = db.selectFrom('payments').selectAll().where('storeId', '=', store.id).where(during(month, 'paidOn'));
  const refunds = db
    .selectFrom('refunds')
    .selectAll()
    .where('storeId', '=', store.id)
    .where(during(month, 'refundedOn'));
  const goods = db
    .selectFrom('returnedGoods')
    .selectAll()
    .where('storeId', '=', store.id)
    .where(during(month, 'returnedOn'));
  const returned = groupBy(await goods.execute(), (row) => row.orderId);
  const sales = await withLines(books, await orders.where(during(month, 'completedOn')).execute());
  const withReturns = await withLines(books, await orders.where('id', 'in', [...returned.keys()]).execute());
  return [
    ...sales.map((order) => entriesOfSale(order, order.completedOn ?? '')),
    ...withReturns.map((order) => entriesOfReturn(order, returned.get(order.id) ?? [])),
    ...(await refunds.execute()).map((refund) => entriesOfRefund(refund, refund.refundedOn ?? '')),
    entriesOfPayments(await payments.execute()),
  ];
}

/** Says where the kept totals differ from a recount, a month at a time. `db` must be one snapshot while sales go on. */
export async function findWrongTotals(books: Books): Promise<string[]> {
  const faults: string[] = [];
  for (const month of await monthsOf(books)) {
    const entries = await entriesOfMonth(books, month);
    for (const table of Object.keys(KEPT) as KeptTable[]) {
      const { key, add } = KEPT[table];
      const kept = books.db
        .selectFrom(table)
        .selectAll()
        .where('storeId', '=', books.store.id)
        .where(during(month, key[1]));
      const differences = mergeRows(table, await kept.execute());
      for (const each of entries) mergeRows(table, each[table] ?? [], differences, -1);
      for (const [id, row] of differences) {
        const wrong = Object.entries(row).filter(
          ([column, off]) => (add as readonly string[]).includes(column) && off !== 0,
        );
        if (wrong.length === 0) continue;
        const figures = wrong.map(([column, off]) => `${column} is off by ${off}`).join(', ');
        faults.push(
          `The total ${table} for ${id.slice(books.store.id.length + 1)} differs from the orders: ${figures}.`,
        );
      }
    }
  }
  return faults;
}
