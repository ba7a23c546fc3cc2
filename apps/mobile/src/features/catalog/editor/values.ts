import { optionsOf, productFields, type Product } from '@retail-merchant/core/catalog';
import type { TaxSettings } from '@retail-merchant/core/stores';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { optionalAmount, optionalCount, typedAmount, type Format } from '@/data';

export function editorSchema(currency: string) {
  const option = z
    .object({
      key: z.string(),
      name: z.string(),
      values: z.array(z.string()),
      nextValue: z.string().trim().max(0, 'Add this value, or clear it.'),
    })
    .superRefine(({ name, values }, context) => {
      const problem = values.length > 0 && productFields.optionName.safeParse(name).error?.issues[0]?.message;
      if (problem) context.addIssue({ code: 'custom', path: ['name'], message: problem });
    });
  const variant = z.object({
    id: z.string().optional(),
    optionValues: z.array(z.string()),
    sku: productFields.sku,
    barcode: productFields.barcode,
    priceCents: typedAmount(currency, productFields.priceCents),
    costCents: optionalAmount(currency, productFields.costCents),
    tracked: z.boolean(),
    stock: optionalCount(productFields.stock),
    seenStock: z.number().optional(),
    lowStockThreshold: optionalCount(productFields.lowStockThreshold),
  });
  const { name, description, category } = productFields;
  return z
    .object({
      name,
      description,
      category,
      taxRateId: z.string().transform((id) => id || null),
      photoIds: z.array(z.string()),
      basePrice: z.string(),
      options: z.array(option),
      variants: z.array(variant),
    })
    .transform(({ options, variants, basePrice, ...product }) => ({
      ...product,
      optionNames: options.filter(({ values }) => values.length > 0).map((each) => each.name),
      // A figure that was left as it was is not sent, so it cannot undo a sale.
      variants: variants.map((each) => (each.stock === each.seenStock ? { ...each, stock: undefined } : each)),
    }));
}

export type EditorValues = z.input<ReturnType<typeof editorSchema>>;
export type EditorDraft = z.output<ReturnType<typeof editorSchema>>;
export type EditorForm = UseFormReturn<EditorValues, unknown, EditorDraft>;
export type VariantValues = EditorValues['variants'][number];

export const BLANK_VARIANT: VariantValues = {
  optionValues: [],
  sku: '',
  barcode: '',
  priceCents: '',
  costCents: '',
  tracked: true,
  stock: '',
  lowStockThreshold: '',
};

export function valuesOf(product: Product | undefined, { amountText }: Format, { rates }: TaxSettings): EditorValues {
  const variants = product?.variants.map((variant): VariantValues => ({
    id: variant.id,
    optionValues: variant.optionValues,
    sku: variant.sku,
    barcode: variant.barcode ?? '',
    priceCents: amountText(variant.priceCents),
    costCents: variant.costCents === null ? '' : amountText(variant.costCents),
    tracked: variant.tracked,
    stock: String(variant.stock),
    seenStock: variant.stock,
    lowStockThreshold: String(variant.lowStockThreshold),
  }));
  return {
    name: product?.name ?? '',
    description: product?.description ?? '',
    category: product?.category ?? '',
    taxRateId: rates.slice(1).find(({ id }) => id === product?.taxRateId)?.id ?? '',
    photoIds: product?.photoIds ?? [],
    basePrice: variants?.[0]?.priceCents ?? '',
    options: optionsOf(product?.optionNames ?? [], variants ?? []).map((option) => ({ ...option, nextValue: '' })),
    variants: variants ?? [BLANK_VARIANT],
  };
}
