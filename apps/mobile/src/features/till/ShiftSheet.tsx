import { TENDER_NAMES } from '@retail-merchant/core/orders';
import { netOf, type CashEntry, type ClosedShift, type Shift } from '@retail-merchant/core/till';
import { useFormat, type Format } from '@/data';
import { Column, Figure, Heading, Notice, Rule, Sheet, Text, type PillProps } from '@/ui';

const ENTRY_WORDS: Record<CashEntry['kind'], string> = {
  paid_in: 'Paid in:',
  paid_out: 'Paid out:',
  handover: 'Handed over by',
};

export function differencePill({ differenceCents }: ClosedShift, { money }: Format): Required<PillProps> {
  if (differenceCents === 0) return { label: 'Exact', tone: 'success' };
  const amount = money(Math.abs(differenceCents));
  return differenceCents < 0
    ? { label: `${amount} short`, tone: 'danger' }
    : { label: `${amount} over`, tone: 'warning' };
}

export function CashEntries({ shift }: { shift: Shift }) {
  const { money, time } = useFormat();
  return shift.entries.map(({ id, kind, note, amountCents, memberName, at }) => (
    <Column key={id}>
      <Figure label={`${ENTRY_WORDS[kind]} ${note}`} value={money(amountCents)} />
      <Text type="caption" ink="muted">{`${time(at)} · ${memberName}`}</Text>
    </Column>
  ));
}

export function OtherTenders({ shift }: { shift: Shift }) {
  const { money } = useFormat();
  return shift.tenders
    .filter(({ tender }) => tender !== 'cash')
    .map((totals) => {
      const { tender, takenCents, refundedCents, lateCents } = totals;
      const parts = [
        `${money(takenCents)} taken`,
        refundedCents && `${money(refundedCents)} refunded`,
        lateCents && `${money(lateCents)} late`,
      ].filter(Boolean);
      return (
        <Column key={tender}>
          <Figure label={TENDER_NAMES[tender]} value={money(netOf(totals))} />
          {parts.length > 1 && (
            <Text type="caption" ink="muted">
              {parts.join(', ')}
            </Text>
          )}
        </Column>
      );
    });
}

export function ShiftSheet({ shift, onClose }: { shift: ClosedShift; onClose(): void }) {
  const format = useFormat();
  const { money, dateTime } = format;
  const {
    takenCents = 0,
    refundedCents = 0,
    lateCents = 0,
  } = shift.tenders.find(({ tender }) => tender === 'cash') ?? {};
  const { label, tone } = differencePill(shift, format);
  return (
    <Sheet title={`Shift ${shift.number}`} onClose={onClose}>
      <Notice tone={tone}>{`The drawer is ${shift.differenceCents === 0 ? 'exact' : label}.`}</Notice>
      <Notice tone="neutral">
        {lateCents !== 0 &&
          `${money(-lateCents)} of the difference is a late entry, which evens out an earlier shift’s count.`}
      </Notice>
      <Column gap={2}>
        <Figure label="Float" value={money(shift.floatCents)} />
        <Figure label="Cash sales" value={money(takenCents)} />
        {refundedCents > 0 && <Figure label="Cash refunds" value={money(-refundedCents)} />}
        {lateCents !== 0 && <Figure label="Late, from an earlier shift" value={money(lateCents)} />}
        <CashEntries shift={shift} />
        <Rule />
        <Figure strong label="Expected" value={money(shift.expectedCents)} />
        <Figure strong label="Counted" value={money(shift.countedCents)} />
        <Figure strong label="Difference" value={money(shift.differenceCents)} />
      </Column>
      <Column gap={2}>
        <Heading>Not in the drawer</Heading>
        <OtherTenders shift={shift} />
      </Column>
      <Notice tone="neutral">{shift.note}</Notice>
      <Text type="caption" ink="muted">
        {`Opened by ${shift.openedBy}, ${dateTime(shift.openedAt)}\nClosed by ${shift.closedBy}, ${dateTime(shift.closedAt)}`}
      </Text>
    </Sheet>
  );
}
