import { barcodeKey, skuKey, type ProductDraft } from '@retail-merchant/core/catalog';
import { foldLoosely, sortKey } from '@retail-merchant/core/text';
import { toJson } from '../../platform/index';
import type { CatalogVariantRow } from './tables';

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
    sortName: sortKey(draft.name),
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
