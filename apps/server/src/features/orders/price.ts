import { invalid, LIMITS } from '@retail-merchant/core';
import type { Customer } from '@retail-merchant/core/customers';
import {
  basketLinesOf,
  discountForPoints,
  priceAsCharged,
  type Charged,
  type DiscountTerms,
} from '@retail-merchant/core/orders';
import { covers, priceWithOffers } from '@retail-merchant/core/promotions';
import { addMilliseconds, HOUR_MS } from '@retail-merchant/core/time';
import type { StoreReading } from '../../platform/index';
import { loadPromotion, promotionsFor } from '../promotions/index';
import type { ListedVariantRow } from '../stock/index';

export interface Wanted {
  variant: ListedVariantRow;
  qty: number;
}

export interface Terms {
  customer: Customer | null;
  promotionCode?: string | null | undefined;
  discount?: DiscountTerms | null | undefined;
  spendPoints?: number | null | undefined;
  charged?: Charged | undefined;
}

export function requireSaneTotal(...subtotalsCents: number[]) {
  if (Math.max(...subtotalsCents) > LIMITS.amountCents) throw invalid('This order’s total is too large.', 'lines');
}

/** By the server's prices, unless a till has already taken another amount. Then that stands, and is put up for review. */
export async function priceOrder(
  context: StoreReading,
  wanted: readonly Wanted[],
  { customer, promotionCode, discount: manualDiscount, spendPoints, charged }: Terms,
  at: string,
) {
  if ([promotionCode, manualDiscount, spendPoints].filter(Boolean).length > 1)
    throw invalid('An order has one discount: a code, a manual discount or points.', 'discount');
  const { tax } = context.store;
  const basketLines = basketLinesOf(wanted);
  const discount = spendPoints ? discountForPoints(spendPoints, basketLines, customer, context.store) : manualDiscount;
  const promotions = discount ? [] : await promotionsFor(context, promotionCode, at);
  const { promotion, ...offered } = priceWithOffers(
    { lines: basketLines, tax, discount },
    { promotions, at, hasCustomer: !!customer },
  );
  const lines = offered.lines.map((line) => ({
    variantId: line.variant.id,
    promoted: !!promotion && covers(promotion, line),
    ...line,
  }));
  const current = { tax, promotion, discount, review: null as { expectedCents: number } | null, ...offered, lines };

  const asCharged = charged && priceAsCharged(lines, charged, discount);
  requireSaneTotal(current.subtotalCents, asCharged?.subtotalCents ?? 0);
  if (!asCharged) return current;

  const review = { expectedCents: current.totalCents };
  const isAlike = asCharged.lines.every((line, position) => line.totalCents === lines[position]?.totalCents);
  if (isAlike) return { ...current, review: addMilliseconds(at, HOUR_MS) < context.now ? review : null };
  return {
    ...asCharged,
    tax: charged.tax,
    discount,
    promotion: discount ? null : charged.promotion && (await loadPromotion(context, charged.promotion.id)),
    review,
  };
}
