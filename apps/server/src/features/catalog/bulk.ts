import { notFound } from '@retail-merchant/core';
import { changedPrice, productFields, type BulkChange } from '@retail-merchant/core/catalog';
import { CUSTOM_PRODUCT_ID } from '@retail-merchant/core/orders';
import { handle } from '../../platform/index';
import { applyEdits, editOf, type ProductEdit } from './edits';
import { loadProducts } from './queries';
import { requireTaxRate } from './rules';

function withChange(edit: ProductEdit, change: BulkChange): ProductEdit {
  if (change.kind === 'category') return { ...edit, category: change.category };
  if (change.kind === 'taxRate') return { ...edit, taxRateId: change.taxRateId };
  const variants = edit.variants.map((variant) =>
    change.kind === 'threshold'
      ? { ...variant, lowStockThreshold: change.lowStockThreshold }
      : { ...variant, priceCents: changedPrice(variant.priceCents, change) },
  );
  return { ...edit, variants };
}

const hasFitPrices = ({ variants }: ProductEdit) =>
  variants.every(({ priceCents }) => productFields.priceCents.safeParse(priceCents).success);

export const changeProducts = handle('products.change', async (tx, { ids, change }) => {
  if (change.kind === 'taxRate') requireTaxRate(tx, change.taxRateId);
  const products = await loadProducts(tx, ids);
  if (products.length !== new Set(ids).size || ids.includes(CUSTOM_PRODUCT_ID)) throw notFound('product');
  const edits = products.map((product) => withChange(editOf(product), change));
  const fit = edits.filter(hasFitPrices);
  await applyEdits(tx, fit);
  return {
    changed: fit.length,
    skipped: edits.filter((edit) => !hasFitPrices(edit)).map(({ id, name }) => ({ id, name })),
  };
});
