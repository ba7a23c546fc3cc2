import { handle, insertRows, newId, type StoreWriting } from '../../platform/index';
import { StockLedger, type Level } from '../stock/index';
import { loadProduct, recallProduct } from './queries';
import { productRow, variantRow, type NewProduct, type NewVariant } from './rows';
import { checkAgainstStore } from './rules';
import type { CatalogVariantRow, ProductRow } from './tables';

/** Puts a variant on sale, unless its product is archived. Its opening stock is a `received` movement. */
export function openStock(ledger: StockLedger, level: Level, draft: NewVariant, { archived }: NewProduct) {
  ledger.configure(level, { lowStockThreshold: draft.lowStockThreshold, tracked: draft.tracked, onSale: !archived });
  if (draft.needsRecount) ledger.askForRecount(level);
  if (draft.tracked && draft.stock)
    ledger.move(level, { delta: draft.stock, reason: 'received', note: 'Opening stock' });
}

/** Adds drafts that have been checked, in a few statements however many there are. Gives their ids. */
export async function insertProducts(tx: StoreWriting, drafts: readonly NewProduct[]): Promise<string[]> {
  const storeId = tx.store.id;
  const ledger = new StockLedger(tx);
  const products: ProductRow[] = [];
  const variants: CatalogVariantRow[] = [];
  for (const draft of drafts) {
    const productId = newId();
    products.push(productRow(tx, productId, draft));
    for (const [position, variant] of draft.variants.entries()) {
      const id = newId();
      variants.push(variantRow({ storeId, id, productId, position }, variant));
      openStock(ledger, ledger.open(id), variant, draft);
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
