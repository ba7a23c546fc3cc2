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
import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { useEffect, useState } from 'react';
import { useAnswer, useCan, useStore } from '@/data';

const NO_OFFERS: Promotion[] = [];
const LONGEST_WAIT_MS = 20 * DAY_MS;
/** Timers may fire a moment early. */
const TIMER_SLACK_MS = 20;

/** By the server's clock as it was last heard, since the device's may be wrong. */
const serverTime = (heard: string | undefined, heardAtMs: number) =>
  heard ? addMilliseconds(heard, Date.now() - heardAtMs) : new Date().toISOString();

/** Drops each offer as it ends, and redraws as one starts, so that the total on screen is the one that is charged. */
function useOffersOnTime(offers: Promotion[] = NO_OFFERS, now: () => string) {
  const [turnedAt, setTurnedAt] = useState('');
  useEffect(() => {
    const at = now();
    const [next] = offers
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
      .filter((turn) => turn > at && turn > turnedAt)
      .sort();
    // A timer cannot wait for much longer, and offers are fetched again well before.
    if (!next || next > addMilliseconds(at, LONGEST_WAIT_MS)) return;
    const timer = setTimeout(() => setTurnedAt(next), Date.parse(next) - Date.parse(at) + TIMER_SLACK_MS);
    return () => clearTimeout(timer);
  }, [offers, now, turnedAt]);
  return offers.filter(({ endsAt }) => endsAt > turnedAt);
}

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
  const offers = useOffersOnTime(data?.items, now);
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
      return { ...priceWith(entered ? [entered] : offers, own), codeProblem: undefined };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...priceWith([]), codeProblem: error.message };
    }
  }
  return Object.assign(price, { now });
}

export type PricedSale = ReturnType<ReturnType<typeof usePricing>>;
