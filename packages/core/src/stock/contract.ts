import { z } from 'zod';
import { PRODUCT_READERS } from '../access/index';
import { command, id, instant, LIMITS, optionalText, page, pageInput, query, wholeNumber } from '../calls/index';

export const MOVEMENT_REASONS = ['received', 'sale', 'cancel', 'return', 'damage', 'count'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

/** The thing that is counted and sold. */
export const variant = z.object({
  id: z.string(),
  productId: z.string(),
  sku: z.string(),
  /** What an imported file had, where the SKU had to be mended. A search still finds it. */
  originalSku: z.string().nullable(),
  barcode: z.string().nullable(),
  optionValues: z.array(z.string()),
  priceCents: z.int(),
  /** Null where it is unknown, and for members who may not see costs. */
  costCents: z.int().nullable(),
  tracked: z.boolean(),
  stock: z.int(),
  lowStockThreshold: z.int(),
  lowAlerted: z.boolean(),
  /** Units of pending orders: out of `stock`, but perhaps still on the shelf. */
  heldForOrders: z.int(),
  needsRecount: z.boolean(),
});
export type Variant = z.infer<typeof variant>;

/** A variant with what it takes to show and price it apart from its product. */
export const listedVariant = variant.extend({
  productName: z.string(),
  category: z.string(),
  taxRateId: z.string().nullable(),
  photoId: z.string().nullable(),
  archived: z.boolean(),
});
export type ListedVariant = z.infer<typeof listedVariant>;

export function variantName({ productName, optionValues }: Pick<ListedVariant, 'productName' | 'optionValues'>) {
  return optionValues.length > 0 ? `${productName} · ${optionValues.join(' / ')}` : productName;
}

const stockMovement = z.object({
  id: z.string(),
  variantId: z.string(),
  delta: z.int(),
  stockAfter: z.int(),
  reason: z.enum(MOVEMENT_REASONS),
  note: z.string(),
  orderId: z.string().nullable(),
  orderNumber: z.int().nullable(),
  /** Null where a shopper's order moved the stock. */
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  at: z.string(),
});
export type StockMovement = z.infer<typeof stockMovement>;

export const stockCalls = {
  'stock.adjust': command({
    scope: 'store',
    permission: 'stock',
    queueable: true,
    input: z
      .object({
        variantId: id,
        delta: wholeNumber('The change', -LIMITS.stockUnits, LIMITS.stockUnits),
        reason: z.enum(['received', 'damage', 'count']),
        note: optionalText('The note', 500).default(''),
        /** When it was made, for one that may have waited on a device. */
        madeAt: instant.optional(),
      })
      .refine(({ reason, delta }) => reason !== 'received' || delta > 0, {
        path: ['delta'],
        error: 'Received goods add to stock, so the change must be above 0.',
      })
      .refine(({ reason, delta }) => reason !== 'damage' || delta < 0, {
        path: ['delta'],
        error: 'Damaged goods leave stock, so the change must be below 0.',
      }),
    output: listedVariant,
  }),
  'stock.movements': query({
    scope: 'store',
    permission: ['stock', 'catalog', 'reports'],
    topics: ['stock'],
    input: pageInput.extend({ variantId: id }),
    output: page(stockMovement),
  }),
  'stock.recountList': query({
    scope: 'store',
    permission: 'stock',
    topics: ['stock', 'catalog'],
    input: pageInput,
    output: page(listedVariant),
  }),
  'variants.get': query({
    scope: 'store',
    permission: PRODUCT_READERS,
    topics: ['stock', 'catalog'],
    input: z.object({ ids: z.array(id).min(1).max(LIMITS.orderLines) }),
    output: page(listedVariant),
  }),
};
