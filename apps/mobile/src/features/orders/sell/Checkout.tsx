import { Unreachable } from '@retail-merchant/client';
import { sumOf } from '@retail-merchant/core/collections';
import type { Cart } from '@retail-merchant/core/orders';
import { countOf } from '@retail-merchant/core/text';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isRefusal, useFormat } from '@/data';
import { buzz } from '@/device/buzz';
import { Button, Figure, Halves, Notice } from '@/ui';
import { Adjustments } from '../Adjustments';
import type { Paying } from '../sale-request';
import { useSale } from '../useSale';
import { TILL_TENDERS } from '../words';
import { currentSale, refreshOffer, removeSold, useCart, useExtras } from './cart';
import { LastSale, type Made } from './LastSale';
import { OtherWaysToPay } from './OtherWaysToPay';

const UNSURE =
  'A code, points or an exchange needs a connection, and this sale may not be in. Try again: it will not be made twice.';

type Outcome = { made: Made; failure?: undefined } | { made?: undefined; failure: string };

export function Checkout({ onSold }: { onSold(): void }) {
  const { money } = useFormat();
  const [cart, extras] = [useCart(), useExtras()];
  const { sell, paying, price, abandon } = useSale();
  useEffect(() => useCart.subscribe((lines) => lines.length === 0 && abandon()), [abandon]);
  /** What became of the last try. It stands until the cart changes. */
  const [last, setLast] = useState<Outcome & { cart: Cart }>();
  const report = (outcome: Outcome) => setLast({ ...outcome, cart: useCart.getState() });

  async function pay({ tender, ...details }: Paying) {
    const sale = currentSale();
    try {
      const order = await sell(sale, tender, details);
      if (!order) return;
      buzz();
      removeSold(order.lines);
      report({ made: { order, exchangedFrom: sale.exchange?.returned.orderId } });
      onSold();
    } catch (error) {
      if (!isRefusal(error, 'PAYMENT_MISMATCH'))
        return report({ failure: error instanceof Unreachable ? UNSURE : (error as Error).message });
      await refreshOffer().catch(() => undefined);
      report({ failure: 'A price has changed, so nothing was sold. Check the new total.' });
    }
  }

  // A sale redraws this several times on its way, which need not reach the rows that are given these.
  const latestPay = useRef(pay);
  useEffect(() => void (latestPay.current = pay));
  const payAnotherWay = useCallback((how: Paying) => void latestPay.current(how), []);
  const forgetLast = useCallback(() => setLast(undefined), []);

  const priced = price({ cart, ...extras });
  const { dueCents } = priced;
  const { exchange } = extras;
  const { made, failure } = (last?.cart === cart && last) || {};
  const isEmpty = cart.length === 0;
  const items = countOf(
    sumOf(cart, (line) => line.qty),
    'item',
  );
  return (
    <>
      {made && !exchange && <LastSale {...made} onVoided={forgetLast} />}
      <Notice>{failure}</Notice>
      <Notice tone="warning">{!isEmpty && !failure && priced.codeProblem}</Notice>
      <Adjustments of={priced} />
      {exchange && <Figure label={`Coming back from #${exchange.orderNumber}`} value={money(-exchange.creditCents)} />}
      {(!isEmpty || !made || exchange) && (
        <Figure
          strong
          label={exchange ? (dueCents < 0 ? 'To hand back' : 'To pay') : items}
          value={money(Math.abs(dueCents))}
        />
      )}
      {dueCents > 0 && <OtherWaysToPay dueCents={dueCents} onPay={payAnotherWay} />}
      {exchange && dueCents <= 0 ? (
        <Button
          label={isEmpty ? 'Add the new items' : 'Exchange'}
          disabled={isEmpty}
          busy={!!paying}
          onPress={() => pay({ tender: 'cash' })}
        />
      ) : (
        <Halves>
          {TILL_TENDERS.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              icon={value === 'cash' ? Banknote : CreditCard}
              busy={paying === value}
              disabled={isEmpty}
              onPress={() => pay({ tender: value })}
            />
          ))}
        </Halves>
      )}
    </>
  );
}
