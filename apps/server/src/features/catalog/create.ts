import type { ProductDraft } from '@retail-merchant/core/catalog';
import { handle, insertRows, newId, type StoreWriting } from '../../platform/index';
import { StockLedger, type Level } from '../stock/index';
import { loadProduct, recallProduct } from './queries';
import { productColumns, variantRow } from './rows';
import { checkAgainstStore } from './rules';
import type { CatalogVariantRow, ProductRow } from './tables';

/** Puts a variant on sale. Its opening stock is a `received` movement. */
export function openStock(ledger: StockLedger, level: Level, draft: ProductDraft['variants'][number]) {
  ledger.configure(level, { ...draft, onSale: true });
  if (draft.tracked && draft.stock)
    ledger.move(level, { delta: draft.stock, reason: 'received', note: 'Opening stock' });
}

/** Adds drafts that have been checked, in a few statements however many there are. Gives their ids. */
export async function insertProducts(tx: StoreWriting, drafts: readonly ProductDraft[]): Promise<string[]> {
  const storeId = tx.store.id;
  const ledger = new StockLedger(tx);
  const products: ProductRow[] = [];
  const variants: CatalogVariantRow[] = [];
  for (const draft of drafts) {
    const productId = newId();
    products.push({ storeId, id: productId, ...productColumns(draft), archived: 0, revision: 1, createdAt: tx.now });
    for (const [position, variant] of draft.variants.entries()) {
      const id = newId();
      variants.push(variantRow({ storeId, id, productId, position }, variant));
      openStock(ledger, ledger.open(id), variant);
    }
  }
  await insertRows(tx.db, 'products', products);
  await insertRows(tx.db, 'variants', variants);
  await ledger.save();
  tx.announce('catalog');
  return products.map(({ id }) => id);
}

export const createProduct = handle('products.create', {
  recall: recallProduct,
  async run(tx, draft) {
    await checkAgainstStore(tx, draft);
    const [id = ''] = await insertProducts(tx, [draft]);
    return loadProduct(tx, id);
  },
});
