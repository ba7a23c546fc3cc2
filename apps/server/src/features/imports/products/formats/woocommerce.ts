import { firstCategory, OPTION_NUMBERS, optionColumns, skip, type Format, type SourceRow } from '../format';

const isOfType = ({ cells }: SourceRow, type: RegExp) => type.test(cells.type ?? '');

/** The merchant picks which columns to export, so few can be counted on. */
export const wooCommerce: Format = {
  name: 'WooCommerce',
  signature: ['name', 'price', ['id', 'type', 'parent', 'sold']],
  repairs: true,
  blankStockIsUntracked: true,
  columns: {
    id: ['ID'],
    type: ['Type'],
    parent: ['Parent'],
    sold: ['Published', 'In stock?'],
    name: ['Name'],
    description: ['Description', 'Short description'],
    category: ['Categories'],
    sku: ['SKU'],
    barcode: ['GTIN, UPC, EAN, or ISBN'],
    price: ['Regular price'],
    cost: ['Cost of goods'],
    stock: ['Stock'],
    threshold: ['Low stock amount'],
    ...optionColumns('Attribute # name', 'Attribute # value(s)'),
  },
  translate(rows) {
    const parents = new Map<string, SourceRow>();
    for (const row of rows) {
      row.cells.category = firstCategory(row.cells.category);
      if (row.cells.parent) continue;
      parents.set(`id:${row.cells.id}`, row);
      if (row.cells.sku && !parents.has(row.cells.sku)) parents.set(row.cells.sku, row);
    }
    // Older exports name a parent for the members of a group too.
    const parentOf = ({ cells: { type, parent } }: SourceRow) =>
      parent && (!type || /variation/i.test(type)) ? (parents.get(parent) ?? parents.get(`id:${parent}`)) : undefined;
    const named = new Set(rows.map(parentOf));

    for (const row of rows) {
      const { cells } = row;
      const parent = parentOf(row);
      if (parent) {
        Object.assign(cells, {
          handle: String(parent.row),
          name: parent.cells.name,
          description: '',
          category: parent.cells.category,
        });
        continue;
      }
      // Only a variation's attributes are options. Any other product's merely describe it.
      for (const number of OPTION_NUMBERS) cells[`option${number}`] = '';
      cells.handle = String(row.row);
      if (named.has(row)) skip(row, 'This is a parent row. Its variations are imported as one product.');
      else if (isOfType(row, /variable/)) skip(row, 'This is a parent row, and the file has none of its variations.');
      else if (isOfType(row, /grouped/)) skip(row, 'This row only groups other products, which come in by themselves.');
    }
  },
};
