import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allocate, amountAsText, decimalsOf, formatMoney, readAmount, readNumber, scaleHalfUp } from './index';

describe('minor units', () => {
  test('come from ISO 4217, also where Intl shows none', () => {
    expect(['USD', 'JPY', 'KWD', 'IDR', 'HUF'].map(decimalsOf)).toEqual([2, 0, 3, 2, 2]);
    expect(formatMoney(1280, 'JPY', 'en-US')).toBe('¥1,280');
    expect(formatMoney(123456, 'HUF', 'en-US')).toMatch(/1,234\.56$/);
  });
});

describe('reading an amount', () => {
  test.each([
    ['19.99', 'USD', 1999],
    ['8,95', 'EUR', 895],
    ['1.249,00', 'EUR', 124900],
    ['1,249.00', 'USD', 124900],
    ['1\u202f249,5 €', 'EUR', 124950],
    ['$ 0.29', 'USD', 29],
    ['.5', 'USD', 50],
    ['12.', 'USD', 1200],
    ['1,23,456.00', 'INR', 12345600],
    ["CHF 1'249.00", 'CHF', 124900],
    ['1,280', 'JPY', 1280],
    ['0.125', 'KWD', 125],
  ])('%s in %s is %i', (text, currency, value) => {
    expect(readAmount(text, currency)).toEqual({ value });
  });

  test.each([
    ['1,249', /two ways/],
    ['1.250', /two ways/],
    ['0.125', /more than 2 decimals/],
    ['-4', /negative/],
    ['2.2E+01', /scientific notation/],
    ['1e3', /not a number/],
    ['1.2.3', /not a number/],
    ['$', /not a number/],
  ])('%s is refused', (text, reason) => {
    expect(readAmount(text, 'USD')).toEqual({ error: expect.stringMatching(reason) });
  });

  test('signs in letters and full-width digits are read, and another currency’s code is not', () => {
    const written = ['R$ 12,50', '12,50 zł', 'kr. 12,50', '$12.50 USD', '１２．５０'];
    expect(written.map((text) => readAmount(text, 'USD'))).toEqual(written.map(() => ({ value: 1250 })));
    expect(readAmount('12.50 EUR', 'USD')).toHaveProperty('error');
  });

  test('a known decimal mark settles what could be read two ways', () => {
    expect(readAmount('1,249', 'USD', '.')).toEqual({ value: 124900 });
    expect(readAmount('8,95', 'USD', '.')).toEqual({ value: 895 });
    expect(readNumber('36.000', 0, '.')).toEqual({ value: 36 });
    expect(readNumber('36.000', 0)).toEqual({ error: expect.stringMatching(/two ways/) });
  });

  test('reads back whatever a field shows', () => {
    const currency = fc.constantFrom('USD', 'JPY', 'KWD');
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 999_999_999_999 }),
        currency,
        fc.constantFrom('.', ','),
        (cents, code, mark) => {
          expect(readAmount(amountAsText(cents, code, mark), code, mark)).toEqual({ value: cents });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('dividing money', () => {
  test('a half goes up, at any size', () => {
    expect([scaleHalfUp(105, 10, 100), scaleHalfUp(104, 10, 100)]).toEqual([11, 10]);
    expect(scaleHalfUp(999_999_999_999, 500_000, 1_000_000)).toBe(500_000_000_000);
  });

  test('left-over units go to the largest remainders, and ties to the first', () => {
    expect(allocate(100, [1, 1, 1])).toEqual([34, 33, 33]);
    expect(allocate(10, [14, 37, 49])).toEqual([1, 4, 5]);
  });

  test('the parts add up, and each is within one unit of its exact share', () => {
    const weights = fc.array(fc.nat(1_000_000), { minLength: 1 }).filter((all) => all.some(Boolean));
    fc.assert(
      fc.property(fc.nat(10_000_000), weights, (amount, all) => {
        const parts = allocate(amount, all);
        const whole = all.reduce((a, b) => a + b);
        expect(parts.reduce((a, b) => a + b)).toBe(amount);
        parts.forEach((part, at) => expect(Math.abs(part - (amount * all[at]) / whole)).toBeLessThan(1));
      }),
      { seed: 2 },
    );
  });
});
