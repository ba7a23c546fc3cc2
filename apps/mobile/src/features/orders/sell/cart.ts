import { quantityIn, withQuantity, type Cart, type OrderLine } from '@retail-merchant/core/orders';
import type { ListedVariant } from '@retail-merchant/core/stock';
import { create } from 'zustand';
import { callServer, useSession } from '@/data';

/** Outside React, so that a tap redraws one tile and the total, not the whole grid. */
export const useCart = create<Cart>(() => []);

const change = (edit: (cart: Cart) => Cart) => useCart.setState(edit, true);

export const clearCart = () => change(() => []);
export const setQuantity = (variant: ListedVariant, qty: number) => change((cart) => withQuantity(cart, variant, qty));
export const addToCart = (variant: ListedVariant, units = 1) =>
  change((cart) => withQuantity(cart, variant, quantityIn(cart, variant.id) + units));

/** Takes out what was sold and no more: the next customer's first item may be in already. */
export function removeSold(sold: readonly OrderLine[]) {
  const soldOf = (variantId: string) => sold.find((line) => line.variantId === variantId)?.qty ?? 0;
  change((cart) =>
    cart.map(({ variant, qty }) => ({ variant, qty: qty - soldOf(variant.id) })).filter(({ qty }) => qty > 0),
  );
}

export async function refreshPrices() {
  const { items } = await callServer('variants.get', { ids: useCart.getState().map(({ variant }) => variant.id) });
  change((cart) =>
    cart.map(({ variant, qty }) => ({ variant: items.find(({ id }) => id === variant.id) ?? variant, qty })),
  );
}

useSession.subscribe((session, before) => {
  if (session.storeId !== before.storeId) clearCart();
});
