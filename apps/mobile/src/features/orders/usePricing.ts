import { Refusal } from '@retail-merchant/core';
import type { Customer } from '@retail-merchant/core/customers';
import { basketLinesOf, type Cart } from '@retail-merchant/core/orders';
import { priceWithOffers, type Promotion } from '@retail-merchant/core/promotions';
import { addMilliseconds } from '@retail-merchant/core/time';
import { useAnswer, useCan, useStore } from '@/data';

export interface Sale {
  cart: Cart;
  customer?: Customer | undefined;
  /** The promotion whose code was entered. */
  entered?: Promotion | undefined;
}

/** Prices a sale as the server will. A code that cannot apply leaves the price without it, and says why. */
export function usePricing() {
  const { tax } = useStore();
  const { data, dataUpdatedAt } = useAnswer('promotions.forTill', {}, { enabled: useCan()('orders') });
  return function price({ cart, customer, entered }: Sale) {
    // By the server's clock, since the device's may be wrong.
    const at = data ? addMilliseconds(data.at, Date.now() - dataUpdatedAt) : new Date().toISOString();
    const priceWith = (promotions: Promotion[]) =>
      priceWithOffers({ lines: basketLinesOf(cart), tax }, { promotions, at, hasCustomer: !!customer });
    try {
      return { ...priceWith(entered ? [entered] : (data?.items ?? [])), codeProblem: undefined };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...priceWith([]), codeProblem: error.message };
    }
  };
}
