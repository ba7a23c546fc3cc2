import { SALE_REVIEWERS } from '@retail-merchant/core/access';
import type { ClosedShift, Shift } from '@retail-merchant/core/till';
import Banknote from 'lucide-react-native/icons/banknote';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useAnswer, useCan, useFormat, useList } from '@/data';
import { Button, Empty, Figure, Halves, ListRow, Loaded, Page, PagedList, Pill, Screen, Section, Tabs } from '@/ui';
import { CashMoveSheet, CloseSheet, OpenSheet } from './forms';
import { HeldCash } from './held-cash';
import { CashEntries, differencePill, OtherTenders, ShiftSheet } from './ShiftSheet';

const VIEWS = [
  { value: 'now', label: 'Drawer' },
  { value: 'past', label: 'Past shifts' },
] as const;

export function TillScreen() {
  const can = useCan();
  const current = useAnswer('till.current', {});
  const [view, setView] = useState<'now' | 'past'>('now');
  const [sheet, setSheet] = useState<'open' | 'in' | 'out' | 'close'>();
  const [closed, setClosed] = useState<ClosedShift>();
  const dismiss = () => setSheet(undefined);

  const actions = current.data?.shift ? (
    <>
      <Halves>
        {can('orders') && <Button kind="secondary" label="Pay in" onPress={() => setSheet('in')} />}
        {can('refunds') && <Button kind="secondary" label="Pay out" onPress={() => setSheet('out')} />}
      </Halves>
      {can('orders') && <Button label="Count and close" onPress={() => setSheet('close')} />}
    </>
  ) : (
    can('orders') && <Button label="Open a shift" onPress={() => setSheet('open')} />
  );
  return (
    <Screen
      title="Cash-up"
      back="/more"
      band={can(SALE_REVIEWERS) && <Tabs label="Cash-up" choices={VIEWS} value={view} onChange={setView} />}
      footer={view === 'now' && current.data && can(['orders', 'refunds']) && actions}
    >
      {view === 'past' ? (
        <PastShifts onPick={setClosed} />
      ) : (
        <Loaded from={current}>{({ shift }) => <Drawer shift={shift} />}</Loaded>
      )}
      {sheet === 'open' && <OpenSheet onClose={dismiss} />}
      {(sheet === 'in' || sheet === 'out') && <CashMoveSheet way={sheet} onClose={dismiss} />}
      {sheet === 'close' && <CloseSheet onCounted={setClosed} onClose={dismiss} />}
      {closed && <ShiftSheet shift={closed} onClose={() => setClosed(undefined)} />}
    </Screen>
  );
}

function Drawer({ shift }: { shift: Shift | null }) {
  const { money, dateTime } = useFormat();
  return (
    <Page>
      <HeldCash />
      {shift ? (
        <>
          <Section title={`Shift ${shift.number} · ${shift.openedBy} · ${dateTime(shift.openedAt)}`}>
            <Figure label="Float" value={money(shift.floatCents)} />
            <CashEntries shift={shift} />
            <Figure label="Cash sales" value="Hidden until counted" />
          </Section>
          {shift.tenders.some((totals) => totals.takenCents || totals.refundedCents || totals.lateCents) && (
            <Section title="Not in the drawer">
              <OtherTenders shift={shift} />
            </Section>
          )}
        </>
      ) : (
        <Empty
          icon={Banknote}
          title="No shift is open"
          hint="Open one to check the drawer at the end of the day. You can sell without it."
        />
      )}
    </Page>
  );
}

function PastShifts({ onPick }: { onPick(shift: ClosedShift): void }) {
  const format = useFormat();
  return (
    <PagedList
      from={useList('till.shifts', {})}
      keyOf={(shift) => shift.id}
      empty={<Empty icon={History} title="No past shifts" hint="A shift is kept here once it is counted and closed." />}
      row={(shift) => (
        <ListRow
          title={`Shift ${shift.number} · ${shift.closedBy}`}
          subtitle={format.dateTime(shift.closedAt)}
          value={format.money(shift.countedCents)}
          trailing={<Pill {...differencePill(shift, format)} />}
          onPress={() => onPick(shift)}
        />
      )}
    />
  );
}
