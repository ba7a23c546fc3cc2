import type { Feature } from '../../platform/index';
import { archiveProducts, restoreProducts } from './archive';
import { listChanges } from './changes';
import { createProduct } from './create';
import { getProduct, listCategories, listProducts, lookUpVariants } from './queries';
import { updateProduct } from './update';

export { loadSaleLines } from './custom-items';
export { insertProducts } from './create';
export { findProducts, loadProduct } from './queries';
export { describeTakenSku } from './rules';

export const catalog: Feature = [
  createProduct,
  updateProduct,
  archiveProducts,
  restoreProducts,
  getProduct,
  listProducts,
  listCategories,
  lookUpVariants,
  listChanges,
];
