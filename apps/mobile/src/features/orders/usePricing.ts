import { Refusal } from '@retail-merchant/core';
import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import {
  basketLinesOf,
  discountForPoints,
  pointsThatFit,
  type Cart,
  type DiscountTerms,
} from '@retail-merchant/core/orders';
import { priceWithOffers, type Promotion } from '@retail-merchant/core/promotions';
import type { WalkInReturn } from '@retail-merchant/core/returns';
import { addMilliseconds } from '@retail-merchant/core/time';
import { useAnswer, useCan, useStore } from '@/data';

/** By the server's clock as it was last heard, since the device's may be wrong. */
const serverTime = (heard: string | undefined, heardAtMs: number) =>
  heard ? addMilliseconds(heard, Date.now() - heardAtMs) : new Date().toISOString();

/** Goods that will come back when the sale is made, and pay towards it. */
export interface Exchange {
  returned: WalkInReturn;
  orderNumber: number;
  creditCents: number;
}

export interface Sale {
  cart: Cart;
  /** Without an id, they were added with no connection. */
  customer?: Customer | CustomerDetails | undefined;
  /** The promotion whose code was entered. */
  entered?: Promotion | undefined;
  discount?: DiscountTerms | undefined;
  /** At most. A smaller cart takes fewer. */
  spendPoints?: number | undefined;
  note?: string | undefined;
  exchange?: Exchange | undefined;
}

/** Prices a sale as the server will. A code that cannot apply leaves the price without it, and says why. */
export function usePricing() {
  const store = useStore();
  const { data, dataUpdatedAt } = useAnswer('promotions.forTill', {}, { enabled: useCan()('orders') });
  const now = () => serverTime(data?.at, dataUpdatedAt);
  function price({ cart, customer, entered, discount, spendPoints, exchange }: Sale) {
    const [at, lines] = [now(), basketLinesOf(cart)];
    const pointsSpent = spendPoints ? Math.min(spendPoints, pointsThatFit(lines, store.pointValueCents || 1)) : 0;
    function priceWith(promotions: Promotion[], own?: DiscountTerms) {
      const priced = priceWithOffers(
        { lines, tax: store.tax, discount: own },
        { promotions, at, hasCustomer: !!customer },
      );
      /** Below zero where an exchange leaves something to hand back. */
      const dueCents = priced.totalCents - (exchange?.creditCents ?? 0);
      return { ...priced, dueCents, pointsSpent, promotionName: priced.promotion?.name ?? null };
    }
    try {
      const holder = customer && 'id' in customer ? customer : null;
      const own = pointsSpent > 0 ? discountForPoints(pointsSpent, lines, holder, store) : discount;
      return { ...priceWith(entered ? [entered] : (data?.items ?? []), own), codeProblem: undefined };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...priceWith([]), codeProblem: error.message };
    }
  }
  return Object.assign(price, { now });
}

export type PricedSale = ReturnType<ReturnType<typeof usePricing>>;
