import { sumOf } from '@retail-merchant/core/collections';
import { isCustom } from '@retail-merchant/core/orders';
import type { Ranking, SalesReport, SalesTable } from '@retail-merchant/core/reports';
import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { offerCsv, useAnswer, useFormat } from '@/data';
import { Choices, Column, Empty, ExportButton, Figure, ListRow, Loaded, Page, Rule, Section, Text } from '@/ui';
import { Compared, describeMargin, describePeriod, Trend } from './parts';
import { SalesSplits } from './SalesSplits';
import { usePeriod } from './usePeriod';

const RANKINGS = [
  { value: 'units', label: 'By units' },
  { value: 'revenue', label: 'By revenue' },
] as const;

export function SalesReportPage() {
  const format = useFormat();
  const { period, field } = usePeriod(1);
  const [rankBy, setRankBy] = useState<Ranking>('units');
  const answer = useAnswer('reports.sales', { ...period, rankBy }, { keepPrevious: true });
  const exportOf = (table: SalesTable, of: string) => (
    <ExportButton of={of} save={() => offerCsv('reports.exportSales', { ...period, rankBy, table })} />
  );
  return (
    <Page>
      {field}
      <Loaded from={answer}>
        {(report) => (
          <>
            <Summary report={report} action={exportOf('summary', 'the summary')} />
            {report.days.length > 1 && report.orderCount > 0 && (
              <Section title="Revenue by day" action={exportOf('days', 'revenue by day')}>
                <Trend name="Revenue" days={report.days} figureOf={(day) => day.revenueCents} show={format.money} />
              </Section>
            )}
            {report.orderCount === 0 ? (
              <Empty icon={ChartColumn} title="No sales in this period" hint="An order counts once it is completed." />
            ) : (
              <Section title="Top 10" action={exportOf('variants', 'every item sold')} rows>
                <Column pad={4}>
                  <Choices unlabelled label="Rank" choices={RANKINGS} value={rankBy} onChange={setRankBy} />
                </Column>
                <Rule />
                {report.topVariants.map(({ variantId, productId, name, sku, units, revenueCents }) => {
                  const figures = [`${format.count(units)} sold`, format.money(revenueCents)];
                  const [ranked, other] = rankBy === 'units' ? figures : figures.reverse();
                  return (
                    <ListRow
                      key={variantId}
                      title={name}
                      subtitle={isCustom(variantId) ? other : `${sku} · ${other}`}
                      value={ranked}
                      onPress={() => router.push(`/product/${productId}/report`)}
                    />
                  );
                })}
              </Section>
            )}
            <SalesSplits report={report} exportOf={exportOf} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Summary({ report, action }: { report: SalesReport; action: ReactNode }) {
  const format = useFormat();
  const { previous, discountCents, taxCents, margin, days } = report;
  const amount = (key: 'revenueCents' | 'refundsCents' | 'netCents' | 'averageOrderValueCents') => ({
    now: report[key],
    before: previous[key],
    show: format.money,
  });
  const keptCents = sumOf(report.byTender, (row) => row.netCents);
  const before = days.length === 1 ? 'the day' : `the ${countOf(days.length, 'day')}`;
  return (
    <Section title={`${describePeriod(report, format)}, against ${before} before`} action={action}>
      <Compared label="Revenue" {...amount('revenueCents')} />
      <Compared label="Refunds" {...amount('refundsCents')} lessIsBetter />
      <Compared label="Net" {...amount('netCents')} />
      {keptCents !== report.netCents && (
        <Column gap={1}>
          <Figure label="Money taken, less refunds" value={format.money(keptCents)} />
          <Text type="caption" ink="muted">
            It differs from Net where an order was paid ahead, late or never.
          </Text>
        </Column>
      )}
      <Rule />
      <Compared label="Orders" now={report.orderCount} before={previous.orderCount} show={format.count} />
      <Compared label="Average order" {...amount('averageOrderValueCents')} />
      {(discountCents > 0 || taxCents > 0 || margin) && <Rule />}
      {discountCents > 0 && <Figure label="Discounts given" value={format.money(discountCents)} />}
      {taxCents > 0 && <Figure label="Tax in revenue" value={format.money(taxCents)} />}
      {margin && <Figure label="Margin" value={describeMargin(margin, format)} />}
    </Section>
  );
}
