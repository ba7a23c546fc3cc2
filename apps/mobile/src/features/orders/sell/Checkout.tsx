import { Unreachable } from '@retail-merchant/client';
import { sumOf } from '@retail-merchant/core/collections';
import { decimalsOf } from '@retail-merchant/core/money';
import { likelyCashAmounts, type Cart } from '@retail-merchant/core/orders';
import { countOf } from '@retail-merchant/core/text';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, useState } from 'react';
import { isRefusal, useFormat, useStore } from '@/data';
import { buzz } from '@/device/buzz';
import { Button, Chip, Figure, Halves, Notice, Row } from '@/ui';
import { Adjustments } from '../Adjustments';
import type { Paying } from '../sale-request';
import { useSale } from '../useSale';
import { TILL_TENDERS } from '../words';
import { currentSale, refreshOffer, removeSold, useCart, useExtras } from './cart';
import { LastSale, type Made } from './LastSale';
import { SplitSheet } from './SplitSheet';

const UNSURE =
  'A code, points or an exchange needs a connection, and this sale may not be in. Try again: it will not be made twice.';

type Outcome = { made: Made; failure?: undefined } | { made?: undefined; failure: string };

export function Checkout({ onSold }: { onSold(): void }) {
  const { money } = useFormat();
  const decimals = decimalsOf(useStore().currency);
  const [cart, extras] = [useCart(), useExtras()];
  const { sell, paying, price, abandon } = useSale();
  useEffect(() => useCart.subscribe((lines) => lines.length === 0 && abandon()), [abandon]);
  const [isSplitting, setSplitting] = useState(false);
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
      {made && !exchange && <LastSale {...made} onVoided={() => setLast(undefined)} />}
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
      {dueCents > 0 && (
        <Row gap={2} wrap role="group" aria-label="Cash given">
          {likelyCashAmounts(dueCents, decimals).map((cashGivenCents) => (
            <Chip
              grow
              key={cashGivenCents}
              label={money(cashGivenCents)}
              onPress={() => void pay({ tender: 'cash', cashGivenCents })}
            />
          ))}
          <Chip grow label="Other, split" onPress={() => setSplitting(true)} />
        </Row>
      )}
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
      {dueCents > 0 && (
        <SplitSheet
          isOpen={isSplitting}
          dueCents={dueCents}
          onPay={(how) => void pay(how)}
          onClose={() => setSplitting(false)}
        />
      )}
    </>
  );
}
