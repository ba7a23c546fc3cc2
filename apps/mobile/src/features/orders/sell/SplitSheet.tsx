import { amount } from '@retail-merchant/core';
import { TENDERS, type Tender } from '@retail-merchant/core/orders';
import { useState } from 'react';
import { optionalAmount, useFormat, useStore } from '@/data';
import { Button, Figure, Notice, Sheet, TextField } from '@/ui';
import type { Paying } from '../sale-request';

const LABELS: Record<Tender, string> = { cash: 'Cash given', card: 'Card', other: 'Other' };
const NOTHING_TYPED: Record<Tender, string> = { cash: '', card: '', other: '' };

interface SplitSheetProps {
  /** Closed, it keeps what was typed, in case the sale is refused. */
  isOpen: boolean;
  dueCents: number;
  onPay(paying: Paying): void;
  onClose(): void;
}

/** An amount for each tender. Only cash can pass what is due, and the rest of it is change. */
export function SplitSheet({ isOpen, ...props }: SplitSheetProps) {
  const [typed, setTyped] = useState(NOTHING_TYPED);
  return (
    isOpen && <Amounts {...props} typed={typed} onType={(tender, text) => setTyped({ ...typed, [tender]: text })} />
  );
}

interface AmountsProps extends Omit<SplitSheetProps, 'isOpen'> {
  typed: Record<Tender, string>;
  onType(tender: Tender, text: string): void;
}

function Amounts({ dueCents, typed, onType, onPay, onClose }: AmountsProps) {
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
