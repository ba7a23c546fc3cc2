import type { SalesReport, SalesTable } from '@retail-merchant/core/reports';
import { countOf } from '@retail-merchant/core/text';
import type { ReactNode } from 'react';
import { useFormat } from '@/data';
import { Column, Figure, RankChart, Section, Text } from '@/ui';
import { describeMargin } from './parts';

interface SalesSplitsProps {
  report: SalesReport;
  exportOf(table: SalesTable, of: string): ReactNode;
}

/** The rest are in the export. */
const MOST_ROWS = 20;

export function SalesSplits({ report, exportOf }: SalesSplitsProps) {
  const format = useFormat();
  const { money, count } = format;
  const bar = (label: string, cents: number, note?: string) => ({
    label,
    value: Math.max(0, cents),
    figure: money(cents),
    note,
  });
  const ordersBar = ({ name, revenueCents, orderCount }: SalesReport['byStaff'][number]) =>
    bar(name, revenueCents, countOf(orderCount, 'order'));
  const splits = [
    {
      table: 'category',
      title: 'By category',
      rows: report.byCategory.map(({ name, revenueCents, units, margin }) =>
        bar(name, revenueCents, `${count(units)} sold${margin ? ` · margin ${describeMargin(margin, format)}` : ''}`),
      ),
    },
    { table: 'channel', title: 'By channel', rows: report.byChannel.map(ordersBar) },
    {
      table: 'tender',
      title: 'By tender',
      rows: report.byTender.map(({ name, netCents, takenCents, refundsCents }) =>
        bar(name, netCents, refundsCents ? `${money(takenCents)} taken, ${money(refundsCents)} refunded` : undefined),
      ),
    },
    { table: 'staff', title: 'By staff member', rows: report.byStaff.map(ordersBar) },
  ] as const;

  return (
    <>
      {splits.map(
        ({ table, title, rows }) =>
          rows.length > 0 && (
            <Section key={table} title={title} action={exportOf(table, `sales ${title.toLowerCase()}`)}>
              <RankChart rows={rows.slice(0, MOST_ROWS)} />
              {rows.length > MOST_ROWS && (
                <Text type="caption" ink="muted">{`${count(rows.length - MOST_ROWS)} more are in the export.`}</Text>
              )}
            </Section>
          ),
      )}
      {report.byTaxRate.length > 0 && (
        <Section title="Tax by rate" action={exportOf('tax', 'tax by rate')}>
          {report.byTaxRate.map((rate) => (
            <Column key={`${rate.name} ${rate.percent}`} gap={1}>
              <Text type="strong">{`${rate.name} ${count(rate.percent)}%`}</Text>
              <Figure label="Sales without tax" value={money(rate.salesCents)} />
              <Figure label="Tax charged" value={money(rate.taxCents)} />
              {rate.returnedCents > 0 && <Figure label="Returns without tax" value={money(rate.returnedCents)} />}
              {rate.returnedTaxCents > 0 && <Figure label="Tax given back" value={money(rate.returnedTaxCents)} />}
              <Figure label="Net tax" value={money(rate.netTaxCents)} strong />
            </Column>
          ))}
        </Section>
      )}
    </>
  );
}
