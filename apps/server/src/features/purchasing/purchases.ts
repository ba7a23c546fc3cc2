import { conflict, EVERY_ROW, invalid, LIMITS } from '@retail-merchant/core';
import { groupBy, indexBy, repeatedPositions, sumOf } from '@retail-merchant/core/collections';
import { stillToCome, type PurchaseOrder, type PurchaseStatus } from '@retail-merchant/core/purchasing';
import { formatCount } from '@retail-merchant/core/text';
import {
  handle,
  insertRows,
  newId,
  upsertRows,
  wholeList,
  type Feature,
  type StoreWriting,
} from '../../platform/index';
import { loadVariants, nameOf, StockLedger } from '../stock/index';
import { logActivity } from '../stores/index';
import { loadPurchase, purchasesOf, recallPurchase } from './purchase-records';
import { linesToCome, suggestionsOf } from './suggestions';
import { buyFrom, loadSupplier } from './suppliers';
import type { PurchaseRow } from './tables';

type Lines = readonly { variantId: string; qty: number }[];

const STATE_IN_WORDS: Record<PurchaseStatus, string> = {
  draft: 'has not been ordered yet',
  ordered: 'has been ordered already',
  received: 'has been received in full',
  closed: 'is closed',
};

async function loadInState(tx: StoreWriting, id: string, ...allowed: PurchaseStatus[]) {
  const purchase = await loadPurchase(tx, id);
  if (allowed.includes(purchase.status)) return purchase;
  throw conflict('PURCHASE_STEP', `Purchase order ${purchase.number} ${STATE_IN_WORDS[purchase.status]}.`);
}

async function update(tx: StoreWriting, id: string, changes: Partial<PurchaseRow>) {
  await tx.db
    .updateTable('purchaseOrders')
    .set(changes)
    .where('storeId', '=', tx.store.id)
    .where('id', '=', id)
    .execute();
  tx.announce('purchasing');
}

async function loadDistinct(tx: StoreWriting, lines: Lines) {
  const loaded = await loadVariants(tx, lines);
  const twice = loaded[repeatedPositions(lines.map((line) => line.variantId))[0] ?? -1];
  if (twice) throw invalid(`${nameOf(twice.variant)} is listed twice.`, 'lines');
  return loaded;
}

async function newDraft({ db, store, now }: StoreWriting) {
  const numbers = db.selectFrom('purchaseOrders').select('number').where('storeId', '=', store.id);
  const last = await numbers.orderBy('number', 'desc').limit(1).executeTakeFirst();
  const [id, number] = [newId(), (last?.number ?? 0) + 1];
  const empty = { supplierId: null, status: 'draft', units: 0, receivedUnits: 0, orderedAt: null } as const;
  await insertRows(db, 'purchaseOrders', [{ storeId: store.id, id, number, createdAt: now, ...empty }]);
  return id;
}

async function fillDraft(tx: StoreWriting, purchaseId: string, supplierId: string | null, lines: Lines) {
  const { db, store } = tx;
  await db.deleteFrom('purchaseLines').where('storeId', '=', store.id).where('purchaseId', '=', purchaseId).execute();
  const rows = lines.map(({ variantId, qty }, position) => ({
    storeId: store.id,
    purchaseId,
    variantId,
    position,
    qty,
    receivedQty: 0,
  }));
  await insertRows(db, 'purchaseLines', rows);
  await update(tx, purchaseId, { supplierId, units: sumOf(lines, (line) => line.qty) });
}

async function receive(tx: StoreWriting, purchase: PurchaseOrder, arrived: Lines) {
  const ordered = indexBy(purchase.lines, (line) => line.variantId);
  const ledger = new StockLedger(tx);
  const rows = (await loadDistinct(tx, arrived)).map(({ variant, variantId, qty }) => {
    const line = ordered.get(variantId);
    if (!line) throw invalid(`${nameOf(variant)} is not on this order.`, 'lines');
    if (qty > stillToCome(line))
      throw conflict(
        'OVER_RECEIVED',
        `Only ${stillToCome(line)} of ${line.name} are still to come. Add any extra with Stock adjust.`,
      );
    if (variant.stock + qty > LIMITS.stockUnits)
      throw invalid(`Stock can be at most ${formatCount(LIMITS.stockUnits)}.`, 'lines');
    if (variant.tracked)
      ledger.move(variant, { delta: qty, reason: 'received', note: `Purchase order ${purchase.number}` });
    return { storeId: tx.store.id, purchaseId: purchase.id, variantId, position: 0, qty: line.qty, receivedQty: qty };
  });
  await ledger.save();
  await upsertRows(tx.db, 'purchaseLines', rows, { key: ['storeId', 'purchaseId', 'variantId'], add: ['receivedQty'] });
  const units = sumOf(arrived, (line) => line.qty);
  const receivedUnits = purchase.receivedUnits + units;
  await update(tx, purchase.id, { receivedUnits, status: receivedUnits === purchase.units ? 'received' : 'ordered' });
  await logActivity(tx, {
    kind: 'stock',
    subject: `Purchase order ${purchase.number}`,
    change: `Received ${formatCount(units)} of ${formatCount(purchase.units)}`,
  });
}

/** A command that changes one order, and answers with it. */
function changing<Input>(change: (tx: StoreWriting, input: Input) => Promise<string>) {
  return {
    recall: recallPurchase,
    run: async (tx: StoreWriting, input: Input) => loadPurchase(tx, await change(tx, input)),
  };
}

export const purchaseCommands: Feature = [
  handle('purchases.draft', {
    prepare: async (context) => (await suggestionsOf(context, 'reorder', EVERY_ROW)).items,
    async run(tx, _, suggestions) {
      const coming = await linesToCome(
        tx,
        suggestions.map(({ variantId }) => variantId),
        ['draft', 'ordered'],
      );
      const lines = suggestions
        .map(({ variantId, supplierId, reorderQty }) => {
          const lacking = (reorderQty ?? 0) - sumOf(coming.get(variantId) ?? [], stillToCome);
          return { variantId, supplierId, qty: Math.min(lacking, LIMITS.unitsPerLine) };
        })
        .filter(({ qty }) => qty > 0)
        .slice(0, LIMITS.orderLines);
      const ids: string[] = [];
      for (const [supplierId, own] of groupBy(lines, (line) => line.supplierId)) {
        const id = await newDraft(tx);
        await fillDraft(tx, id, supplierId, own);
        ids.push(id);
      }
      return wholeList(await purchasesOf(tx).where('o.id', 'in', ids).orderBy('o.number').execute());
    },
  }),

  handle(
    'purchases.save',
    changing(async (tx, { id, supplierId, lines }) => {
      if (supplierId) await loadSupplier(tx, supplierId);
      await loadDistinct(tx, lines);
      const draftId = id ? (await loadInState(tx, id, 'draft')).id : await newDraft(tx);
      await fillDraft(tx, draftId, supplierId, lines);
      return draftId;
    }),
  ),

  handle(
    'purchases.place',
    changing(async (tx, { id }) => {
      const { supplierId, lines } = await loadInState(tx, id, 'draft');
      if (supplierId)
        await buyFrom(
          tx,
          supplierId,
          lines.map((line) => line.variantId),
        );
      await update(tx, id, { status: 'ordered', orderedAt: tx.now });
      return id;
    }),
  ),

  handle(
    'purchases.receive',
    changing(async (tx, { id, lines }) => {
      await receive(tx, await loadInState(tx, id, 'ordered'), lines);
      return id;
    }),
  ),

  handle(
    'purchases.close',
    changing(async (tx, { id }) => {
      await loadInState(tx, id, 'draft', 'ordered');
      await update(tx, id, { status: 'closed' });
      return id;
    }),
  ),
];
