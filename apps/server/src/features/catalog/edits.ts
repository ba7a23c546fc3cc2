import { conflict, invalid, notFound } from '@retail-merchant/core';
import { skuKey, type Product } from '@retail-merchant/core/catalog';
import { groupBy, indexBy, repeatedPositions } from '@retail-merchant/core/collections';
import { formatMoney } from '@retail-merchant/core/money';
import { newId, requireAccess, upsertRows, type StoreWriting } from '../../platform/index';
import { listedVariants, nameOf, stockChangeEntry, StockLedger, type ListedVariantRow } from '../stock/index';
import { logActivity } from '../stores/index';
import { openStock } from './create';
import { productRow, variantRow, type NewProduct, type NewVariant } from './rows';
import { refuseTakenSkus } from './rules';

/** Raising a whole catalog's low-stock level must not send a push for every product. */
const MOST_ALERTS = 20;

type EditedVariant = NewVariant & { id?: string | undefined; seenStock?: number | undefined };
type SavedVariant = ListedVariantRow & { retired: number };

/** A product as it is to be. Variants that it leaves out are retired, and stock that it does not give is left alone. */
export type ProductEdit = Omit<NewProduct, 'variants'> & { id: string; variants: EditedVariant[] };

/** A variant of an edit, with the saved one that it stands for. */
interface Match {
  id: string;
  edit: ProductEdit;
  position: number;
  draft: EditedVariant;
  saved: SavedVariant | undefined;
}

/** The edit that changes nothing. */
export const editOf = (product: Product): ProductEdit => ({
  ...product,
  variants: product.variants.map((variant) => ({ ...variant, stock: undefined })),
});

/** Saves checked edits, in a few statements however many there are. */
export async function applyEdits(tx: StoreWriting, edits: readonly ProductEdit[]) {
  if (edits.length === 0) return;
  const ids = edits.map(({ id }) => id);
  const saved = await listedVariants(tx.db, tx.store.id).select('v.retired').where('v.productId', 'in', ids).execute();
  const byProduct = groupBy(saved, ({ productId }) => productId);
  const matchesByEdit = edits.map((edit) => matchVariants(edit, byProduct.get(edit.id) ?? []));
  const matches = matchesByEdit.flat();
  const kept = new Set(matches.map((match) => match.saved));
  const leftOut = saved.filter((variant) => !kept.has(variant));
  const leftOutBySku = indexBy(leftOut, (variant) => variant.skuKey);
  refuseTakenSkus(matches.map(({ draft }) => leftOutBySku.get(skuKey(draft.sku))));
  refuseMovedStock(matches);

  const products = edits.map((edit, at) =>
    productRow(tx, edit.id, { ...edit, variants: matchesByEdit[at]?.map(({ draft }) => draft) ?? [] }),
  );
  await upsertRows(tx.db, 'products', products, {
    key: ['storeId', 'id'],
    replace: [
      'name',
      'description',
      'category',
      'taxRateId',
      'photoIds',
      'optionNames',
      'archived',
      'sortName',
      'searchText',
    ],
    add: ['revision'],
  });
  await saveVariants(tx, matches, leftOut);
  await saveStock(tx, matches, leftOut);
  await logPriceChanges(tx, matches);
  tx.announce('catalog');
}

/** By id, or else by SKU, which brings back a variant that an earlier edit took out. */
function matchVariants(edit: ProductEdit, saved: SavedVariant[]): Match[] {
  const namedIds = edit.variants.flatMap(({ id }) => id ?? []);
  if (repeatedPositions(namedIds).length > 0) throw invalid('A variant is listed twice.', 'variants');
  const byId = indexBy(saved, ({ id }) => id);
  const unnamedBySku = indexBy(
    saved.filter(({ id }) => !namedIds.includes(id)),
    (variant) => variant.skuKey,
  );
  return edit.variants.map((draft, position) => {
    const match = draft.id ? byId.get(draft.id) : unnamedBySku.get(skuKey(draft.sku));
    if (draft.id && !match) throw notFound('variant');
    const originalSku = match?.originalSku ?? draft.originalSku ?? null;
    return { id: match?.id ?? newId(), edit, position, draft: { ...draft, originalSku }, saved: match };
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

async function saveVariants({ db, store }: StoreWriting, matches: Match[], leftOut: SavedVariant[]) {
  const update = db.updateTable('variants').where('storeId', '=', store.id);
  const idsOf = (variants: { id: string }[]) => variants.map(({ id }) => id);
  await update.set({ retired: 1 }).where('id', 'in', idsOf(leftOut)).execute();
  // Frees the SKUs first, so that two variants can swap theirs. No real SKU has a space.
  await update
    .set((row) => ({ skuKey: row(row.val(' '), '||', row.ref('id')) }))
    .where('id', 'in', idsOf(matches.filter(({ draft, saved }) => draft.sku !== saved?.sku)))
    .execute();
  const rows = matches.map(({ id, edit, position, draft }) =>
    variantRow({ storeId: store.id, id, productId: edit.id, position }, draft),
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

async function saveStock(tx: StoreWriting, matches: Match[], leftOut: SavedVariant[]) {
  const ledger = new StockLedger(tx);
  const counts = [];
  for (const variant of leftOut) ledger.configure(variant, { onSale: false });
  for (const { id, edit, draft, saved } of matches) {
    // A variant that is brought back keeps what it had, and a figure typed for it comes on top.
    if (!saved || saved.retired) {
      openStock(ledger, saved ?? ledger.open(id), draft, edit);
      continue;
    }
    ledger.configure(saved, { ...draft, onSale: !edit.archived });
    if (!draft.tracked || draft.stock === undefined || draft.stock === saved.stock) continue;
    requireAccess(tx.member, 'stock');
    const delta = draft.stock - saved.stock;
    ledger.move(saved, { delta, reason: 'count' });
    if (draft.needsRecount) ledger.askForRecount(saved);
    counts.push(stockChangeEntry(saved, 'count', delta));
  }
  await ledger.save({ mostAlerts: MOST_ALERTS });
  await logActivity(tx, ...counts);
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
