import { conflict } from '../calls/index';
import { sumOf } from '../collections/index';
import { decimalsOf } from '../money/index';
import { priceBasket, type Basket, type BasketLine, type DiscountTerms, type PricedBasket } from '../orders/pricing';
import { fold } from '../text/index';
import type { Promotion } from './contract';

type Terms = Omit<Promotion, 'status'>;

export function statusAt(
  { startsAt, endsAt, usageLimit, usedCount, paused }: Terms,
  instant: string,
): Promotion['status'] {
  if (instant >= endsAt) return 'ended';
  if (usageLimit !== null && usedCount >= usageLimit) return 'used_up';
  if (paused) return 'paused';
  return instant < startsAt ? 'scheduled' : 'active';
}

const WHY_NOT = {
  ended: ['PROMOTION_EXPIRED', 'has expired'],
  used_up: ['PROMOTION_USED_UP', 'is used up'],
  paused: ['PROMOTION_PAUSED', 'is paused'],
  scheduled: ['PROMOTION_NOT_STARTED', 'has not started yet'],
} as const;

export function refuseCode(code: string, message: string) {
  return conflict(code, message, { fields: { promotionCode: message } });
}

export function requireActive(promotion: Terms, instant: string) {
  const status = statusAt(promotion, instant);
  if (status !== 'active') throw refuseCode(WHY_NOT[status][0], `The code ${promotion.code} ${WHY_NOT[status][1]}.`);
}

export interface PromotableLine extends BasketLine {
  productId: string;
  category: string;
}

export function covers({ scope, targetIds }: Terms, line: PromotableLine): boolean {
  if (scope === 'products') return targetIds.includes(line.productId);
  return scope === 'all' || targetIds.some((category) => fold(category) === fold(line.category));
}

export const discountOf = ({ type, value }: Terms): DiscountTerms => ({
  kind: type === 'fixed' ? 'fixed' : 'percent',
  value: type === 'loyalty' ? 0 : value,
});

/** For each whole unit of the currency. */
export const pointsFor = (spentCents: number, pointsPerUnit: number, currency: string) =>
  Math.floor(spentCents / 10 ** decimalsOf(currency)) * pointsPerUnit;

export interface Offers {
  /** Those that need no code, or the one whose code was entered. */
  promotions: readonly Terms[];
  at: string;
  hasCustomer: boolean;
}

/**
 * Prices a basket with its one promotion. An entered code wins, and is refused with the reason if it cannot apply.
 * Otherwise the discount that saves most applies, and failing that the loyalty promotion that earns most.
 * A basket that has a discount of its own takes no promotion.
 */
export function priceWithOffers<Line extends PromotableLine>(
  basket: Basket<Line>,
  { promotions, at, hasCustomer }: Offers,
): PricedBasket<Line> & { promotion: Terms | null } {
  let best = { ...priceBasket(basket), promotion: null as Terms | null, pointsWorth: 0 };
  for (const promotion of basket.discount ? [] : promotions) {
    const { type, code } = promotion;
    const isCovered = (line: Line) => covers(promotion, line);
    if (code) requireUsable(promotion, basket.lines.some(isCovered), at, hasCustomer);
    else if (statusAt(promotion, at) !== 'active' || (type === 'loyalty' && !hasCustomer)) continue;

    const priced = priceBasket({
      ...basket,
      discount: type === 'loyalty' ? undefined : { ...discountOf(promotion), covers: isCovered },
    });
    const pointsWorth =
      (promotion.pointsPerUnit ?? 0) * sumOf(priced.lines.filter(isCovered), (line) => line.totalCents);
    const isBetter = (priced.discountCents - best.discountCents || pointsWorth - best.pointsWorth) > 0;
    if (code || isBetter) best = { ...priced, promotion, pointsWorth };
  }
  return best;
}

function requireUsable(promotion: Terms, coversAnything: boolean, at: string, hasCustomer: boolean) {
  requireActive(promotion, at);
  if (!coversAnything)
    throw refuseCode('PROMOTION_NOT_APPLICABLE', `Nothing in the basket qualifies for the code ${promotion.code}.`);
  if (promotion.type === 'loyalty' && !hasCustomer) {
    throw refuseCode(
      'PROMOTION_NEEDS_CUSTOMER',
      `The code ${promotion.code} earns points, so the sale needs a customer.`,
    );
  }
}

export function describeReward(
  { type, value, pointsPerUnit }: Pick<Terms, 'type' | 'value'> & { pointsPerUnit?: number | null | undefined },
  money: (cents: number) => string,
) {
  return type === 'loyalty' ? `${pointsPerUnit}× points` : `${type === 'fixed' ? money(value) : `${value}%`} off`;
}
