import { notFound } from '@retail-merchant/core';
import { CUSTOM_PRODUCT_ID } from '@retail-merchant/core/orders';
import { flag, handle, type StoreWriting } from '../../platform/index';
import { stockedVariants, StockLedger } from '../stock/index';

async function setArchived(tx: StoreWriting, ids: string[], archived: boolean) {
  const { numUpdatedRows } = await tx.db
    .updateTable('products')
    .set({ archived: flag(archived) })
    .where('storeId', '=', tx.store.id)
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== new Set(ids).size || ids.includes(CUSTOM_PRODUCT_ID)) throw notFound('product');

  const ledger = new StockLedger(tx);
  const variants = stockedVariants(tx.db, tx.store.id).where('v.productId', 'in', ids).where('v.retired', '=', 0);
  for (const variant of await variants.execute()) ledger.configure(variant, { onSale: !archived });
  await ledger.save();
  tx.announce('catalog');
  return {};
}

export const archiveProducts = handle('products.archive', (tx, { ids }) => setArchived(tx, ids, true));
export const restoreProducts = handle('products.restore', (tx, { ids }) => setArchived(tx, ids, false));
