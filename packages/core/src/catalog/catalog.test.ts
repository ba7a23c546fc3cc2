import { expect, test } from 'vitest';
import { barcodeKey, productFields, reshapeVariants, suggestSku } from './index';

const size = { key: 'size', name: 'Size', values: ['S', 'L'] };
const color = { key: 'color', name: 'Color', values: ['Grey', 'Green'] };
const reshape = (variants, from, to) =>
  reshapeVariants(variants, { from, to }, (optionValues) => ({ id: 'new', optionValues })).map(
    ({ id, optionValues }) => `${id} ${optionValues.join('/')}`,
  );
const bySize = [
  { id: 'small', optionValues: ['S'] },
  { id: 'large', optionValues: ['L'] },
];

test('a new option leaves the existing variants under its first value', () => {
  expect(reshape(bySize, [size], [size, color])).toEqual([
    'small S/Grey',
    'new S/Green',
    'large L/Grey',
    'new L/Green',
  ]);
});

test('a value that is taken out takes only its own variants', () => {
  expect(reshape(bySize, [size], [{ ...size, name: 'Fit', values: ['L', 'XL'] }])).toEqual(['large L', 'new XL']);
});

test('an option with no values yet changes nothing', () => {
  expect(reshape(bySize, [size], [size, { ...color, values: [] }])).toEqual(['small S', 'large L']);
});

test('taking out the last option keeps the first variant', () => {
  expect(reshape(bySize, [size], [])).toEqual(['small ']);
});

test('UPC-A and its EAN-13 form are one barcode', () => {
  expect(barcodeKey('036000291452')).toBe(barcodeKey('0036000291452'));
  expect(barcodeKey('036000291452')).not.toBe(barcodeKey('36000291452'));
});

test('a suggested SKU is valid, and keeps its options under a long name', () => {
  expect(suggestSku('Linen shirt', ['M', 'Sky blue'])).toBe('LINEN-SHIRT-M-SKY-BLUE');
  const sku = suggestSku('Very long name '.repeat(8), ['XL', 'Red']);
  expect(productFields.sku.parse(sku)).toMatch(/^VERY-LONG.*-XL-RED$/);
});
