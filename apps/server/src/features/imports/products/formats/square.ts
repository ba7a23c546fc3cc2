import { firstCategory, hasOptions, optionColumns, siblingsBy, type Format } from '../format';

/** Square tells categories of one name apart by adding their ids. */
const CATEGORY_ID = / \([A-Z0-9]{24}\)/g;

export const square: Format = {
  name: 'Square',
  signature: ['name', ['id', 'variation']],
  locations: /^(?:Current Quantity|Enabled) (.+)$/i,
  repairs: true,
  blankStockIsUntracked: true,
  decimalMark: '.',
  columns: {
    id: ['Token', 'Reference Handle'],
    name: ['Item Name'],
    variation: ['Variation Name'],
    description: ['Description'],
    category: ['Reporting Category', 'Categories', 'Category'],
    archived: ['Archived'],
    sold: ['Enabled *'],
    sku: ['SKU'],
    barcode: ['GTIN'],
    price: ['Price *', 'Price'],
    cost: ['Default Unit Cost'],
    stock: ['New Quantity *', 'Current Quantity *'],
    threshold: ['Stock Alert Count *'],
    ...optionColumns('Option Name #', 'Option Value #'),
  },
  translate(rows) {
    for (const siblings of siblingsBy(rows, 'name')) {
      const isPlain = siblings.every(({ cells }) => /^(regular)?$/i.test(cells.variation ?? ''));
      for (const row of siblings) {
        const { cells } = row;
        // Items have no id, and a live one may have the name of an archived one.
        cells.handle = `archived: ${cells.archived}`;
        cells.category = firstCategory(cells.category?.replace(CATEGORY_ID, ''));
        if (cells.sold === 'N') row.notes.push('Square does not sell it at this location.');
        if (isPlain || hasOptions(row)) continue;
        Object.assign(cells, { optionName1: 'Variation', option1: cells.variation || 'Regular' });
      }
    }
  },
};
