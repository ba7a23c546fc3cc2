import { useState } from 'react';
import { Screen, Tabs } from '@/ui';
import { SalesReportPage } from './SalesReportPage';
import { StockValuePage, UnsoldList } from './stock-reports';

const VIEWS = [
  { value: 'sales', label: 'Sales', Content: SalesReportPage },
  { value: 'value', label: 'Stock value', Content: StockValuePage },
  { value: 'unsold', label: 'Not selling', Content: UnsoldList },
] as const;

export function ReportsScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('sales');
  return (
    <Screen
      title="Reports"
      back="/more"
      band={<Tabs label="Reports" choices={VIEWS} value={view} onChange={setView} />}
    >
      {VIEWS.map(({ value, Content }) => value === view && <Content key={value} />)}
    </Screen>
  );
}
