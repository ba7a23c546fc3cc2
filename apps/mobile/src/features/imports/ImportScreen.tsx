import { sumOf } from '@retail-merchant/core/collections';
import { IMPORT_TEMPLATE, type ImportSummary, type PreviewRow } from '@retail-merchant/core/imports';
import { variantName } from '@retail-merchant/core/stock';
import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useFormat } from '@/data';
import { offerFile } from '@/device/files';
import {
  Button,
  Column,
  Empty,
  Halves,
  List,
  ListRow,
  Notice,
  Page,
  Pill,
  Progress,
  Screen,
  Section,
  Tabs,
  Text,
  toastFailure,
} from '@/ui';
import { useImport, type Preview } from './useImport';

type Flow = ReturnType<typeof useImport>;

export function ImportScreen() {
  const flow = useImport();
  if (!flow.preview) return <PickStep {...flow} />;
  if (flow.isDone) return <SummaryStep summaries={flow.committed} fileName={flow.preview.fileName} />;
  return <PreviewStep key={flow.preview.id} {...flow} preview={flow.preview} />;
}

const COLUMNS = {
  sku: 'Your code for the item: up to 40 characters, no spaces.',
  name: 'Rows with one name and different options become one product.',
  'option1, option2, option3': 'Such as a size and a color. Leave them blank if there are none.',
  price: 'With a decimal point or a decimal comma.',
  'stock, threshold': 'How many you have, and how few counts as low.',
};

function PickStep({ pick, isBusy, failure }: Flow) {
  const footer = (
    <>
      <Notice>{failure}</Notice>
      <Button icon={FileUp} label={isBusy ? 'Reading the file…' : 'Choose a CSV file'} busy={isBusy} onPress={pick} />
    </>
  );
  return (
    <Screen title="Import CSV" back="/products" footer={footer}>
      <Page>
        <Text ink="muted">
          Save your catalog from any spreadsheet as CSV. You will see every row before anything is added.
        </Text>
        <Section title="Columns" rows>
          {Object.entries(COLUMNS).map(([column, meaning]) => (
            <ListRow key={column} title={column} subtitle={meaning} />
          ))}
        </Section>
        <Button
          kind="secondary"
          icon={Download}
          label="Get the template"
          onPress={() => offerFile('products.csv', 'text/csv', IMPORT_TEMPLATE).catch(toastFailure)}
        />
      </Page>
    </Screen>
  );
}

function PreviewStep({ preview, committed, commit, pick, isBusy, failure }: Flow & { preview: Preview }) {
  const { count } = useFormat();
  const faulty = preview.rows.filter((row) => row.errors.length > 0);
  const valid = preview.rows.length - faulty.length;
  const [shown, setShown] = useState<'all' | 'errors'>('all');
  const tabs = [
    { value: 'all', label: `All rows (${count(preview.rows.length)})` },
    { value: 'errors', label: `Errors (${count(faulty.length)})` },
  ] as const;
  const footer = (
    <>
      <Notice tone="warning">
        {faulty.length > 0 && !failure && `${countOf(faulty.length, 'row')} with errors will be left out.`}
      </Notice>
      <Notice>{failure}</Notice>
      {preview.parts > 1 && (isBusy || committed.length > 0) && (
        <Progress
          label={`${committed.length} of ${preview.parts} parts imported`}
          done={committed.length}
          of={preview.parts}
        />
      )}
      <Halves>
        <Button kind="secondary" label="Another file" disabled={isBusy} onPress={pick} />
        <Button
          label={`Import ${countOf(valid, 'row')}`}
          busy={isBusy}
          disabled={valid === 0}
          onPress={() => commit(preview)}
        />
      </Halves>
    </>
  );
  return (
    <Screen
      title="Check the rows"
      subtitle={preview.fileName}
      back="/products"
      footer={footer}
      band={<Tabs label="Rows" choices={tabs} value={shown} onChange={setShown} />}
    >
      <List
        key={shown}
        items={shown === 'all' ? preview.rows : faulty}
        keyOf={({ row }) => String(row)}
        empty={<Empty icon={Table} title={shown === 'all' ? 'This file has a header, but no rows' : 'No errors'} />}
        row={(row) => <PreviewRowView {...row} />}
      />
    </Screen>
  );
}

function PreviewRowView({ row, sku, name, optionValues, priceCents, stock, errors, notes }: PreviewRow) {
  const { money, count } = useFormat();
  const isValid = errors.length === 0;
  return (
    <ListRow
      title={variantName({ productName: name || 'No name', optionValues })}
      subtitle={[`Row ${row}`, sku, stock !== null && `${count(stock)} in stock`].filter(Boolean).join(' · ')}
      value={priceCents === null ? undefined : money(priceCents)}
      trailing={!isValid && <Pill tone="danger" label="Error" />}
    >
      {(isValid ? notes : errors).map((message) => (
        <Text key={message} type="caption" ink={isValid ? 'muted' : 'danger'}>
          {message}
        </Text>
      ))}
    </ListRow>
  );
}

function SummaryStep({ summaries, fileName }: { summaries: ImportSummary[]; fileName: string }) {
  const products = countOf(
    sumOf(summaries, (part) => part.productsCreated),
    'product',
  );
  const variants = countOf(
    sumOf(summaries, (part) => part.variantsCreated),
    'variant',
  );
  const rejected = summaries.flatMap((part) => part.rejected).sort((a, b) => a.row - b.row);
  const header = (
    <Column pad={4} gap={2}>
      <Notice tone="success">{`${products} created, with ${variants}.`}</Notice>
      <Notice tone="warning">
        {rejected.length > 0 &&
          `${countOf(rejected.length, 'row')} left out. Mend the file and import it again: what is in already is not added twice.`}
      </Notice>
    </Column>
  );
  return (
    <Screen
      title="Import finished"
      subtitle={fileName}
      back="/products"
      footer={<Button label="See products" onPress={() => router.dismissTo('/products')} />}
    >
      <List
        items={rejected}
        header={header}
        keyOf={({ row }) => String(row)}
        row={({ row, message }) => (
          <ListRow title={`Row ${row}`}>
            <Text type="caption" ink="danger">
              {message}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
