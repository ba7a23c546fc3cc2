import { barcodeKey, skuKey, type ProductDraft } from '@retail-merchant/core/catalog';
import { foldLoosely, sortKey } from '@retail-merchant/core/text';
import { flag, toJson, type StoreWriting } from '../../platform/index';
import type { CatalogVariantRow, ProductRow } from './tables';

/** A checked draft, with what only an import can add to it. */
export type NewVariant = ProductDraft['variants'][number] & { originalSku?: string | null; needsRecount?: boolean };
export type NewProduct = Omit<ProductDraft, 'variants'> & { archived?: boolean; variants: NewVariant[] };

export function productRow({ store, now }: StoreWriting, id: string, draft: NewProduct): ProductRow {
  const category = draft.category ?? '';
  const codes = draft.variants.flatMap((one) => [one.sku, one.originalSku, one.barcode, ...one.optionValues]);
  return {
    storeId: store.id,
    id,
    name: draft.name,
    description: draft.description,
    category,
    taxRateId: draft.taxRateId ?? null,
    photoIds: toJson(draft.photoIds),
    optionNames: toJson(draft.optionNames),
    archived: flag(draft.archived ?? false),
    revision: 1,
    sortName: sortKey(draft.name),
    searchText: foldLoosely([...new Set([draft.name, category, ...codes])].filter(Boolean).join(' ')),
    createdAt: now,
  };
}

export function variantRow(
  { storeId, id, productId, position }: Pick<CatalogVariantRow, 'storeId' | 'id' | 'productId' | 'position'>,
  draft: NewVariant,
): CatalogVariantRow {
  return {
    storeId,
    id,
    productId,
    position,
    sku: draft.sku,
    skuKey: skuKey(draft.sku),
    originalSku: draft.originalSku || null,
    barcode: draft.barcode || null,
    barcodeKey: draft.barcode ? barcodeKey(draft.barcode) : null,
    optionValues: toJson(draft.optionValues),
    priceCents: draft.priceCents,
    costCents: draft.costCents ?? null,
    retired: 0,
  };
}
