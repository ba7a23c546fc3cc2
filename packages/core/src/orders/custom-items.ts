import { z } from 'zod';
import { amount, id, LIMITS, text } from '../calls/index';
import type { ListedVariant } from '../stock/index';

/** Something sold for a typed amount, that is not in the catalog. */
export const customItem = z.object({
  name: text('The item’s name', 120),
  priceCents: amount('The price'),
  taxRateId: id.nullish(),
});
export type CustomItem = z.output<typeof customItem>;

/**
 * An order's lines are told apart by their variants, so each custom item of a sale borrows one of these. They belong to
 * one product that no list shows, under which reports add them up.
 */
export const CUSTOM_VARIANT_IDS = Array.from({ length: LIMITS.customItems }, (_, at) => `custom-${at + 1}`);
export const CUSTOM_PRODUCT_ID = 'custom';

export const isCustom = (variantId: string) => CUSTOM_VARIANT_IDS.includes(variantId);

/** Stands for a custom item in a cart. */
export const customVariant = (id: string, { name, priceCents, taxRateId = null }: CustomItem): ListedVariant => ({
  id,
  productId: CUSTOM_PRODUCT_ID,
  productName: name,
  priceCents,
  taxRateId,
  sku: '',
  originalSku: null,
  barcode: null,
  category: '',
  optionValues: [],
  photoId: null,
  costCents: null,
  archived: false,
  tracked: false,
  stock: 0,
  heldForOrders: 0,
  lowStockThreshold: 0,
  lowAlerted: false,
  needsRecount: false,
});
