import { invalid } from '@retail-merchant/core';
import { repeatedPositions } from '@retail-merchant/core/collections';
import { CUSTOM_PRODUCT_ID, CUSTOM_VARIANT_IDS, isCustom, type CustomItem } from '@retail-merchant/core/orders';
import { insertRows, type Flag, type StoreWriting } from '../../platform/index';
import { findVariants, loadVariants, StockLedger } from '../stock/index';
import { productRow, variantRow } from './rows';

/** Neither on sale nor deleted, so that both lists leave it out. */
const UNLISTED = 2 as Flag;

/** Made when a store first sells a custom item. The SKUs have a space, so no product's can be the same. */
async function provideCustomVariants(tx: StoreWriting) {
  if ((await findVariants(tx, 'id', CUSTOM_VARIANT_IDS.slice(0, 1))).size > 0) return;
  const storeId = tx.store.id;
  const product = { name: 'Custom item', description: '', photoIds: [], optionNames: [], variants: [] };
  await insertRows(tx.db, 'products', [{ ...productRow(tx, CUSTOM_PRODUCT_ID, product), archived: UNLISTED }]);
  const ledger = new StockLedger(tx);
  const variants = CUSTOM_VARIANT_IDS.map((id, position) => {
    ledger.configure(ledger.open(id), { tracked: false });
    const draft = { sku: `Custom ${position + 1}`, optionValues: [], priceCents: 0, tracked: false };
    return { ...variantRow({ storeId, id, productId: CUSTOM_PRODUCT_ID, position }, draft), retired: 1 as const };
  });
  await insertRows(tx.db, 'variants', variants);
  await ledger.save();
}

/** Gives each line its variant. A custom item's has the name, price and tax rate that were typed. */
export async function loadSaleLines(
  tx: StoreWriting,
  lines: readonly { variantId: string; qty: number; custom?: CustomItem | undefined }[],
) {
  if (!lines.some((line) => line.custom)) return loadVariants(tx, lines);
  if (repeatedPositions(lines.map((line) => line.variantId).filter(isCustom)).length > 0)
    throw invalid('Each custom item of a sale needs a variantId of its own.', 'lines');
  await provideCustomVariants(tx);
  return (await loadVariants(tx, lines)).map(({ variant, qty, custom }) => {
    if (!custom) return { variant, qty };
    const { name: productName, priceCents, taxRateId = null } = custom;
    return { variant: { ...variant, productName, priceCents, taxRateId, onSale: 1 as const }, qty };
  });
}
