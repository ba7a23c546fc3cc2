import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { countedUnits, type Stocktake } from '@retail-merchant/core/stocktake';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { z } from 'zod';
import { callServer, typedCount, useCommand, useFormat, useList } from '@/data';
import { buzz } from '@/device/buzz';
import { newId } from '@/device/ids';
import { Button, Empty, FormSheet, FormText, ListRow, PagedList, Screen, Tabs, toast, useSavingForm } from '@/ui';
import { NoMatch, useVariantFinder, VariantRow } from '../catalog';
import { describeScope } from './words';

interface Item {
  variantId: string;
  name: string;
}

export function Counting({ stocktake, onReview }: { stocktake: Stocktake; onReview(): void }) {
  const { id, counted, uncounted } = stocktake;
  const { count } = useFormat();
  const [show, setShow] = useState<'uncounted' | 'counted'>('uncounted');
  const [typingFor, setTypingFor] = useState<Item>();
  const lines = useList('stocktakes.lines', { id, show });
  const finder = useVariantFinder({ onScanned: countOne });

  // Two quick scans of one item are two units, where `useCommand` would take them for a double tap.
  function countOne(variant: ListedVariant) {
    callServer('stocktakes.count', { id, variantId: variant.id, units: 1, add: true }, { commandId: newId() }).then(
      (line) => toast({ title: `${count(line.counted ?? 0)} × ${line.name}` }),
      (error: Error) => {
        buzz('error');
        toast({ tone: 'danger', title: `Check the count of ${variantName(variant)}`, body: error.message });
      },
    );
  }

  const views = [
    { value: 'uncounted', label: `To count (${count(uncounted)})` },
    { value: 'counted', label: `Counted (${count(counted)})` },
  ] as const;
  const band = (
    <>
      {finder.bar}
      <Tabs label="Stocktake" choices={views} value={show} onChange={setShow} />
    </>
  );
  return (
    <Screen
      title="Stocktake"
      subtitle={`${describeScope(stocktake)} · saved as you go`}
      back="/stocktakes"
      band={band}
      footer={<Button label="Review differences" onPress={onReview} />}
    >
      {finder.camera}
      {finder.isSearching ? (
        <PagedList
          from={finder.results}
          keyOf={(variant) => variant.id}
          empty={<NoMatch />}
          row={(variant) => (
            <VariantRow
              variant={variant}
              onPress={() => setTypingFor({ variantId: variant.id, name: variantName(variant) })}
            />
          )}
        />
      ) : (
        <PagedList
          key={show}
          from={lines}
          keyOf={({ variantId }) => variantId}
          empty={
            <Empty
              icon={ClipboardCheck}
              title={show === 'counted' ? 'Nothing is counted yet' : 'Everything is counted'}
              hint="A scan counts one. Tap an item to type its total."
            />
          }
          row={(line) => (
            <ListRow
              title={line.name}
              subtitle={
                line.heldForOrders > 0 ? `${line.sku} · ${count(line.heldForOrders)} held for orders` : line.sku
              }
              value={line.counted === null ? undefined : count(line.counted)}
              onPress={() => setTypingFor(line)}
            />
          )}
        />
      )}
      {typingFor && (
        <TotalSheet
          id={id}
          {...typingFor}
          onClose={() => {
            setTypingFor(undefined);
            finder.clearSearch();
          }}
        />
      )}
    </Screen>
  );
}

const typedTotal = z.object({ units: typedCount(countedUnits) });

function TotalSheet({ id, variantId, name, onClose }: Item & { id: string; onClose(): void }) {
  const record = useCommand('stocktakes.count');
  const form = useSavingForm({
    schema: typedTotal,
    initial: { units: '' },
    save: ({ units }) => record.run({ id, variantId, units }).then(onClose),
  });
  return (
    <FormSheet title={name} action="Save count" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="units"
        label="How many are there in all"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
