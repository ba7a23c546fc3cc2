import type { ListedVariant } from '../stock/index';
import { foldLoosely, searchWords } from '../text/index';
import type { Product } from './contract';

/** A product's variants, each able to stand alone. A search for "red tee" finds the tee, and this picks the red ones. */
export function variantsMatching(product: Product, search: string): ListedVariant[] {
  const { name: productName, category, taxRateId, archived, photoIds, variants } = product;
  const words = searchWords(search);
  const matching = variants.filter(({ sku, originalSku, barcode, optionValues }) => {
    const text = foldLoosely([productName, category, sku, originalSku, barcode, ...optionValues].join(' '));
    return words.every((word) => text.includes(word));
  });
  return matching.map((variant) => ({
    ...variant,
    productName,
    category,
    taxRateId,
    archived,
    photoId: photoIds[0] ?? null,
  }));
}
