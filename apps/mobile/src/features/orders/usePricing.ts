import { Refusal } from '@retail-merchant/core';
import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import { basketLinesOf, type Cart } from '@retail-merchant/core/orders';
import { priceWithOffers, type Promotion } from '@retail-merchant/core/promotions';
import { addMilliseconds } from '@retail-merchant/core/time';
import { useAnswer, useCan, useStore } from '@/data';

/** By the server's clock as it was last heard, since the device's may be wrong. */
const serverTime = (heard: string | undefined, heardAtMs: number) =>
  heard ? addMilliseconds(heard, Date.now() - heardAtMs) : new Date().toISOString();

export interface Sale {
  cart: Cart;
  /** Without an id, they were added with no connection. */
  customer?: Customer | CustomerDetails | undefined;
  /** The promotion whose code was entered. */
  entered?: Promotion | undefined;
}

/** Prices a sale as the server will. A code that cannot apply leaves the price without it, and says why. */
export function usePricing() {
  const { tax } = useStore();
  const { data, dataUpdatedAt } = useAnswer('promotions.forTill', {}, { enabled: useCan()('orders') });
  const now = () => serverTime(data?.at, dataUpdatedAt);
  function price({ cart, customer, entered }: Sale) {
    const at = now();
    const priceWith = (promotions: Promotion[]) =>
      priceWithOffers({ lines: basketLinesOf(cart), tax }, { promotions, at, hasCustomer: !!customer });
    try {
      return { ...priceWith(entered ? [entered] : (data?.items ?? [])), codeProblem: undefined };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...priceWith([]), codeProblem: error.message };
    }
  }
  return Object.assign(price, { now });
}
