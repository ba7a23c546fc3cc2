import type { Feature } from '../../platform/index';
import { archiveProducts, restoreProducts } from './archive';
import { changeProducts } from './bulk';
import { listChanges } from './changes';
import { createProduct } from './create';
import { getProduct, listCategories, listProductIds, listProducts, lookUpVariants } from './queries';
import { updateProduct } from './update';

export { loadSaleLines } from './custom-items';
export { insertProducts } from './create';
export { applyEdits, editOf, type ProductEdit } from './edits';
export { findProducts, loadProduct, loadProducts, productIdsNamed } from './queries';
export type { NewProduct, NewVariant } from './rows';
export { describeTakenSku } from './rules';

export const catalog: Feature = [
  createProduct,
  updateProduct,
  archiveProducts,
  restoreProducts,
  changeProducts,
  getProduct,
  listProductIds,
  listProducts,
  listCategories,
  lookUpVariants,
  listChanges,
];
