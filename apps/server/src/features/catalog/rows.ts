import { barcodeKey, skuKey, type ProductDraft } from '@retail-merchant/core/catalog';
import { foldLoosely } from '@retail-merchant/core/text';
import { toJson } from '../../platform/index';
import type { CatalogVariantRow } from './tables';

// Sort keys travel in cursors and index entries, and folding can make a name many times longer.
const MAX_SORT_LENGTH = 200;

/** The columns that a draft decides. */
export function productColumns(draft: ProductDraft) {
  const category = draft.category ?? '';
  const codes = draft.variants.flatMap(({ sku, barcode, optionValues }) => [sku, barcode ?? '', ...optionValues]);
  return {
    name: draft.name,
    description: draft.description,
    category,
    taxRateId: draft.taxRateId ?? null,
    photoIds: toJson(draft.photoIds),
    optionNames: toJson(draft.optionNames),
    sortName: [...foldLoosely(draft.name)].slice(0, MAX_SORT_LENGTH).join(''),
    searchText: foldLoosely([...new Set([draft.name, category, ...codes])].join(' ')),
  };
}

export function variantRow(
  place: Pick<CatalogVariantRow, 'storeId' | 'id' | 'productId' | 'position'>,
  draft: ProductDraft['variants'][number],
): CatalogVariantRow {
  return {
    ...place,
    sku: draft.sku,
    skuKey: skuKey(draft.sku),
    barcode: draft.barcode || null,
    barcodeKey: draft.barcode ? barcodeKey(draft.barcode) : null,
    optionValues: toJson(draft.optionValues),
    priceCents: draft.priceCents,
    costCents: draft.costCents ?? null,
    retired: 0,
  };
}
