import { conflict, invalid, notFound, type ParsedInput } from '@retail-merchant/core';
import { skuKey } from '@retail-merchant/core/catalog';
import { indexBy, repeatedPositions } from '@retail-merchant/core/collections';
import { formatMoney } from '@retail-merchant/core/money';
import { handle, newId, requireAccess, upsertRows, type StoreWriting } from '../../platform/index';
import { listedVariants, logStockChange, nameOf, StockLedger, type ListedVariantRow } from '../stock/index';
import { logActivity } from '../stores/index';
import { openStock } from './create';
import { loadProduct, recallProduct } from './queries';
import { productColumns, variantRow } from './rows';
import { checkAgainstStore, refuseTakenSkus } from './rules';

type Edit = ParsedInput<'products.update'>;

/** A variant of the edit, with the saved one that it stands for. */
interface Match {
  id: string;
  draft: Edit['variants'][number];
  saved: ListedVariantRow | undefined;
}

export const updateProduct = handle('products.update', {
  recall: recallProduct,
  async run(tx, edit) {
    const current = await loadProduct(tx, edit.id);
    if (current.archived) throw conflict('ARCHIVED', 'This product is deleted. Restore it to edit it.');
    if (edit.revision !== undefined && edit.revision !== current.revision) {
      throw conflict('PRODUCT_CHANGED', 'Someone else has changed this product since you opened it.');
    }
    await checkAgainstStore(tx, edit, edit.id);

    const saved = await listedVariants(tx.db, tx.store.id).where('v.productId', '=', edit.id).execute();
    const matches = matchVariants(edit, saved);
    const leftOut = saved.filter((variant) => !matches.some((match) => match.saved === variant));
    refuseTakenSkus(matches.map(({ draft }) => leftOut.find((variant) => variant.skuKey === skuKey(draft.sku))));
    refuseMovedStock(matches);

    await tx.db
      .updateTable('products')
      .set({ ...productColumns(edit), revision: current.revision + 1 })
      .where('storeId', '=', tx.store.id)
      .where('id', '=', edit.id)
      .execute();
    await saveVariants(tx, edit.id, matches, leftOut);
    await saveStock(tx, matches, leftOut);
    await logPriceChanges(tx, matches);
    tx.announce('catalog');
    return loadProduct(tx, edit.id);
  },
});

/** By id, or else by SKU, which brings back a variant that an earlier edit took out. */
function matchVariants(edit: Edit, saved: ListedVariantRow[]): Match[] {
  const namedIds = edit.variants.flatMap(({ id }) => id ?? []);
  if (repeatedPositions(namedIds).length > 0) throw invalid('A variant is listed twice.', 'variants');
  const byId = indexBy(saved, ({ id }) => id);
  const unnamedBySku = indexBy(
    saved.filter(({ id }) => !namedIds.includes(id)),
    (variant) => variant.skuKey,
  );
  return edit.variants.map((draft) => {
    const match = draft.id ? byId.get(draft.id) : unnamedBySku.get(skuKey(draft.sku));
    if (draft.id && !match) throw notFound('variant');
    return { id: match?.id ?? newId(), draft, saved: match };
  });
}

/** Saving a form must never undo a sale that was made while it was open. */
function refuseMovedStock(matches: Match[]) {
  const moved = matches.flatMap(({ draft, saved }) =>
    saved && draft.stock !== undefined && draft.seenStock !== undefined && draft.seenStock !== saved.stock
      ? [{ variantId: saved.id, sku: saved.sku, stock: saved.stock }]
      : [],
  );
  if (moved.length === 0) return;
  const now = moved.map(({ sku, stock }) => `${sku} is now at ${stock}`).join(', ');
  throw conflict('STOCK_MOVED', `Stock has moved since you opened this product: ${now}.`, { moved });
}

async function saveVariants(
  { db, store }: StoreWriting,
  productId: string,
  matches: Match[],
  leftOut: ListedVariantRow[],
) {
  const update = db.updateTable('variants').where('storeId', '=', store.id);
  const idsOf = (variants: { id: string }[]) => variants.map(({ id }) => id);
  await update.set({ retired: 1 }).where('id', 'in', idsOf(leftOut)).execute();
  // Frees the SKUs first, so that two variants can swap theirs. No real SKU has a space.
  await update
    .set((row) => ({ skuKey: row(row.val(' '), '||', row.ref('id')) }))
    .where('id', 'in', idsOf(matches))
    .execute();
  const rows = matches.map(({ id, draft }, position) =>
    variantRow({ storeId: store.id, id, productId, position }, draft),
  );
  await upsertRows(db, 'variants', rows, {
    key: ['storeId', 'id'],
    replace: [
      'position',
      'sku',
      'skuKey',
      'barcode',
      'barcodeKey',
      'optionValues',
      'priceCents',
      'costCents',
      'retired',
    ],
  });
}

async function saveStock(tx: StoreWriting, matches: Match[], leftOut: ListedVariantRow[]) {
  const ledger = new StockLedger(tx);
  for (const variant of leftOut) ledger.configure(variant, { onSale: false });
  for (const { id, draft, saved } of matches) {
    // A variant that is brought back keeps what it had, and a figure typed for it comes on top.
    if (!saved?.onSale) {
      openStock(ledger, saved ?? ledger.open(id), draft);
      continue;
    }
    ledger.configure(saved, draft);
    if (!draft.tracked || draft.stock === undefined || draft.stock === saved.stock) continue;
    requireAccess(tx.member, 'stock');
    const delta = draft.stock - saved.stock;
    ledger.move(saved, { delta, reason: 'count' });
    await logStockChange(tx, saved, 'count', delta);
  }
  await ledger.save();
}

function logPriceChanges(tx: StoreWriting, matches: Match[]) {
  const money = (cents: number) => formatMoney(cents, tx.store.currency, 'en');
  const entries = matches.flatMap(({ saved, draft }) =>
    saved && saved.priceCents !== draft.priceCents
      ? {
          kind: 'price' as const,
          subject: nameOf(saved),
          change: `From ${money(saved.priceCents)} to ${money(draft.priceCents)}`,
        }
      : [],
  );
  return logActivity(tx, ...entries);
}
