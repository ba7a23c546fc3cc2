import { expect, test } from 'vitest';
import { likelyCashAmounts } from './change';

test.each([
  [1250, 2, [1500, 2000, 5000]],
  [340, 2, [500, 1000, 2000]],
  [2000, 2, [5000, 10_000]],
  [4780, 2, [5000, 6000, 10_000]],
  [1280, 0, [1500, 2000, 5000]],
  [0, 2, []],
])('for %i with %i decimals, a customer is likely to give %j', (dueCents, decimals, amounts) => {
  expect(likelyCashAmounts(dueCents, decimals)).toEqual(amounts);
});
