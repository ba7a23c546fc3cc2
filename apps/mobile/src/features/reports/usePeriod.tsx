import { lastDays, type Period } from '@retail-merchant/core/time';
import { useState } from 'react';
import { useToday } from '@/data';
import { Choices, Column, DateField, Halves } from '@/ui';

/** A period, and the field that chooses it: one of `spans`, in days up to today, or any two dates. */
export function usePeriod(days: number, spans = [1, 7, 30]) {
  const today = useToday();
  // A span is kept as its length, so that it moves on at midnight.
  const [chosen, choose] = useState<number | Period>(days);
  const isSpan = typeof chosen === 'number';
  const period = isSpan ? lastDays(chosen, today) : chosen;
  const choices = [
    ...spans.map((span) => ({ value: String(span), label: span === 1 ? 'Today' : `${span} days` })),
    { value: 'custom', label: 'Custom' },
  ];
  const field = (
    <Column gap={3}>
      <Choices
        unlabelled
        label="Period"
        choices={choices}
        value={isSpan ? String(chosen) : 'custom'}
        onChange={(choice) => choose(choice === 'custom' ? period : Number(choice))}
      />
      {!isSpan && (
        <Halves>
          <DateField label="From" value={period.from} onChange={(from) => choose({ ...period, from })} />
          <DateField label="To" value={period.to} onChange={(to) => choose({ ...period, to })} />
        </Halves>
      )}
    </Column>
  );
  return { period, field };
}
