import { amount } from '@retail-merchant/core';
import { decimalsOf } from '@retail-merchant/core/money';
import { likelyCashAmounts, TENDERS, type Tender } from '@retail-merchant/core/orders';
import { memo, useState } from 'react';
import { optionalAmount, useFormat, useStore } from '@/data';
import { Button, Chip, Figure, Notice, Row, Sheet, TextField } from '@/ui';
import type { Paying } from '../sale-request';

const LABELS: Record<Tender, string> = { cash: 'Cash given', card: 'Card', other: 'Other' };
const NOTHING_TYPED: Record<Tender, string> = { cash: '', card: '', other: '' };

interface PayProps {
  dueCents: number;
  onPay(paying: Paying): void;
}

/** The sums that a customer is likely to hand over, each a sale in one tap, and a sheet for everything else. */
export const OtherWaysToPay = memo(function OtherWaysToPay({ dueCents, onPay }: PayProps) {
  const { money } = useFormat();
  const likely = likelyCashAmounts(dueCents, decimalsOf(useStore().currency));
  const [isSplitting, setSplitting] = useState(false);
  // Kept here, so that it is still there if the sale is refused.
  const [typed, setTyped] = useState(NOTHING_TYPED);
  return (
    <Row gap={2} wrap role="group" aria-label="Cash given">
      {likely.map((cashGivenCents, at) => (
        <Chip grow key={at} label={money(cashGivenCents)} onPress={() => onPay({ tender: 'cash', cashGivenCents })} />
      ))}
      <Chip grow label="Other, split" onPress={() => setSplitting(true)} />
      {isSplitting && (
        <SplitSheet
          dueCents={dueCents}
          onPay={onPay}
          typed={typed}
          onType={(tender, text) => setTyped({ ...typed, [tender]: text })}
          onClose={() => setSplitting(false)}
        />
      )}
    </Row>
  );
});

interface SplitSheetProps extends PayProps {
  typed: Record<Tender, string>;
  onType(tender: Tender, text: string): void;
  onClose(): void;
}

/** An amount for each tender. Only cash can pass what is due, and the rest of it is change. */
function SplitSheet({ dueCents, typed, onType, onPay, onClose }: SplitSheetProps) {
  const { money, amountText } = useFormat();
  const schema = optionalAmount(useStore().currency, amount('The amount'));
  const errorOf = (tender: Tender) => schema.safeParse(typed[tender]).error?.issues[0]?.message;
  const centsOf = (tender: Tender) => schema.safeParse(typed[tender]).data ?? 0;
  const cashDueCents = dueCents - centsOf('card') - centsOf('other');
  const leftCents = cashDueCents - centsOf('cash');
  const isCashNeedless = cashDueCents === 0 && centsOf('cash') > 0;
  const isReady = leftCents <= 0 && cashDueCents >= 0 && !isCashNeedless && !TENDERS.some(errorOf);

  function pay() {
    if (!isReady) return;
    const parts = (['card', 'other'] as const).map((tender) => ({ tender, amountCents: centsOf(tender) }));
    onClose();
    onPay({
      tender: 'cash',
      parts: parts.filter((part) => part.amountCents > 0),
      cashGivenCents: centsOf('cash') || undefined,
    });
  }

  const footer = (
    <>
      {cashDueCents < 0 || isCashNeedless ? (
        <Notice>{`That is ${money(-leftCents)} too much. Only cash that is needed gets change.`}</Notice>
      ) : (
        <Figure strong label={leftCents > 0 ? 'Left to pay' : 'Change'} value={money(Math.abs(leftCents))} />
      )}
      <Button label="Sell" disabled={!isReady} onPress={pay} />
    </>
  );
  return (
    <Sheet title={`Take ${money(dueCents)}`} onClose={onClose} footer={footer}>
      {TENDERS.map((tender) => (
        <TextField
          key={tender}
          label={LABELS[tender]}
          inputMode="decimal"
          autoFocus={tender === 'cash'}
          value={typed[tender]}
          error={errorOf(tender)}
          onChangeText={(text) => onType(tender, text)}
          onSubmitEditing={pay}
          trailing={
            leftCents > 0 &&
            typed[tender] === '' && (
              <Button kind="quiet" label={`Rest by ${tender}`} onPress={() => onType(tender, amountText(leftCents))} />
            )
          }
        />
      ))}
    </Sheet>
  );
}
