import { useState } from 'react';
import { Button, Halves, Notice, Page, Screen, Section, SelectField } from '@/ui';
import type { StepProps } from './subject';
import type { ImportCalls } from './useImport';

const NONE = 'none';

export function MatchStep<Calls extends ImportCalls>({ subject, flow, reading }: StepProps<Calls>) {
  const { columns, mapping: prefilled } = reading.preview;
  const [mapping, setMapping] = useState(prefilled);
  const lacking = subject.lacking(mapping);
  const choices = [
    { value: NONE, label: 'Not in this file' },
    ...columns.map(({ name, sample }, at) => ({ value: String(at), label: name, detail: sample })),
  ];

  function match(field: string, column: string) {
    const others = Object.entries(mapping).filter(([other]) => other !== field);
    setMapping(Object.fromEntries(column === NONE ? others : [...others, [field, Number(column)]]));
  }

  const footer = (
    <>
      <Notice tone="warning">{lacking}</Notice>
      <Notice>{flow.failure}</Notice>
      <Halves>
        <Button kind="secondary" label="Another file" disabled={!!flow.busyWith} onPress={flow.pick} />
        <Button
          label="Check the rows"
          busy={!!flow.busyWith}
          disabled={!!lacking}
          onPress={() => (mapping === prefilled ? flow.setMatching(false) : flow.choose({ mapping }))}
        />
      </Halves>
    </>
  );
  return (
    <Screen title="Match the columns" subtitle={reading.file.name} back={subject.list} footer={footer}>
      <Page>
        <Section hint="Pick the file’s column for each. Columns that you do not pick are left out.">
          {Object.entries(subject.fields).map(([field, label]) => {
            const sample = columns[mapping[field] ?? -1]?.sample;
            return (
              <SelectField
                key={field}
                label={label}
                hint={sample ? `Such as “${sample}”` : undefined}
                choices={choices}
                value={String(mapping[field] ?? NONE)}
                onChange={(column) => match(field, column)}
              />
            );
          })}
        </Section>
      </Page>
    </Screen>
  );
}
