import type { Product } from '@retail-merchant/core/catalog';
import { isRefusal, useCommand } from '@/data';
import { confirm } from '@/ui';
import type { EditorDraft } from './values';

/** Resolves to the saved product, or to undefined where the person, once asked, chose not to save. */
export function useSaveProduct(opened: Product | undefined) {
  const [create, update] = [useCommand('products.create'), useCommand('products.update')];

  async function replace(
    product: Product,
    draft: EditorDraft,
    revision: number | undefined,
  ): Promise<Product | undefined> {
    try {
      return await update.run({ ...draft, id: product.id, revision });
    } catch (error) {
      if (isRefusal(error, 'PRODUCT_CHANGED')) {
        const question = {
          title: 'Replace their changes?',
          message: error.message,
          yes: 'Save mine',
          no: 'Keep editing',
          danger: true,
        };
        return (await confirm(question)) ? replace(product, draft, undefined) : undefined;
      }
      if (!isRefusal(error, 'STOCK_MOVED')) throw error;
      const message = `${error.message} Save the figure that you typed as a count?`;
      if (!(await confirm({ title: 'Stock has moved', message, yes: 'Save my count', no: 'Keep editing' })))
        return undefined;
      const stockNow = (id: string | undefined) => error.data?.moved?.find(({ variantId }) => variantId === id)?.stock;
      const variants = draft.variants.map((variant) => ({
        ...variant,
        seenStock: stockNow(variant.id) ?? variant.seenStock,
      }));
      return replace(product, { ...draft, variants }, revision);
    }
  }

  return async (draft: EditorDraft) => {
    if (!opened) return create.run(draft);
    const dropped = opened.variants.filter(
      ({ id, stock }) => stock > 0 && !draft.variants.some((kept) => kept.id === id),
    );
    const message = `${dropped.map(({ sku, stock }) => `${sku} has ${stock}`).join(', ')} in stock, and will go off sale.`;
    if (
      dropped.length > 0 &&
      !(await confirm({ title: 'Remove variants with stock?', message, yes: 'Remove', danger: true }))
    )
      return undefined;
    return replace(opened, draft, opened.revision);
  };
}
