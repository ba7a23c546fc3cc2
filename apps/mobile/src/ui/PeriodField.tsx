import { lastDays, lengthOf, type Period } from '@retail-merchant/core/time';
import { useState } from 'react';
import { Choices } from './Choices';
import { DateField } from './DateField';
import { Column, Halves } from './layout';

interface PeriodFieldProps {
  today: string;
  /** The spans on offer beside Custom, in days up to today. */
  spans: number[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodField({ today, spans, value, onChange }: PeriodFieldProps) {
  const [isCustom, setCustom] = useState(false);
  const choices = [
    ...spans.map((days) => ({ value: String(days), label: days === 1 ? 'Today' : `${days} days` })),
    { value: 'custom', label: 'Custom' },
  ];
  function choose(choice: string) {
    setCustom(choice === 'custom');
    if (choice !== 'custom') onChange(lastDays(Number(choice), today));
  }
  return (
    <Column gap={3}>
      <Choices
        unlabelled
        label="Period"
        choices={choices}
        value={isCustom ? 'custom' : String(lengthOf(value))}
        onChange={choose}
      />
      {isCustom && (
        <Halves>
          <DateField label="From" value={value.from} onChange={(from) => onChange({ ...value, from })} />
          <DateField label="To" value={value.to} onChange={(to) => onChange({ ...value, to })} />
        </Halves>
      )}
    </Column>
  );
}
