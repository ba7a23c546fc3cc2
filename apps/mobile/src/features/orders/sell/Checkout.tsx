import { Unreachable } from '@retail-merchant/client';
import { sumOf } from '@retail-merchant/core/collections';
import type { Cart, Tender } from '@retail-merchant/core/orders';
import { countOf } from '@retail-merchant/core/text';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, useState } from 'react';
import { isRefusal, useFormat, useStore } from '@/data';
import { buzz } from '@/device/buzz';
import { Button, Figure, Halves, Notice } from '@/ui';
import { describeSold, useSale } from '../useSale';
import { TILL_TENDERS } from '../words';
import { refreshOffer, removeSold, useCart, useExtras } from './cart';

const UNSURE =
  'A sale with a code needs a connection, and this one may not be in. Try again: it will not be made twice.';

export function Checkout({ onSold }: { onSold(): void }) {
  const { money } = useFormat();
  const { tax } = useStore();
  const [cart, extras] = [useCart(), useExtras()];
  const { sell, paying, price, abandon } = useSale();
  useEffect(() => useCart.subscribe((lines) => lines.length === 0 && abandon()), [abandon]);
  /** What became of the last try. It stands until the cart changes. */
  const [outcome, setOutcome] = useState<{ cart: Cart; tone: 'success' | 'danger'; message: string }>();
  const report = (tone: 'success' | 'danger', message: string) =>
    setOutcome({ cart: useCart.getState(), tone, message });

  async function pay(tender: Tender) {
    try {
      const order = await sell({ cart: useCart.getState(), ...extras }, tender);
      if (!order) return;
      buzz();
      removeSold(order.lines);
      report('success', `Sold for ${money(order.totalCents)} · ${describeSold(order)}`);
      onSold();
    } catch (error) {
      if (!isRefusal(error, 'PAYMENT_MISMATCH'))
        return report('danger', error instanceof Unreachable ? UNSURE : (error as Error).message);
      await refreshOffer().catch(() => undefined);
      report('danger', 'A price has changed, so nothing was sold. Check the new total.');
    }
  }

  const priced = price({ cart, ...extras });
  const current = outcome?.cart === cart ? outcome : undefined;
  return (
    <>
      {current && <Notice tone={current.tone}>{current.message}</Notice>}
      <Notice tone="warning">{cart.length > 0 && !current && priced.codeProblem}</Notice>
      {priced.promotion && priced.discountCents > 0 && (
        <Figure label={priced.promotion.name} value={money(-priced.discountCents)} />
      )}
      {!tax.pricesIncludeTax && priced.taxCents > 0 && <Figure label="Tax" value={money(priced.taxCents)} />}
      {(cart.length > 0 || !current) && (
        <Figure
          strong
          label={countOf(
            sumOf(cart, (line) => line.qty),
            'item',
          )}
          value={money(priced.totalCents)}
        />
      )}
      <Halves>
        {TILL_TENDERS.map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            icon={value === 'cash' ? Banknote : CreditCard}
            busy={paying === value}
            disabled={cart.length === 0}
            onPress={() => pay(value)}
          />
        ))}
      </Halves>
    </>
  );
}
