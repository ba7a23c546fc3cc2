// Each variant's sales of the last 28 days: a sale adds to them at once, and each midnight takes the oldest day off.
import { FORMULA_DAYS } from '@retail-merchant/core/purchasing';
import { addDays, addMilliseconds, DAY_MS, instantAt, localDate } from '@retail-merchant/core/time';
import {
  fromJson,
  insertRows,
  job,
  listen,
  upsertRows,
  type Feature,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import type { OrderRecord } from '../orders/index';

/** After downtime the days come off a few at a time, so that no sale waits for them. */
const STEP_MS = 2 * DAY_MS;

export async function loadReordering({ db, store }: StoreReading) {
  const { countedFrom, plan } = await db
    .selectFrom('reordering')
    .selectAll()
    .where('storeId', '=', store.id)
    .executeTakeFirstOrThrow();
  return { countedFrom, plan: plan && fromJson(plan) };
}

export const midnight = ({ now, store }: StoreReading, daysFromToday: number) =>
  instantAt(`${addDays(localDate(now, store.timezone), daysFromToday)}T00:00`, store.timezone);

function addUnits({ db, store }: StoreWriting, lines: readonly { variantId: string; qty: number }[], sign: 1 | -1) {
  const units = new Map<string, number>();
  for (const { variantId, qty } of lines) units.set(variantId, (units.get(variantId) ?? 0) + sign * qty);
  const rows = [...units].map(([variantId, change]) => ({ storeId: store.id, variantId, units: change }));
  return upsertRows(db, 'demand', rows, { key: ['storeId', 'variantId'], add: ['units'] });
}

async function count(tx: StoreWriting, { createdAt, lines }: OrderRecord, sign: 1 | -1) {
  // Inside the window in any time zone, so the usual sale need not look up where it starts.
  const isRecent = createdAt > addMilliseconds(tx.now, -(FORMULA_DAYS - 3) * DAY_MS);
  if (isRecent || createdAt >= (await loadReordering(tx)).countedFrom) await addUnits(tx, lines, sign);
}

const runAtMidnight = (tx: StoreWriting) =>
  tx.enqueue('suggestions.nightly', {}, { delayMs: Date.parse(midnight(tx, 1)) - Date.parse(tx.now) });

async function moveWindow(tx: StoreWriting, from: string, to: string) {
  const { db, store } = tx;
  const lines = await db
    .selectFrom('orders as o')
    .innerJoin('orderLines as l', (join) => join.onRef('l.storeId', '=', 'o.storeId').onRef('l.orderId', '=', 'o.id'))
    .select(['l.variantId', 'l.qty'])
    .where('o.storeId', '=', store.id)
    .where('o.status', 'in', ['pending', 'completed'])
    .where('o.createdAt', '>=', from)
    .where('o.createdAt', '<', to)
    .where('o.voidedAt', 'is', null)
    .execute();
  await addUnits(tx, lines, -1);
  await db.updateTable('reordering').set({ countedFrom: to }).where('storeId', '=', store.id).execute();
  tx.announce('purchasing');
}

export const keepDemand: Feature = [
  listen('store.created', async (tx) => {
    await insertRows(tx.db, 'reordering', [
      { storeId: tx.store.id, countedFrom: midnight(tx, 1 - FORMULA_DAYS), plan: null },
    ]);
    await runAtMidnight(tx);
  }),
  listen('order.placed', (tx, order) => count(tx, order, 1)),
  listen('order.canceled', (tx, order) => count(tx, order, -1)),
  listen('order.voided', (tx, order) => count(tx, order, -1)),
  listen('order.edited', async (tx, { before, after }) => {
    await count(tx, before, -1);
    await count(tx, after, 1);
  }),

  // Each run ends by enqueueing the next in the same transaction, so a store always has exactly one.
  job('suggestions.nightly', ({ transactOnce }) =>
    transactOnce(async (tx) => {
      const { countedFrom } = await loadReordering(tx);
      const [start, step] = [midnight(tx, 1 - FORMULA_DAYS), addMilliseconds(countedFrom, STEP_MS)];
      if (start > countedFrom) await moveWindow(tx, countedFrom, step < start ? step : start);
      if (step < start) return tx.enqueue('suggestions.nightly', {});
      await tx.enqueue('suggestions.forecast', {});
      await runAtMidnight(tx);
    }),
  ),
];
