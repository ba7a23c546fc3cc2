import { z } from 'zod';
import { PRODUCT_READERS } from '../access/index';
import {
  amount,
  command,
  id,
  LIMITS,
  nothing,
  optionalText,
  page,
  pageInput,
  query,
  text,
  wholeNumber,
} from '../calls/index';
import { repeatedPositions } from '../collections/index';
import { listedVariant, variant } from '../stock/index';
import { fold } from '../text/index';
import { MAX_SKU_LENGTH, skuKey } from './codes';
import { optionsKey } from './options';

export const product = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  description: z.string(),
  category: z.string(),
  taxRateId: z.string().nullable(),
  photoIds: z.array(z.string()),
  photoUrls: z.array(z.string()),
  optionNames: z.array(z.string()),
  archived: z.boolean(),
  /** Counts the edits, so that a stale editor can be told. Sales do not change it. */
  revision: z.int(),
  variants: z.array(variant),
});
export type Product = z.infer<typeof product>;

export const MAX_TEXT_LENGTH = { name: 120, description: 5000, category: 60, optionName: 40, optionValue: 60 };

/** Each field's rules, shared by the API, the editor and the import. */
export const productFields = {
  name: text('The name', MAX_TEXT_LENGTH.name),
  description: optionalText('The description', MAX_TEXT_LENGTH.description).overwrite((typed) =>
    typed.replace(/\r\n?/g, '\n'),
  ),
  category: optionalText('The category', MAX_TEXT_LENGTH.category),
  optionName: text('An option’s name', MAX_TEXT_LENGTH.optionName),
  optionValue: text('An option’s value', MAX_TEXT_LENGTH.optionValue),
  originalSku: optionalText('The original SKU', 200),
  sku: text('The SKU', MAX_SKU_LENGTH).regex(/^\S*$/, 'A SKU cannot contain spaces.'),
  barcode: optionalText('The barcode', 80),
  priceCents: amount('The price'),
  costCents: amount('The cost'),
  stock: wholeNumber('Stock', 0, LIMITS.stockUnits),
  lowStockThreshold: wholeNumber('The low-stock level', 0, LIMITS.stockUnits),
};

const variantDraft = z.object({
  sku: productFields.sku,
  priceCents: productFields.priceCents,
  stock: productFields.stock.optional(),
  optionValues: z.array(productFields.optionValue).max(LIMITS.optionsPerProduct).default([]),
  lowStockThreshold: productFields.lowStockThreshold.optional(),
  barcode: productFields.barcode.nullish(),
  costCents: productFields.costCents.nullish(),
  tracked: z.boolean().default(true),
});

const editedVariant = variantDraft.extend({
  /** Absent on a variant that the edit adds. */
  id: id.optional(),
  /** The stock that the editor showed. A typed `stock` is refused if the real one has moved since. */
  seenStock: productFields.stock.optional(),
});

const variantList = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .min(1, 'A product needs at least one variant.')
    .max(LIMITS.variantsPerProduct, `A product can have at most ${LIMITS.variantsPerProduct} variants.`);

const productDraft = z.object({
  name: productFields.name,
  description: productFields.description.default(''),
  category: productFields.category.nullish(),
  taxRateId: id.nullish(),
  photoIds: z
    .array(id)
    .max(LIMITS.photosPerProduct, `A product can have at most ${LIMITS.photosPerProduct} photos.`)
    .default([]),
  optionNames: z
    .array(productFields.optionName)
    .max(LIMITS.optionsPerProduct, `A product can have at most ${LIMITS.optionsPerProduct} options.`)
    .default([]),
  variants: variantList(variantDraft),
});
export type ProductDraft = z.output<typeof productDraft>;

function checkVariantsFit({ optionNames, variants }: ProductDraft, context: z.RefinementCtx) {
  const report = (message: string, ...path: (string | number)[]) => context.addIssue({ code: 'custom', message, path });
  for (const at of repeatedPositions(optionNames.map(fold))) {
    report('Two options cannot have the same name.', 'optionNames', at);
  }
  for (const at of repeatedPositions(variants.map(({ sku }) => skuKey(sku)))) {
    report('Another variant of this product has this SKU.', 'variants', at, 'sku');
  }
  variants.forEach(({ optionValues }, at) => {
    if (optionValues.length === optionNames.length) return;
    report('Each variant needs one value for each option.', 'variants', at, 'optionValues');
  });
  if (optionNames.length === 0) return;
  for (const at of repeatedPositions(variants.map(({ optionValues }) => optionsKey(optionValues)))) {
    report('Two variants cannot have the same options.', 'variants', at, 'optionValues');
  }
}

export const percentChange = z
  .number('Enter a percent.')
  .min(-100, 'A price can fall by at most 100%.')
  .max(1000, 'A price can rise by at most 1,000%.')
  .refine((percent) => Number(percent.toFixed(2)) === percent, 'A percent can have at most 2 decimals.');

const bulkChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('category'), category: productFields.category }),
  z.object({ kind: z.literal('taxRate'), taxRateId: id.nullable() }),
  z.object({ kind: z.literal('threshold'), lowStockThreshold: productFields.lowStockThreshold }),
  z.object({
    kind: z.literal('priceByAmount'),
    cents: wholeNumber('The change', -LIMITS.amountCents, LIMITS.amountCents),
  }),
  z.object({ kind: z.literal('priceByPercent'), percent: percentChange }),
]);
export type BulkChange = z.output<typeof bulkChange>;

const productFilter = z.object({
  search: optionalText('The search', 200).nullish(),
  category: productFields.category.nullish(),
  lowStock: z.boolean().default(false),
  archived: z.boolean().default(false),
});
export type ProductFilter = z.input<typeof productFilter>;

const productIds = z.object({ ids: z.array(id).min(1).max(LIMITS.importRows) });
const catalogQuery = { scope: 'store', permission: PRODUCT_READERS, topics: ['catalog', 'stock'] } as const;
const catalogCommand = { scope: 'store', permission: 'catalog', queueable: false } as const;

export const catalogCalls = {
  'products.create': command({ ...catalogCommand, input: productDraft.superRefine(checkVariantsFit), output: product }),
  /** Replaces the product. Variants that are left out are archived. */
  'products.update': command({
    ...catalogCommand,
    input: productDraft
      .extend({ id, revision: z.int().optional(), variants: variantList(editedVariant) })
      .superRefine(checkVariantsFit),
    output: product,
  }),
  'products.archive': command({ ...catalogCommand, input: productIds, output: nothing }),
  'products.restore': command({ ...catalogCommand, input: productIds, output: nothing }),
  /** A product is skipped, and named, where one of its prices would fall below zero or pass the limit. */
  'products.change': command({
    ...catalogCommand,
    input: z.object({ ids: z.array(id).min(1).max(LIMITS.productsPerChange), change: bulkChange }),
    output: z.object({ changed: z.int(), skipped: z.array(z.object({ id: z.string(), name: z.string() })) }),
  }),
  /** All that match, to be changed some at a time. */
  'products.ids': query({
    ...catalogQuery,
    permission: 'catalog',
    input: productFilter,
    output: z.object({ ids: z.array(z.string()) }),
  }),
  'products.get': query({ ...catalogQuery, input: z.object({ id }), output: product }),
  'products.list': query({
    ...catalogQuery,
    input: pageInput.extend(productFilter.shape),
    output: page(product),
  }),
  'products.categories': query({
    ...catalogQuery,
    topics: ['catalog'],
    input: pageInput,
    output: page(z.object({ name: z.string() })),
  }),
  /** Keeps a device's copy of the catalog current. A variant that is gone comes as archived. */
  'catalog.changes': query({
    ...catalogQuery,
    input: z.object({ after: pageInput.shape.cursor }),
    output: z.object({
      variants: z.array(listedVariant),
      cursor: z.string().nullable(),
      through: z.int(),
      hasMore: z.boolean(),
    }),
  }),
  'variants.lookup': query({
    ...catalogQuery,
    input: z.object({ code: text('The code', 200) }),
    output: page(listedVariant),
  }),
};
