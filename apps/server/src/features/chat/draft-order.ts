import { invalid, LIMITS } from '@retail-merchant/core';
import { readWishes, termOf, wordsIn, type DraftLine, type Wish } from '@retail-merchant/core/chat';
import { memoize } from '@retail-merchant/core/collections';
import MiniSearch from 'minisearch';
import { setImmediate } from 'node:timers/promises';
import { containsText, fromJson, handle, wholeList, type StoreReading } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { findVariants, listedVariants, presentListedVariant, type ListedVariantRow } from '../stock/index';

const PRODUCTS_PER_SEARCH = 40;
const RECENT_ORDERS = 30;
const CANDIDATES_SHOWN = 5;

async function pastPurchases(context: StoreReading, customerId: string | null | undefined) {
  if (!customerId) return [];
  const { db, store } = context;
  const { id } = await loadCustomer(context, customerId);
  const recent = db
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', store.id)
    .where('customerId', '=', id)
    .orderBy('number', 'desc')
    .limit(RECENT_ORDERS);
  const lines = await db
    .selectFrom('orderLines')
    .select('variantId')
    .where('storeId', '=', store.id)
    .where('orderId', 'in', recent)
    .execute();
  return [
    ...(
      await findVariants(
        context,
        'id',
        lines.map((line) => line.variantId),
      )
    ).values(),
  ];
}

/** Narrows a catalog of any size to what is worth ranking: products with every word, or else with the start of one. */
async function shortlist({ db, store }: StoreReading, { terms }: Wish) {
  const telling = terms
    .filter((term) => term.length > 2)
    .sort((a, b) => b.length - a.length)
    .slice(0, 4);
  const productsWith = (parts: string[]) => {
    let products = db.selectFrom('products').select('id').where('storeId', '=', store.id).where('archived', '=', 0);
    for (const part of parts) products = products.where(containsText('searchText', part));
    return products.orderBy('sortName').limit(PRODUCTS_PER_SEARCH).execute();
  };
  const found = await productsWith(telling.length > 0 ? telling : terms);
  if (found.length === 0) for (const term of telling) found.push(...(await productsWith([term.slice(0, 3)])));
  const variants = await listedVariants(db, store.id)
    .where(
      'v.productId',
      'in',
      found.map(({ id }) => id),
    )
    .execute();
  return { variants, isCutShort: found.length >= PRODUCTS_PER_SEARCH };
}

type Index = MiniSearch<ReturnType<typeof entriesOf>[number]>;

const entriesOf = (variants: ListedVariantRow[]) =>
  variants
    .filter((row) => row.onSale)
    .map((row) => ({
      id: row.id,
      sku: row.sku,
      name: [row.productName, ...fromJson(row.optionValues)].join(' '),
      row,
    }));

function match(
  context: StoreReading,
  wish: Wish,
  index: Index,
  boughtBefore: Set<string>,
  isCutShort: boolean,
): DraftLine {
  const isLong = (term: string) => term.length > 3;
  const results = index.search(wish.terms.join(' '), {
    processTerm: (term) => term,
    prefix: isLong,
    fuzzy: (term) => isLong(term) && 0.25,
    boost: { name: 2 },
    boostDocument: (id: string) => (boughtBefore.has(id) ? 1.5 : 1),
  });
  const exact = results.filter((result) => wish.terms.every((term) => result.terms.includes(term)));
  const candidates = (exact.length > 0 ? exact : results)
    .slice(0, CANDIDATES_SHOWN)
    .map(({ row }) => presentListedVariant(context, row as ListedVariantRow));

  function doubtOfItem() {
    if (!candidates[0]) return 'Nothing in the catalog is like this.';
    if (exact.length === 0) return 'Not every word matches.';
    if (exact.length > 1 || isCutShort)
      return boughtBefore.has(candidates[0].id) ? 'Several fit. This is the one they bought before.' : 'Several fit.';
    return null;
  }
  const doubts = [doubtOfItem(), !wish.qty && candidates.length > 0 && 'No quantity was given.'].filter(Boolean);
  return {
    said: wish.said,
    qty: Math.min(wish.qty || 1, LIMITS.unitsPerLine),
    candidates,
    doubt: doubts.join(' ') || null,
  };
}

export const draftOrder = handle('chat.draftOrder', async (context, { text, customerId }) => {
  const wishes = readWishes(text);
  if (wishes.length > LIMITS.draftLines) throw invalid(`A draft can have at most ${LIMITS.draftLines} lines.`, 'text');
  const bought = await pastPurchases(context, customerId);
  const boughtBefore = new Set(bought.map(({ id }) => id));
  // Past purchases stand beside every wish, so they are indexed once. A shortlist stays only for its own wish.
  const index: Index = new MiniSearch({
    fields: ['name', 'sku'],
    storeFields: ['row'],
    tokenize: wordsIn,
    processTerm: memoize(termOf),
  });
  index.addAll(entriesOf(bought));
  const lines: DraftLine[] = [];
  for (const wish of wishes) {
    const { variants, isCutShort } = await shortlist(context, wish);
    const others = entriesOf(variants.filter(({ id }) => !boughtBefore.has(id)));
    index.addAll(others);
    lines.push(match(context, wish, index, boughtBefore, isCutShort));
    index.removeAll(others);
    // A long list is many scans of the catalog, and sales go on between them.
    await setImmediate();
  }
  return wholeList(lines);
});
