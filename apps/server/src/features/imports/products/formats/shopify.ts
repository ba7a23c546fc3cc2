import { fillDown, hasOptions, optionColumns, siblingsBy, skip, type Format } from '../format';

/** Shopify has renamed most columns. Both sets of names are in use. */
export const shopify: Format = {
  name: 'Shopify',
  signature: ['handle', 'name', 'price'],
  repairs: true,
  decimalMark: '.',
  columns: {
    handle: ['Handle', 'URL handle'],
    name: ['Title'],
    description: ['Body (HTML)', 'Description'],
    type: ['Type', 'Custom Product Type'],
    category: ['Product Category', 'Standardized Product Type'],
    archived: ['Status'],
    sku: ['Variant SKU', 'SKU'],
    barcode: ['Variant Barcode', 'Barcode', 'Variant Barcodes', 'Barcodes'],
    price: ['Variant Price', 'Price'],
    cost: ['Cost per item', 'Variant Cost'],
    stock: ['Variant Inventory Qty', 'Inventory quantity'],
    tracked: ['Variant Inventory Tracker', 'Inventory tracker'],
    ...optionColumns('Option# Name', 'Option# Value'),
  },
  translate(rows) {
    for (const siblings of siblingsBy(rows, 'handle')) {
      const variants = new Set(siblings.filter((row) => row.cells.price || row.cells.sku || hasOptions(row)));
      if ([...variants].every(({ cells }) => /^(default( title)?)?$/i.test(cells.option1 ?? ''))) {
        for (const { cells } of variants) cells.option1 = '';
      }
      fillDown(siblings, 'name', 'type', 'category', 'archived');
      for (const row of siblings) {
        const { cells } = row;
        // A product with no variant at all keeps its first row, to be reported for its price.
        if (!variants.has(row) && (variants.size > 0 || row !== siblings[0])) {
          skip(row, 'This row holds no variant, only a picture or more about its product.');
        }
        if (cells.tracked !== undefined) cells.tracked = cells.tracked ? 'yes' : 'no';
        cells.category = cells.type || (cells.category?.split('>').at(-1)?.trim() ?? '');
        cells.archived &&= /^(archived|draft)$/i.test(cells.archived) ? 'yes' : 'no';
      }
    }
  },
};
