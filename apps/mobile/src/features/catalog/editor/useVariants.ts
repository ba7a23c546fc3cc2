import { reshapeVariants, suggestSku } from '@retail-merchant/core/catalog';
import { useRef } from 'react';
import { useFieldArray } from 'react-hook-form';
import { BLANK_VARIANT, type EditorForm, type EditorValues, type VariantValues } from './values';

/** Keeps the variants in step with the name, the base price and the options, except where they have been typed over. */
export function useVariants(form: EditorForm, opened: EditorValues) {
  const { fields, replace } = useFieldArray({ control: form.control, name: 'variants', keyName: 'key' });
  const followed = useRef({ name: opened.name, basePrice: opened.basePrice });
  const hasSuggestedSku = ({ id, sku, optionValues }: VariantValues) =>
    !id && sku === suggestSku(followed.current.name, optionValues);
  const options = () => ({ shouldValidate: form.formState.isSubmitted, shouldDirty: true });

  function followName(name: string) {
    form.getValues('variants').forEach((variant, at) => {
      if (hasSuggestedSku(variant))
        form.setValue(`variants.${at}.sku`, suggestSku(name, variant.optionValues), options());
    });
    followed.current.name = name;
  }

  function followBasePrice(basePrice: string) {
    form.getValues('variants').forEach(({ priceCents }, at) => {
      if (priceCents === followed.current.basePrice) form.setValue(`variants.${at}.priceCents`, basePrice, options());
    });
    followed.current.basePrice = basePrice;
  }

  function setOptions(to: EditorValues['options']) {
    const { name, options: from, variants, basePrice: shownPrice } = form.getValues();
    const [first = BLANK_VARIANT] = variants;
    const basePrice = variants.length === 1 ? first.priceCents : shownPrice;
    const current = variants.map((variant) => (hasSuggestedSku(variant) ? { ...variant, sku: '' } : variant));
    const inUse = new Set(variants.map(({ id }) => id));
    const reshaped = reshapeVariants(current, { from, to }, (optionValues) => {
      // A value that was taken out by mistake and typed again gets its variant back.
      const saved = opened.variants.find(
        (each) => each.id && !inUse.has(each.id) && each.optionValues.join('\n') === optionValues.join('\n'),
      );
      return (
        saved ?? {
          ...BLANK_VARIANT,
          optionValues,
          priceCents: basePrice,
          costCents: first.costCents,
          tracked: first.tracked,
        }
      );
    });
    followed.current.basePrice = basePrice;
    form.setValue('basePrice', basePrice);
    form.setValue('options', to, { shouldDirty: true });
    form.clearErrors(['options', 'variants']);
    replace(reshaped.map((variant) => ({ ...variant, sku: variant.sku || suggestSku(name, variant.optionValues) })));
  }

  return { fields, followName, followBasePrice, setOptions };
}
