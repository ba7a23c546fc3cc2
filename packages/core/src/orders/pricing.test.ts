import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceBasket } from './pricing';

const NO_TAX = { pricesIncludeTax: false, rates: [] };
const RATES = [
  { id: 'standard', name: 'Standard', percent: 20 },
  { id: 'reduced', name: 'Reduced', percent: 5.5 },
];
const line = (unitPriceCents, qty = 1, taxRateId = null) => ({ unitPriceCents, qty, taxRateId });
const everything = () => true;
const each = (priced, field) => priced.lines.map((one) => one[field]);

test('a percent discount is rounded once for the order, not line by line', () => {
  const discount = { kind: 'percent', value: 10, covers: everything };
  const priced = priceBasket({ lines: [line(105), line(105), line(105)], tax: NO_TAX, discount });
  expect(priced).toMatchObject({ subtotalCents: 315, discountCents: 32, totalCents: 283 });
  expect(each(priced, 'discountCents')).toEqual([11, 11, 10]);
});

test('a fixed discount is spread over the lines it covers, and never passes their subtotal', () => {
  const spread = { kind: 'fixed', value: 1000, covers: everything };
  expect(each(priceBasket({ lines: [line(3600), line(2400)], tax: NO_TAX, discount: spread }), 'totalCents')).toEqual([
    3000, 2000,
  ]);

  const narrow = { kind: 'fixed', value: 1000, covers: (one) => one.unitPriceCents < 500 };
  expect(each(priceBasket({ lines: [line(300), line(2400)], tax: NO_TAX, discount: narrow }), 'totalCents')).toEqual([
    0, 2400,
  ]);
});

test('added tax is taken after the discount, once for each rate, and the fee comes on top', () => {
  const priced = priceBasket({
    lines: [line(1000), line(333, 3, 'reduced'), line(1, 1, 'a rate that is gone')],
    tax: { pricesIncludeTax: false, rates: RATES },
    discount: { kind: 'percent', value: 50, covers: everything },
    deliveryFeeCents: 450,
  });
  expect(each(priced, 'discountCents')).toEqual([500, 500, 0]);
  expect(priced.taxes.map(({ name, taxCents }) => [name, taxCents])).toEqual([
    ['Standard', 100],
    ['Reduced', 27],
  ]);
  expect(priced.totalCents).toBe(2000 - 1000 + 127 + 450);
});

test('included tax is shown, and adds nothing', () => {
  const priced = priceBasket({ lines: [line(1200)], tax: { pricesIncludeTax: true, rates: RATES } });
  expect(priced).toMatchObject({ taxCents: 200, totalCents: 1200 });
});

test('a rate with three decimals is exact', () => {
  const tax = { pricesIncludeTax: false, rates: [{ id: 'nyc', name: 'Sales tax', percent: 8.875 }] };
  expect(priceBasket({ lines: [line(400)], tax }).taxCents).toBe(36);
});

test('any basket adds up, and no line costs less than nothing', () => {
  const lines = fc.array(
    fc.record({
      unitPriceCents: fc.nat(500_000),
      qty: fc.integer({ min: 1, max: 500 }),
      taxRateId: fc.constantFrom(null, 'reduced'),
      covered: fc.boolean(),
    }),
    { minLength: 1 },
  );
  const discount = fc.oneof(
    fc.record({ kind: fc.constant('percent'), value: fc.nat(100) }),
    fc.record({ kind: fc.constant('fixed'), value: fc.nat(50_000_000) }),
  );
  const tax = fc.record({ pricesIncludeTax: fc.boolean(), rates: fc.subarray(RATES) });
  fc.assert(
    fc.property(fc.record({ lines, discount, tax, deliveryFeeCents: fc.nat(2000) }), (basket) => {
      const priced = priceBasket({ ...basket, discount: { ...basket.discount, covers: (one) => one.covered } });
      const addedTax = basket.tax.pricesIncludeTax ? 0 : priced.taxCents;
      expect(priced.totalCents).toBe(priced.subtotalCents - priced.discountCents + addedTax + basket.deliveryFeeCents);
      expect(priced.taxes.reduce((sum, rate) => sum + rate.taxCents, 0)).toBe(priced.taxCents);
      for (const one of priced.lines) {
        expect(one.discountCents).toBeLessThanOrEqual(one.covered ? one.subtotalCents : 0);
        expect(Number.isInteger(one.totalCents) && one.totalCents >= 0).toBe(true);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});
