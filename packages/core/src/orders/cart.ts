import { LIMITS } from '../calls/index';
import type { ListedVariant } from '../stock/index';
import type { TaxSettings } from '../stores/index';
import { priceBasket } from './pricing';

export interface CartLine {
  variant: ListedVariant;
  qty: number;
}
export type Cart = readonly CartLine[];

export const quantityIn = (cart: Cart, variantId: string) =>
  cart.find((line) => line.variant.id === variantId)?.qty ?? 0;

/** A quantity of zero takes the line out. */
export function withQuantity(cart: Cart, variant: ListedVariant, wanted: number): Cart {
  const qty = Math.min(wanted, LIMITS.unitsPerLine);
  if (qty <= 0) return cart.filter((line) => line.variant.id !== variant.id);
  if (quantityIn(cart, variant.id) === 0) return [...cart, { variant, qty }];
  return cart.map((line) => (line.variant.id === variant.id ? { variant, qty } : line));
}

export function priceCart(cart: Cart, tax: TaxSettings) {
  const lines = cart.map((line) => ({
    ...line,
    unitPriceCents: line.variant.priceCents,
    taxRateId: line.variant.taxRateId,
  }));
  return priceBasket({ lines, tax });
}
