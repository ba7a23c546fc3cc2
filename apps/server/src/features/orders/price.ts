import { invalid, LIMITS } from '@retail-merchant/core';
import { basketLinesOf, priceAsCharged, type Charged } from '@retail-merchant/core/orders';
import { covers, priceWithOffers } from '@retail-merchant/core/promotions';
import { addMilliseconds, HOUR_MS } from '@retail-merchant/core/time';
import type { StoreReading } from '../../platform/index';
import { loadPromotion, promotionsFor } from '../promotions/index';
import type { ListedVariantRow } from '../stock/index';

export interface Wanted {
  variant: ListedVariantRow;
  qty: number;
}

interface Terms {
  at: string;
  hasCustomer: boolean;
  promotionCode?: string | null | undefined;
  charged?: Charged | undefined;
}

/** By the server's prices, unless a till has already taken another amount. Then that stands, and is put up for review. */
export async function priceOrder(
  context: StoreReading,
  wanted: readonly Wanted[],
  { at, hasCustomer, promotionCode, charged }: Terms,
) {
  const { tax } = context.store;
  const promotions = await promotionsFor(context, promotionCode, at);
  const { promotion, ...offered } = priceWithOffers(
    { lines: basketLinesOf(wanted), tax },
    { promotions, at, hasCustomer },
  );
  const lines = offered.lines.map((line) => ({
    ...line,
    variantId: line.variant.id,
    promoted: !!promotion && covers(promotion, line),
  }));
  const current = { ...offered, lines, tax, promotion, review: null as { expectedCents: number } | null };

  const asCharged = charged && priceAsCharged(lines, charged);
  if (Math.max(current.subtotalCents, asCharged?.subtotalCents ?? 0) > LIMITS.amountCents)
    throw invalid('This order’s total is too large.', 'lines');
  if (!asCharged) return current;

  const review = { expectedCents: current.totalCents };
  const isAlike = asCharged.lines.every((line, position) => line.totalCents === lines[position]?.totalCents);
  if (isAlike) return { ...current, review: addMilliseconds(at, HOUR_MS) < context.now ? review : null };
  return {
    ...asCharged,
    tax: charged.tax,
    promotion: charged.promotion && (await loadPromotion(context, charged.promotion.id)),
    review,
  };
}
