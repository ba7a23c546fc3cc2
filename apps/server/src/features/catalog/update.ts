import { conflict, notFound } from '@retail-merchant/core';
import { CUSTOM_PRODUCT_ID } from '@retail-merchant/core/orders';
import { handle } from '../../platform/index';
import { applyEdits } from './edits';
import { loadProduct, recallProduct } from './queries';
import { checkAgainstStore } from './rules';

export const updateProduct = handle('products.update', {
  recall: recallProduct,
  async run(tx, edit) {
    if (edit.id === CUSTOM_PRODUCT_ID) throw notFound('product');
    const current = await loadProduct(tx, edit.id);
    if (current.archived) throw conflict('ARCHIVED', 'This product is deleted. Restore it to edit it.');
    if (edit.revision !== undefined && edit.revision !== current.revision) {
      throw conflict('PRODUCT_CHANGED', 'Someone else has changed this product since you opened it.');
    }
    await checkAgainstStore(tx, edit, edit.id);
    await applyEdits(tx, [edit]);
    return loadProduct(tx, edit.id);
  },
});
