import { conflict, invalid, LIMITS, notFound } from '@retail-merchant/core';
import { groupBy, sumOf } from '@retail-merchant/core/collections';
import { countOf, formatCount } from '@retail-merchant/core/text';
import { flag, handle, insertRows, newId, upsertRows, type Feature, type StoreWriting } from '../../platform/index';
import { findVariants, loadVariants, nameOf, StockLedger } from '../stock/index';
import { logActivity } from '../stores/index';
import { loadStocktake, onShelf, present, presentLine, stocktakesOf } from './queries';
import type { CountRow, StocktakeRow } from './tables';

const COUNTS_PER_CALL = 300;

const countsOf = ({ db, store }: StoreWriting, id: string) =>
  db.selectFrom('stocktakeCounts').selectAll().where('storeId', '=', store.id).where('stocktakeId', '=', id);

async function loadInState(tx: StoreWriting, id: string, ...allowed: StocktakeRow['status'][]) {
  const stocktake = await loadStocktake(tx, id);
  if (allowed.includes(stocktake.status)) return stocktake;
  throw conflict(
    'STOCKTAKE_CLOSED',
    `This stocktake is ${stocktake.status === 'applying' ? 'being applied' : stocktake.status}.`,
  );
}

async function moveTo(tx: StoreWriting, stocktake: StocktakeRow, status: StocktakeRow['status']) {
  await tx.db
    .updateTable('stocktakes')
    .set({ status })
    .where('storeId', '=', tx.store.id)
    .where('id', '=', stocktake.id)
    .execute();
  tx.announce('stocktake');
  return present({ ...stocktake, status });
}

/** Corrections made since a count have mended part of the same difference, which must not be mended twice. */
async function correctionsSince({ db, store }: StoreWriting, id: string, counts: CountRow[]) {
  const movements = await db
    .selectFrom('stocktakeCounts as c')
    .innerJoin('stockMovements as m', (join) =>
      join
        .onRef('m.storeId', '=', 'c.storeId')
        .onRef('m.variantId', '=', 'c.variantId')
        .onRef('m.number', '>', 'c.lastMovement'),
    )
    .select(['m.variantId', 'm.delta'])
    .where('c.storeId', '=', store.id)
    .where('c.stocktakeId', '=', id)
    .where(
      'c.variantId',
      'in',
      counts.map((count) => count.variantId),
    )
    // A sale that was made before the count and synced after it had left the shelf too.
    .where((row) =>
      row.or([
        row('m.reason', '=', 'count'),
        row.and([row('m.reason', '=', 'sale'), row('m.at', '<', row.ref('c.countedAt'))]),
      ]),
    )
    .execute();
  return groupBy(movements, (movement) => movement.variantId);
}

async function applyCounts(tx: StoreWriting, id: string, counts: CountRow[]) {
  const corrections = await correctionsSince(tx, id, counts);
  const ledger = new StockLedger(tx);
  for (const { variant, counted, expected } of await loadVariants(tx, counts)) {
    const wanted = counted - expected - sumOf(corrections.get(variant.id) ?? [], ({ delta }) => delta);
    const delta = Math.min(Math.max(wanted, -variant.stock), LIMITS.stockUnits - variant.stock);
    if (variant.tracked && (delta !== 0 || variant.needsRecount))
      ledger.move(variant, { delta, reason: 'count', note: 'Stocktake' });
    // More has sold since than the count found, so the count was wrong.
    if (delta !== wanted) ledger.askForRecount(variant);
  }
  await ledger.save();
  const applied = counts.map((count) => ({ ...count, applied: flag(true) }));
  await upsertRows(tx.db, 'stocktakeCounts', applied, {
    key: ['storeId', 'stocktakeId', 'variantId'],
    replace: ['applied'],
  });
}

export const commands: Feature = [
  handle('stocktakes.start', async (tx, { includesHeld, ...scope }) => {
    if (await stocktakesOf(tx).where('s.status', 'in', ['counting', 'applying']).executeTakeFirst())
      throw conflict('STOCKTAKE_OPEN', 'A stocktake is open already. Apply or discard it first.');
    const row: StocktakeRow = {
      storeId: tx.store.id,
      id: newId(),
      ...scope,
      includesHeld: flag(includesHeld),
      status: 'counting',
      createdAt: tx.now,
    };
    await insertRows(tx.db, 'stocktakes', [row]);
    tx.announce('stocktake');
    return present(row);
  }),

  handle('stocktakes.count', async (tx, { id, variantId, units, add }) => {
    const stocktake = await loadInState(tx, id, 'counting');
    const variant = (await findVariants(tx, 'id', [variantId])).get(variantId);
    if (!variant) throw notFound('product');
    if (!variant.tracked) throw conflict('NOT_TRACKED', `Stock is not tracked for ${nameOf(variant)}.`);
    const earlier = add ? await countsOf(tx, id).where('variantId', '=', variantId).executeTakeFirst() : undefined;
    const count: CountRow = earlier
      ? { ...earlier, counted: earlier.counted + units }
      : {
          storeId: tx.store.id,
          stocktakeId: id,
          variantId,
          counted: units,
          expected: onShelf(stocktake, variant),
          lastMovement: variant.movementCount,
          countedAt: tx.now,
          applied: 0,
        };
    if (count.counted > LIMITS.stockUnits)
      throw invalid(`The count can be at most ${formatCount(LIMITS.stockUnits)}.`, 'units');
    await upsertRows(tx.db, 'stocktakeCounts', [count], {
      key: ['storeId', 'stocktakeId', 'variantId'],
      replace: ['counted', 'expected', 'lastMovement', 'countedAt'],
    });
    tx.announce('stocktake');
    return presentLine(stocktake, variant, count);
  }),

  handle('stocktakes.apply', async (tx, { id }) => {
    const stocktake = await loadInState(tx, id, 'counting', 'applying');
    const counts = await countsOf(tx, id).where('applied', '=', 0).limit(COUNTS_PER_CALL).execute();
    await applyCounts(tx, id, counts);
    if (counts.length === COUNTS_PER_CALL) return moveTo(tx, stocktake, 'applying');
    const differing = countsOf(tx, id).clearSelect().whereRef('counted', '!=', 'expected');
    const { items } = await differing.select(({ fn }) => fn.countAll<number>().as('items')).executeTakeFirstOrThrow();
    await logActivity(tx, {
      kind: 'stock',
      subject: 'Stocktake',
      change: `Applied, with ${countOf(items, 'difference')}`,
    });
    return moveTo(tx, stocktake, 'applied');
  }),

  handle('stocktakes.discard', async (tx, { id }) => moveTo(tx, await loadInState(tx, id, 'counting'), 'discarded')),
];
