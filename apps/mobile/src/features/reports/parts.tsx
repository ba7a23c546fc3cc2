import { changeFrom, type Margin } from '@retail-merchant/core/reports';
import { type Period } from '@retail-merchant/core/time';
import { sumOf } from '@retail-merchant/core/collections';
import { useFormat, type Format } from '@/data';
import { Column, Row, Text, TrendChart } from '@/ui';

export const describePeriod = ({ from, to }: Period, { day }: Format) =>
  from === to ? day(from) : `${day(from)} – ${day(to)}`;

export const describeMargin = ({ marginCents, salesCents }: NonNullable<Margin>, { money, percent }: Format) =>
  salesCents > 0 ? `${money(marginCents)} (${percent(marginCents / salesCents)})` : money(marginCents);

interface ComparedProps {
  label: string;
  now: number;
  before: number;
  show(value: number): string;
  /** For refunds, where more is no good news. */
  lessIsBetter?: boolean;
}

/** A figure, with its change from the span before. */
export function Compared({ label, now, before, show, lessIsBetter = false }: ComparedProps) {
  const { percent } = useFormat();
  const change = Math.round(100 * (changeFrom(before, now) ?? 0)) / 100;
  return (
    <Row accessible aria-label={`${label}: ${show(now)}`} role="group" justify="space-between" gap={3}>
      <Text ink="muted">{label}</Text>
      <Column align="flex-end">
        <Text type="strong" figure>
          {show(now)}
        </Text>
        <Text type="caption" ink={!change ? 'muted' : change < 0 === lessIsBetter ? 'success' : 'danger'} figure>
          {!change
            ? `was ${show(before)}`
            : `${change < 0 ? '−' : '+'}${percent(Math.abs(change))} from ${show(before)}`}
        </Text>
      </Column>
    </Row>
  );
}

/** More than this many would be thinner than a pixel or two on a phone. */
const MOST_BARS = 124;

interface TrendProps<Day> {
  name: string;
  days: Day[];
  figureOf(day: Day): number;
  show(value: number): string;
}

/** A bar for each day, or in a long period for each week or four. */
export function Trend<Day extends { date: string }>({ name, days, figureOf, show }: TrendProps<Day>) {
  const format = useFormat();
  const daysPerBar = [1, 7].find((span) => days.length <= span * MOST_BARS) ?? 28;
  const points = Array.from({ length: Math.ceil(days.length / daysPerBar) }, (_, bar) => {
    const own = days.slice(bar * daysPerBar, (bar + 1) * daysPerBar);
    const period = { from: own[0]?.date ?? '', to: own.at(-1)?.date ?? '' };
    return { label: describePeriod(period, format), value: sumOf(own, figureOf) };
  });
  return <TrendChart key={days[0]?.date} name={name} points={points} show={show} />;
}
