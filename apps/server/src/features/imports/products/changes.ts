import { optionsKey, type Product } from '@retail-merchant/core/catalog';
import type { PreviewRow } from '@retail-merchant/core/imports';
import { formatMoney } from '@retail-merchant/core/money';
import type { Store } from '@retail-merchant/core/stores';
import { countOf } from '@retail-merchant/core/text';
import { yesNo } from '../../../platform/index';
import type { ProductEdit } from '../../catalog/index';
import { shortened } from '../files/cells';
import type { FileProduct, FileRow } from './file-product';

type Show<Value> = (value: NonNullable<Value>) => string;

/** A product of the store, and the edit that the file's rows are making of it. */
export interface Target {
  saved: Product;
  edit: ProductEdit;
  isEdited: boolean;
}

interface Update {
  product: FileProduct & { taxRateId: string | null };
  row: FileRow;
  setStock: boolean;
}

/** Writes what a row says into its product's edit, and lists the differences. A blank cell changes nothing. */
export function updateVariant(target: Target, variantId: string, update: Update, store: Store): PreviewRow['changes'] {
  const { saved, edit } = target;
  const { product, row, setStock } = update;
  const variant = saved.variants.find(({ id }) => id === variantId);
  const draft = edit.variants.find(({ id }) => id === variantId);
  if (!variant || !draft) return [];

  const fitsOptions = row.optionValues.length === saved.optionNames.length;
  const key = optionsKey(row.optionValues);
  if (key && edit.variants.some((other) => other !== draft && optionsKey(other.optionValues) === key)) {
    row.errors.push(`Another variant of ${saved.name} has these options.`);
    return [];
  }
  if (key && !fitsOptions) row.notes.push('The product has another number of options, so they stay as they are.');

  const changes: PreviewRow['changes'] = [];
  const setter =
    <Draft extends object>(before: NoInfer<Draft>, after: Draft) =>
    <Key extends keyof Draft>(label: string, field: Key, value: Draft[Key] | null, show: Show<Draft[Key]> = String) => {
      const old = before[field];
      if (value === null || value === undefined || value === '' || JSON.stringify(value) === JSON.stringify(old))
        return;
      after[field] = value;
      changes.push({
        label,
        from: old === null || old === undefined ? '' : shortened(show(old)),
        to: shortened(show(value)),
      });
    };
  const [setProduct, setVariant] = [setter(saved, edit), setter(variant, draft)];
  const money = (cents: number) => formatMoney(cents, store.currency, 'en');
  const list = (texts: string[]) => texts.join(' / ');
  const word = (value: boolean) => yesNo(value) ?? '';
  const isNamed = fitsOptions && product.optionNames.every(Boolean);

  setProduct('Name', 'name', product.name);
  setProduct('Description', 'description', product.description);
  setProduct('Category', 'category', product.category);
  setProduct(
    'Tax rate',
    'taxRateId',
    product.taxRateId,
    (id) => store.tax.rates.find((rate) => rate.id === id)?.name ?? '',
  );
  setProduct('Option names', 'optionNames', isNamed && key ? product.optionNames : null, list);
  setProduct('Deleted', 'archived', product.archived, word);
  setVariant('Options', 'optionValues', fitsOptions ? row.optionValues : null, list);
  setVariant('Price', 'priceCents', row.priceCents, money);
  setVariant('Cost', 'costCents', row.costCents, money);
  setVariant('Barcode', 'barcode', row.barcode);
  setVariant('Low-stock level', 'lowStockThreshold', row.lowStockThreshold);
  setVariant('Tracked', 'tracked', row.tracked, word);

  if (row.stock !== null && row.stock !== variant.stock) {
    if (!draft.tracked) row.notes.push('Its stock is not tracked, so the figure is not used.');
    else if (!setStock) row.notes.push(`Stock stays at ${variant.stock}.`);
    else {
      setVariant('Stock', 'stock', row.stock);
      draft.needsRecount = row.needsRecount;
      if (variant.heldForOrders > 0) {
        row.notes.push(
          `Pending orders hold ${countOf(variant.heldForOrders, 'unit')}, which the figure should leave out.`,
        );
      }
    }
  }
  target.isEdited ||= changes.length > 0;
  return changes;
}
