import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitRefund } from './index';

test('refunds in any pieces give each tender back exactly what it paid, and no more', () => {
  const payment = fc.record({
    tender: fc.constantFrom('cash', 'card', 'other'),
    amountCents: fc.integer({ min: 1, max: 9999 }),
  });
  const totalOf = (amounts, tender) =>
    amounts.reduce((sum, one) => sum + (one.tender === tender ? one.amountCents : 0), 0);
  fc.assert(
    fc.property(fc.array(payment, { minLength: 1 }), fc.array(fc.nat(3000)), (paid, pieces) => {
      let left = paid.reduce((sum, one) => sum + one.amountCents, 0);
      const refunded = [];
      for (const piece of [...pieces, Infinity]) {
        const amount = Math.min(piece, left);
        refunded.push(...splitRefund(amount, paid, refunded));
        left -= amount;
      }
      for (const tender of ['cash', 'card', 'other']) expect(totalOf(refunded, tender)).toBe(totalOf(paid, tender));
      expect(() => splitRefund(1, paid, refunded)).toThrow(/exceed/);
    }),
    { seed: 4 },
  );
});
