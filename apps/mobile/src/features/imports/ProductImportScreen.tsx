import { sumOf } from '@retail-merchant/core/collections';
import { PRODUCT_IMPORT_FIELDS, PRODUCT_TEMPLATE, type ProductPreviewRow } from '@retail-merchant/core/imports';
import { variantName } from '@retail-merchant/core/stock';
import { countOf } from '@retail-merchant/core/text';
import { useCan, useCommand, useFormat } from '@/data';
import { Button, Row, Section, SelectField, toastFailure, Toggle } from '@/ui';
import { ImportSteps } from './ImportSteps';
import { ReadRow } from './ReadRow';
import type { StepProps, Subject } from './subject';

const calls = { preview: 'imports.preview', commit: 'imports.commit', errors: 'imports.errors' } as const;

const PRODUCTS: Subject<typeof calls> = {
  calls,
  title: 'Import products',
  noun: 'products',
  list: '/products',
  introduction:
    'Pick the export that you have from Shopify, WooCommerce, Square or Loyverse, or any CSV or Excel file. You will see every row before anything is added.',
  template: PRODUCT_TEMPLATE,
  help: {
    sku: 'Your code for the item: up to 40 characters, no spaces.',
    name: 'Rows with one name and different options become one product.',
    'option1, option2, option3': 'Such as a size and a color. Leave them blank if there are none.',
    price: 'With a decimal point or a decimal comma.',
    'stock, threshold': 'How many you have, and how few counts as low.',
  },
  fields: PRODUCT_IMPORT_FIELDS,
  lacking: ({ name, price, sku }) =>
    (name === undefined || price === undefined) && sku === undefined && 'Pick the columns for Name and Price.',
  row: (row, flow) => <ProductRow read={row} onRestored={() => flow.choose({})} />,
  options: (step) => <ProductOptions {...step} />,
  summary(parts) {
    const products = countOf(
      sumOf(parts, (part) => part.productsCreated),
      'product',
    );
    const [created, updated] = [
      sumOf(parts, (part) => part.variantsCreated),
      sumOf(parts, (part) => part.variantsUpdated),
    ];
    return [
      (created > 0 || updated === 0) && `${products} created, with ${countOf(created, 'variant')}.`,
      updated > 0 && `${countOf(updated, 'variant')} updated.`,
    ]
      .filter(Boolean)
      .join(' ');
  },
};

export const ProductImportScreen = () => <ImportSteps subject={PRODUCTS} />;

function ProductOptions({ flow: { choose, busyWith }, reading: { preview, choices } }: StepProps<typeof calls>) {
  const maySetStock = useCan()('stock');
  return (
    <Section>
      {preview.locations.length > 1 && (
        <SelectField
          label="Prices and stock of"
          choices={preview.locations.map((name) => ({ value: name, label: name }))}
          value={preview.location ?? undefined}
          onChange={(location) => void (busyWith ?? choose({ location }))}
        />
      )}
      <Toggle
        label="Update existing"
        hint="Changes products that have these SKUs. A blank cell changes nothing."
        value={!!choices.updateExisting}
        disabled={!!busyWith}
        onChange={(updateExisting) => void choose({ updateExisting, setStock: false })}
      />
      {choices.updateExisting && maySetStock && (
        <Toggle
          label="Also set stock"
          hint="Takes the file’s figures as a count, whatever has sold since."
          value={!!choices.setStock}
          disabled={!!busyWith}
          onChange={(setStock) => void choose({ setStock })}
        />
      )}
    </Section>
  );
}

function ProductRow({ read, onRestored }: { read: ProductPreviewRow; onRestored(): unknown }) {
  const { money, count } = useFormat();
  const { name, optionValues, priceCents, costCents, stock, lowStockThreshold, deletedProductId } = read;
  const facts = [
    read.sku,
    read.barcode,
    read.category,
    stock !== null && `${count(stock)} in stock`,
    read.outcome === 'create' && !read.tracked && 'not tracked',
    lowStockThreshold !== null && `low at ${count(lowStockThreshold)}`,
    costCents !== null && `costs ${money(costCents)}`,
  ];
  return (
    <ReadRow
      read={read}
      title={variantName({ productName: name || read.sku, optionValues })}
      facts={read.outcome === 'skip' ? [] : facts}
      value={priceCents === null ? undefined : money(priceCents)}
    >
      {deletedProductId !== null && (
        <RestoreButton key={deletedProductId} id={deletedProductId} onRestored={onRestored} />
      )}
    </ReadRow>
  );
}

function RestoreButton({ id, onRestored }: { id: string; onRestored(): unknown }) {
  const { run, isRunning } = useCommand('products.restore');
  return (
    <Row>
      <Button
        kind="secondary"
        label="Restore"
        busy={isRunning}
        onPress={() => run({ ids: [id] }).then(onRestored, toastFailure)}
      />
    </Row>
  );
}
