import { LIMITS } from '../calls/index';
import type { ListedVariant } from '../stock/index';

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

export const basketLinesOf = <
  Line extends { qty: number; variant: Pick<ListedVariant, 'priceCents' | 'taxRateId' | 'productId' | 'category'> },
>(
  lines: readonly Line[],
) =>
  lines.map((line) => {
    const { priceCents, taxRateId, productId, category } = line.variant;
    return Object.assign({}, line, { unitPriceCents: priceCents, taxRateId, productId, category });
  });
