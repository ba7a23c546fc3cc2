import { fillDown, optionColumns, siblingsBy, skip, type Format } from '../format';

export const loyverse: Format = {
  name: 'Loyverse',
  signature: ['handle', 'name', ['byWeight', 'tracked', 'component']],
  locations: /^(?:Available for sale|Price|In stock) \[(.+)\]$/i,
  repairs: true,
  decimalMark: '.',
  columns: {
    handle: ['Handle'],
    name: ['Name'],
    description: ['Description'],
    category: ['Category'],
    byWeight: ['Sold by weight'],
    component: ['SKU of included item'],
    sku: ['SKU'],
    barcode: ['Barcode'],
    price: ['Price [*]', 'Default price', 'Price'],
    cost: ['Cost'],
    stock: ['In stock [*]'],
    threshold: ['Low stock [*]'],
    tracked: ['Track stock'],
    ...optionColumns('Option # name', 'Option # value'),
  },
  translate(rows) {
    for (const siblings of siblingsBy(rows, 'handle')) fillDown(siblings, 'name', 'category', 'tracked');
    for (const row of rows) {
      const { component, sku, price, byWeight } = row.cells;
      if (component && !sku && !price) skip(row, 'This row only lists a part of the item above it.');
      // It writes 0 where no cost was given, which would make the whole price a margin.
      if (Number(row.cells.cost) === 0) row.cells.cost = '';
      if (byWeight === 'Y') row.notes.push('Loyverse sold it by weight. Here it sells in whole units.');
    }
  },
};
