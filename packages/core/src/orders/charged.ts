import { z } from 'zod';
import { amount, id, LIMITS } from '../calls/index';
import { taxSettings } from '../stores/index';
import { priceBasket, type DiscountTerms } from './pricing';

/**
 * The terms on which a till charged a sale, which may be out of date by the time it reaches the server. They are terms
 * and not totals, so that what stands is worked out by the one pricing function and always adds up.
 */
export const charged = z.object({
  lines: z
    .array(
      z.object({ variantId: id, unitPriceCents: amount('A price'), taxRateId: id.nullable(), promoted: z.boolean() }),
    )
    .max(LIMITS.orderLines),
  tax: taxSettings,
  promotion: z.object({ id, kind: z.enum(['percent', 'fixed']), value: amount('The discount') }).nullable(),
});
export type Charged = z.infer<typeof charged>;

/** A line that the terms leave out keeps the price that it has. */
export function priceAsCharged<Line extends Charged['lines'][number] & { qty: number }>(
  lines: readonly Line[],
  terms: Charged,
  ownDiscount?: DiscountTerms | null,
) {
  const chargedLines = new Map(terms.lines.map((line) => [line.variantId, line]));
  return priceBasket({
    lines: lines.map((line) => ({ ...line, ...chargedLines.get(line.variantId) })),
    tax: terms.tax,
    discount: ownDiscount ?? (terms.promotion && { ...terms.promotion, covers: (line: Line) => line.promoted }),
  });
}
