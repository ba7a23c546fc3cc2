import type { PreviewRow } from '@retail-merchant/core/imports';
import { countOf } from '@retail-merchant/core/text';
import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useFormat } from '@/data';
import { Button, Column, Empty, Halves, List, Notice, Progress, Screen, Tabs } from '@/ui';
import type { StepProps } from './subject';
import type { ImportCalls } from './useImport';

const VIEWS = {
  all: { label: 'All', empty: 'This file has a header, but no rows', has: () => true },
  changes: { label: 'Changes', empty: 'Nothing changes', has: ({ outcome }: PreviewRow) => outcome === 'update' },
  notes: { label: 'Notes', empty: 'No notes', has: ({ notes }: PreviewRow) => notes.length > 0 },
  errors: { label: 'Errors', empty: 'No errors', has: ({ outcome }: PreviewRow) => outcome === 'error' },
};
type View = keyof typeof VIEWS;

export function ReviewStep<Calls extends ImportCalls>(step: StepProps<Calls>) {
  const { subject, flow, reading } = step;
  const { committed, busyWith, failure } = flow;
  const { format, parts } = reading.preview;
  const rows: Parameters<typeof subject.row>[0][] = reading.preview.rows;
  const { count } = useFormat();
  const [shown, setShown] = useState<View>('all');

  const countIn = (view: View) => rows.filter(VIEWS[view].has).length;
  const faulty = countIn('errors');
  const toImport = rows.filter(({ outcome }) => outcome === 'create' || outcome === 'update').length;
  const tabs = (Object.keys(VIEWS) as View[])
    .filter((view) => view !== 'changes' || view === shown || countIn(view) > 0)
    .map((view) => ({ value: view, label: `${VIEWS[view].label} (${count(countIn(view))})` }));

  const header = committed.length === 0 && (
    <Column pad={4} gap={2}>
      {shown === 'errors' && faulty > 0 ? (
        <Button kind="secondary" icon={Download} label="Download the errors" onPress={flow.offerErrors} />
      ) : (
        subject.options?.(step)
      )}
      {format === null && (
        <Button
          kind="quiet"
          label="Match the columns again"
          disabled={!!busyWith}
          onPress={() => flow.setMatching(true)}
        />
      )}
    </Column>
  );
  const footer = (
    <>
      <Notice tone="warning">
        {faulty > 0 && !failure && `${countOf(faulty, 'row')} with errors will be left out.`}
      </Notice>
      <Notice>{failure}</Notice>
      {parts > 1 && (busyWith === 'importing' || committed.length > 0) && (
        <Progress label={`${committed.length} of ${parts} parts imported`} done={committed.length} of={parts} />
      )}
      <Halves>
        <Button kind="secondary" label="Another file" disabled={!!busyWith} onPress={flow.pick} />
        <Button
          label={busyWith === 'reading' ? 'Reading…' : `Import ${countOf(toImport, 'row')}`}
          busy={!!busyWith}
          disabled={toImport === 0}
          onPress={flow.commit}
        />
      </Halves>
    </>
  );
  return (
    <Screen
      title="Check the rows"
      subtitle={[format && `${format} file`, reading.file.name].filter(Boolean).join(' · ')}
      back={subject.list}
      footer={footer}
      band={<Tabs label="Rows" choices={tabs} value={shown} onChange={setShown} />}
    >
      <List
        key={shown}
        items={rows.filter(VIEWS[shown].has)}
        keyOf={({ row }) => String(row)}
        header={header || null}
        empty={<Empty icon={Table} title={VIEWS[shown].empty} />}
        row={(row) => subject.row(row, flow)}
      />
    </Screen>
  );
}
