import type { Customer } from '@retail-merchant/core/customers';
import { quantityIn, withQuantity, type Cart, type CartLine } from '@retail-merchant/core/orders';
import type { ListedVariant } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import { create } from 'zustand';
import { callServer, useSession } from '@/data';
import type { Exchange, Sale } from '../usePricing';

/** Outside React, so that a tap redraws one tile and the total, not the whole grid. */
export const useCart = create<Cart>(() => []);

export const useExtras = create<Omit<Sale, 'cart'>>(() => ({}));
const clearExtras = () => useExtras.setState({}, true);

const change = (edit: (cart: Cart) => Cart) => useCart.setState(edit, true);

export function clearCart() {
  change(() => []);
  clearExtras();
}

export const currentSale = (): Sale => ({ cart: useCart.getState(), ...useExtras.getState() });

export function loadSale({ cart, ...extras }: Sale) {
  change(() => cart);
  useExtras.setState(extras, true);
}

/** An order has one discount, so each takes the place of the others. */
export const setDiscount = (chosen: Pick<Sale, 'entered' | 'discount' | 'spendPoints'>) =>
  useExtras.setState({ entered: undefined, discount: undefined, spendPoints: undefined, ...chosen });

export const setCustomer = (customer: Sale['customer']) => useExtras.setState({ customer, spendPoints: undefined });

export function startExchange(exchange: Exchange, customer: Customer | null) {
  setCustomer(customer ?? undefined);
  useExtras.setState({ exchange });
  router.dismissTo('/sell');
}

export const setQuantity = (variant: ListedVariant, qty: number) => change((cart) => withQuantity(cart, variant, qty));
export const addToCart = (variant: ListedVariant, units = 1) =>
  change((cart) => withQuantity(cart, variant, quantityIn(cart, variant.id) + units));

/** Takes out what was sold and no more: the next customer's first item may be in already. */
export function removeSold(sold: readonly { variantId: string; qty: number }[]) {
  clearExtras();
  const soldOf = (variantId: string) => sold.find((line) => line.variantId === variantId)?.qty ?? 0;
  change((cart) =>
    cart.map(({ variant, qty }) => ({ variant, qty: qty - soldOf(variant.id) })).filter(({ qty }) => qty > 0),
  );
}

export async function refreshOffer() {
  const code = useExtras.getState().entered?.code;
  if (code) useExtras.setState({ entered: (await callServer('promotions.forTill', { code })).items[0] });
}

/** Keeps the cart at the catalog's prices, so that what is shown is what the store asks now. */
export function followPrices(current: (variantId: string) => ListedVariant | undefined) {
  function isStale({ variant }: CartLine) {
    const { priceCents, taxRateId } = current(variant.id) ?? variant;
    return priceCents !== variant.priceCents || taxRateId !== variant.taxRateId;
  }
  if (useCart.getState().some(isStale))
    change((cart) => cart.map(({ variant, qty }) => ({ variant: current(variant.id) ?? variant, qty })));
}

useSession.subscribe((session, before) => {
  if (session.storeId !== before.storeId) clearCart();
});
