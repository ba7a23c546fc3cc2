import { countOf } from '@retail-merchant/core/text';
import { lastDays } from '@retail-merchant/core/time';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useAnswer, useFormat } from '@/data';
import { Empty, Loaded, Page, PeriodField, RankChart, Section } from '@/ui';

export function Trends() {
  const { today, count, percent } = useFormat();
  const [period, setPeriod] = useState(() => lastDays(30, today()));
  return (
    <Page>
      <PeriodField today={today()} spans={[7, 30, 90]} value={period} onChange={setPeriod} />
      <Loaded from={useAnswer('returns.trends', period)}>
        {({ returnCount, products, reasons }) =>
          returnCount === 0 ? (
            <Empty icon={Undo2} title="No returns in this period" />
          ) : (
            <>
              <Section
                title="Return rate by product"
                hint="The most returned, beside what was sold in the same period."
              >
                <RankChart
                  rows={products.map(({ name, returnedUnits, soldUnits }) => ({
                    label: name,
                    value: soldUnits && returnedUnits / soldUnits,
                    figure: soldUnits ? percent(returnedUnits / soldUnits) : '–',
                    note: `${count(returnedUnits)} returned, ${count(soldUnits)} sold`,
                  }))}
                />
              </Section>
              <Section title="Top reasons">
                <RankChart
                  rows={reasons.map((each) => ({
                    label: each.reason,
                    value: each.count,
                    figure: countOf(each.count, 'return'),
                  }))}
                />
              </Section>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
