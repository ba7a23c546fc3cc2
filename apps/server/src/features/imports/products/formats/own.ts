import { optionColumns, type Field, type Format } from '../format';

/** Our own header, in the order in which it is exported. The first eight are the template. */
export const OWN_HEADER = {
  sku: 'sku',
  name: 'name',
  option1: 'option1',
  option2: 'option2',
  option3: 'option3',
  price: 'price',
  stock: 'stock',
  threshold: 'threshold',
  barcode: 'barcode',
  cost: 'cost',
  category: 'category',
  description: 'description',
  taxRate: 'tax rate',
  tracked: 'tracked',
  archived: 'archived',
  optionName1: 'option1 name',
  optionName2: 'option2 name',
  optionName3: 'option3 name',
  originalSku: 'original sku',
  handle: 'handle',
} satisfies Partial<Record<Field, string>>;

export const template: Format = {
  name: 'Retail Merchant',
  signature: ['sku', 'name', 'option1', 'option2', 'option3', 'price', 'stock', 'threshold'],
  repairs: false,
  columns: {
    ...optionColumns('option# name', 'option#'),
    ...Object.fromEntries(Object.entries(OWN_HEADER).map(([field, name]) => [field, [name]])),
  },
};

/** We wrote it, so 1.250 dinars is not 1,250. */
export const ownExport: Format = { ...template, signature: ['sku', 'originalSku'], decimalMark: '.' };
