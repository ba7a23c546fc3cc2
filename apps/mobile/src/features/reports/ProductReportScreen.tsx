import { countOf } from '@retail-merchant/core/text';
import { useState } from 'react';
import { offerCsv, useAnswer, useFormat } from '@/data';
import { Choices, ExportButton, Figure, ListRow, Loaded, Page, Screen, Section } from '@/ui';
import { Compared, describeMargin, Trend } from './parts';
import { usePeriod } from './usePeriod';

const MEASURES = [
  { value: 'units', label: 'Units' },
  { value: 'revenueCents', label: 'Revenue' },
] as const;

export function ProductReportScreen({ id }: { id: string }) {
  const format = useFormat();
  const { money, count } = format;
  const { period, field } = usePeriod(30);
  const [measure, setMeasure] = useState<'units' | 'revenueCents'>('units');
  const answer = useAnswer('reports.product', { id, ...period }, { keepPrevious: true });
  const exportOf = (table: 'days' | 'variants') => (
    <ExportButton of={`the ${table}`} save={() => offerCsv('reports.exportProduct', { id, ...period, table })} />
  );
  return (
    <Screen title={answer.data?.name ?? 'Product'} subtitle="Sales report" back="/reports">
      <Page>
        {field}
        <Loaded from={answer}>
          {({ units, revenueCents, returnedUnits, margin, previous, days, variants }) => (
            <>
              <Section title={`Against the ${countOf(days.length, 'day')} before`}>
                <Compared label="Units sold" now={units} before={previous.units} show={count} />
                <Compared label="Revenue" now={revenueCents} before={previous.revenueCents} show={money} />
                <Figure label="Units returned" value={count(returnedUnits)} />
                {margin && <Figure label="Margin" value={describeMargin(margin, format)} />}
              </Section>
              {days.length > 1 && (
                <Section title="By day" action={exportOf('days')}>
                  <Choices unlabelled label="Show" choices={MEASURES} value={measure} onChange={setMeasure} />
                  <Trend
                    name="Sales"
                    days={days}
                    figureOf={(day) => day[measure]}
                    show={measure === 'units' ? count : money}
                  />
                </Section>
              )}
              {variants.length > 0 && (
                <Section title="By variant" action={exportOf('variants')} rows>
                  {variants.map((variant) => (
                    <ListRow
                      key={variant.variantId}
                      title={variant.name}
                      subtitle={`${variant.sku} · ${count(variant.units)} sold, ${count(variant.returnedUnits)} returned`}
                      value={money(variant.revenueCents)}
                    />
                  ))}
                </Section>
              )}
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}
