import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { offerCsv, useAnswer, useFormat, useList } from '@/data';
import {
  Choices,
  Column,
  Empty,
  ExportButton,
  Figure,
  ListRow,
  Loaded,
  Page,
  PagedList,
  RankChart,
  Row,
  Section,
  Text,
} from '@/ui';

export function StockValuePage() {
  const { money, count } = useFormat();
  const action = <ExportButton of="stock value" save={() => offerCsv('reports.exportStock', { table: 'value' })} />;
  return (
    <Loaded from={useAnswer('reports.stock', {})}>
      {({ units, retailCents, costCents, uncostedUnits, byCategory }) => (
        <Page>
          <Section title="In stock now" action={action}>
            <Figure label="At selling prices" value={money(retailCents)} strong />
            <Figure label="At cost" value={money(costCents)} />
            <Figure label="Units" value={count(units)} />
            {uncostedUnits > 0 && (
              <Text type="caption" ink="muted">
                {`The value at cost leaves out ${countOf(uncostedUnits, 'unit')} with no cost. Add costs in the product editor.`}
              </Text>
            )}
          </Section>
          {byCategory.length > 0 && (
            <Section title="By category, at selling prices">
              <RankChart
                rows={byCategory.map((row) => ({
                  label: row.name,
                  value: row.retailCents,
                  figure: money(row.retailCents),
                  note: `${countOf(row.units, 'unit')}${row.costCents > 0 ? ` · ${money(row.costCents)} at cost` : ''}`,
                }))}
              />
            </Section>
          )}
        </Page>
      )}
    </Loaded>
  );
}

const IDLE_SPANS = [30, 90, 365].map((days) => ({ value: String(days), label: `${days} days` }));

export function UnsoldList() {
  const { money, count, date } = useFormat();
  const [span, setSpan] = useState('30');
  const idleDays = Number(span);
  return (
    <>
      <Row pad={4} gap={2} align="flex-end">
        <Column grow>
          <Choices label="In stock, and not sold for" choices={IDLE_SPANS} value={span} onChange={setSpan} />
        </Column>
        <ExportButton of="unsold stock" save={() => offerCsv('reports.exportStock', { table: 'unsold', idleDays })} />
      </Row>
      <PagedList
        key={span}
        from={useList('reports.unsold', { idleDays })}
        keyOf={(row) => row.variantId}
        empty={
          <Empty icon={PackageCheck} title="Nothing is standing still" hint="All that is in stock has sold lately." />
        }
        row={({ name, sku, stock, retailCents, lastSoldAt, productId }) => (
          <ListRow
            title={name}
            subtitle={`${sku} · ${count(stock)} in stock · ${lastSoldAt ? `last sold ${date(lastSoldAt)}` : 'never sold'}`}
            value={money(retailCents)}
            onPress={() => router.push(`/product/${productId}`)}
          />
        )}
      />
    </>
  );
}
