import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { offerFile } from '@/device/files';
import { Button, Column, List, ListRow, Notice, Page, Screen, Section, Text, toastFailure } from '@/ui';
import { MatchStep } from './MatchStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps, Subject } from './subject';
import { useImport, type ImportCalls } from './useImport';

export function ImportSteps<Calls extends ImportCalls>({ subject }: { subject: Subject<Calls> }) {
  const flow = useImport(subject.calls);
  const { reading } = flow;
  if (!reading) return <PickStep subject={subject} flow={flow} />;
  const step = { subject, flow, reading };
  if (flow.committed.length === reading.preview.parts) return <SummaryStep {...step} />;
  return flow.isMatching ? <MatchStep key={reading.preview.id} {...step} /> : <ReviewStep {...step} />;
}

function PickStep<Calls extends ImportCalls>({ subject, flow }: Omit<StepProps<Calls>, 'reading'>) {
  const isBusy = !!flow.busyWith;
  const footer = (
    <>
      <Notice>{flow.failure}</Notice>
      <Button icon={FileUp} label={isBusy ? 'Reading the file…' : 'Choose a file'} busy={isBusy} onPress={flow.pick} />
    </>
  );
  return (
    <Screen title={subject.title} back={subject.list} footer={footer}>
      <Page>
        <Text>{subject.introduction}</Text>
        <Section title="Or start from the template" rows>
          {Object.entries(subject.help).map(([column, meaning]) => (
            <ListRow key={column} title={column} subtitle={meaning} />
          ))}
        </Section>
        <Button
          kind="secondary"
          icon={Download}
          label="Get the template"
          onPress={() => offerFile(`${subject.noun}.csv`, 'text/csv', subject.template).catch(toastFailure)}
        />
      </Page>
    </Screen>
  );
}

function SummaryStep<Calls extends ImportCalls>({ subject, flow, reading }: StepProps<Calls>) {
  const rejected = flow.committed.flatMap((part) => part.rejected).sort((a, b) => a.row - b.row);
  const header = (
    <Column pad={4} gap={2}>
      <Notice tone="success">{subject.summary(flow.committed)}</Notice>
      {rejected.length > 0 && (
        <>
          <Notice tone="warning">
            {`${countOf(rejected.length, 'row')} left out. Download the errors, mend them and import that file.`}
          </Notice>
          <Button kind="secondary" icon={Download} label="Download the errors" onPress={flow.offerErrors} />
        </>
      )}
    </Column>
  );
  return (
    <Screen
      title="Import finished"
      subtitle={reading.file.name}
      back={subject.list}
      footer={<Button label={`See ${subject.noun}`} onPress={() => router.dismissTo(subject.list)} />}
    >
      <List
        items={rejected}
        header={header}
        keyOf={({ row }) => String(row)}
        row={({ row, message }) => (
          <ListRow title={`Row ${row}`}>
            <Text type="caption" ink="danger">
              {message}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
