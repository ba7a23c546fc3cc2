import { countOf } from '@retail-merchant/core/text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAnswer, useFormat } from '@/data';
import { Empty, Loaded, Page, RankChart, Section } from '@/ui';
import { usePeriod } from '../reports';

export function Trends() {
  const { count, percent } = useFormat();
  const { period, field } = usePeriod(30, [7, 30, 90]);
  return (
    <Page>
      {field}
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
