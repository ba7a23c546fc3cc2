import type { ParsedInput } from '@retail-merchant/core';
import { indexBy } from '@retail-merchant/core/collections';
import { basketLinesOf, paidTowards, pointsThatFit, priceBasket } from '@retail-merchant/core/orders';
import { covers } from '@retail-merchant/core/promotions';
import type { TaxSettings } from '@retail-merchant/core/stores';
import {
  fromJson,
  handle,
  insertRows,
  requireAccess,
  toJson,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import { loadPromotion } from '../promotions/index';
import { loadVariants, requireStock, StockLedger } from '../stock/index';
import { requirePending } from './lifecycle';
import { lineRowsOf, oneLinePerVariant, requireOnSale, totalsOf } from './lines';
import { settlePoints } from './points';
import { requireSaneTotal, type Wanted } from './price';
import { loadOrder, presentOrder, recallOrder, updateOrder } from './records';
import type { OrderRecord } from './tables';

/** The rates that the order was made with, and for added items any others that the store has now. */
function taxOf({ store }: StoreReading, order: OrderRecord): TaxSettings {
  const own = fromJson(order.taxes).map(({ rateId: id, name, percent }) => ({ id, name, percent }));
  const rates = own.length > 0 ? [...indexBy([...store.tax.rates, ...own], (rate) => rate.id).values()] : [];
  return { pricesIncludeTax: order.pricesIncludeTax === 1, rates };
}

/** What was ordered keeps its price, and the order its discount. Added items are at today's prices. */
async function reprice(context: StoreReading, order: OrderRecord, wanted: Wanted[], deliveryFeeCents: number) {
  const promotion = order.promotionId ? await loadPromotion(context, order.promotionId) : null;
  const ordered = indexBy(order.lines, (line) => line.variantId);
  const lines = basketLinesOf(wanted).map((line) => {
    const kept = ordered.get(line.variant.id);
    if (!kept) return { ...line, promoted: !!promotion && covers(promotion, line) };
    return { ...line, unitPriceCents: kept.unitPriceCents, taxRateId: kept.taxRateId, promoted: kept.promoted === 1 };
  });

  let terms = order.discountTerms && fromJson(order.discountTerms);
  let { pointsSpent } = order;
  if (terms && pointsSpent > 0) {
    const pointValueCents = terms.value / pointsSpent;
    pointsSpent = Math.min(pointsSpent, pointsThatFit(lines, pointValueCents));
    terms = { ...terms, value: pointsSpent * pointValueCents };
  }

  const tax = taxOf(context, order);
  const discount = terms && { ...terms, covers: (line: { promoted: boolean }) => !promotion || line.promoted };
  const priced = priceBasket({ lines, tax, discount, deliveryFeeCents });
  requireSaneTotal(priced.subtotalCents + deliveryFeeCents);
  const rows = lineRowsOf(order, priced.lines, tax).map((row) => {
    const { name, sku, category, unitCostCents, tracked } = ordered.get(row.variantId) ?? row;
    return { ...row, name, sku, category, unitCostCents, tracked };
  });
  return { rows, changes: { ...totalsOf(priced), pointsSpent, discountTerms: terms && toJson(terms) } };
}

/** Takes the units that were added, and puts back those that were taken out. */
async function followWithStock(tx: StoreWriting, before: OrderRecord, after: OrderRecord) {
  const added = new Map<string, number>();
  for (const [{ lines }, sign] of [
    [before, -1],
    [after, 1],
  ] as const) {
    for (const { variantId, qty } of lines.filter((line) => line.tracked))
      added.set(variantId, (added.get(variantId) ?? 0) + sign * qty);
  }
  const changed = [...added].flatMap(([variantId, qty]) => (qty === 0 ? [] : { variantId, qty }));
  const moves = await loadVariants(tx, changed);
  // A line that took stock goes on taking it, even if its variant is no longer tracked.
  requireStock(moves.map(({ variant, qty }) => ({ variant: { ...variant, tracked: 1 }, qty })));
  const ledger = new StockLedger(tx);
  for (const { variant, qty } of moves) {
    ledger.move(variant, { delta: -qty, reason: qty > 0 ? 'sale' : 'cancel', orderId: after.id, note: 'Order edited' });
    ledger.hold(variant, qty);
  }
  await ledger.save();
}

async function planEdit(context: StoreReading, { id, lines, deliveryFeeCents }: ParsedInput<'orders.previewEdit'>) {
  const before = await loadOrder(context, id);
  requirePending(before);
  const wanted = oneLinePerVariant(await loadVariants(context, lines));
  const ordered = indexBy(before.lines, (line) => line.variantId);
  requireOnSale(wanted.filter(({ variant, qty }) => qty > (ordered.get(variant.id)?.qty ?? 0)));
  const { rows, changes } = await reprice(context, before, wanted, deliveryFeeCents ?? before.deliveryFeeCents);
  return { before, rows, changes, refundCents: Math.max(0, paidTowards(before) - changes.totalCents) };
}

export const previewEdit = handle('orders.previewEdit', async (context, edit) => {
  const { changes, refundCents } = await planEdit(context, edit);
  return { totalCents: changes.totalCents, refundCents };
});

export const editOrder = handle('orders.edit', {
  recall: recallOrder,
  awaitsJobs: true,
  async run(tx, { note, ...edit }) {
    const { before, rows, changes, refundCents } = await planEdit(tx, edit);
    if (refundCents > 0) requireAccess(tx.member, 'refunds');
    const updated = await updateOrder(tx, before, {
      ...changes,
      overpaidCents: before.overpaidCents + refundCents,
      note: note === undefined ? before.note : note || null,
    });
    await tx.db.deleteFrom('orderLines').where('storeId', '=', tx.store.id).where('orderId', '=', edit.id).execute();
    await insertRows(tx.db, 'orderLines', rows);

    const after = { ...updated, lines: rows };
    await followWithStock(tx, before, after);
    await settlePoints(tx, before, after);
    await tx.emit('order.edited', { before, after });
    return presentOrder(after);
  },
});
