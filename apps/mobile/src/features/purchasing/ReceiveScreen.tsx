import { sumOf } from '@retail-merchant/core/collections';
import { stillToCome } from '@retail-merchant/core/purchasing';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { countOf } from '@retail-merchant/core/text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useAnswer, useCommand, useFormat } from '@/data';
import { buzz } from '@/device/buzz';
import { Button, Empty, goBack, Halves, List, ListRow, Loaded, Notice, Screen, toast, useLeaveGuard } from '@/ui';
import { NoMatch, useVariantFinder } from '../catalog';
import { QuantityStepper } from '../scanning';
import { lineName } from './words';

export function ReceiveScreen({ id }: { id: string }) {
  const { count } = useFormat();
  const purchase = useAnswer('purchases.get', { id });
  const receive = useCommand('purchases.receive');
  const [arrived, setArrived] = useState<Record<string, number>>({});
  const finder = useVariantFinder({ onScanned: countOne });
  const awaited = (purchase.data?.lines ?? [])
    .map((line) => ({ ...line, most: stillToCome(line), qty: arrived[line.variantId] ?? 0 }))
    .filter(({ most }) => most > 0);
  const units = sumOf(awaited, ({ qty }) => qty);
  const leave = useLeaveGuard(units > 0);
  const found = new Set(finder.results.data?.map((variant) => variant.id));

  function countOne(variant: ListedVariant) {
    const line = awaited.find(({ variantId }) => variantId === variant.id);
    if (line && line.qty < line.most)
      return setArrived((all) => ({ ...all, [variant.id]: (all[variant.id] ?? 0) + 1 }));
    buzz('error');
    toast({
      tone: 'danger',
      title: `This order awaits no more ${variantName(variant)}`,
      body: 'Add extras with Stock adjust.',
    });
  }

  async function submit() {
    const lines = awaited.filter(({ qty }) => qty > 0).map(({ variantId, qty }) => ({ variantId, qty }));
    await receive.run({ id, lines });
    toast({ title: `${countOf(units, 'unit')} added to stock` });
    leave(() => goBack(`/purchase/${id}`));
  }

  const footer = (
    <>
      <Notice>{receive.failure}</Notice>
      <Halves>
        <Button
          kind="secondary"
          label="All of it came"
          onPress={() => setArrived(Object.fromEntries(awaited.map(({ variantId, most }) => [variantId, most])))}
        />
        <Button
          label={`Receive ${count(units)}`}
          disabled={units === 0}
          busy={receive.isRunning}
          onPress={() => submit().catch(() => undefined)}
        />
      </Halves>
    </>
  );
  return (
    <Screen
      title="Receive goods"
      subtitle="Scan each item, or type how many came"
      back={`/purchase/${id}`}
      band={finder.bar}
      footer={footer}
    >
      {finder.camera}
      <Loaded from={purchase}>
        {() => (
          <List
            items={finder.isSearching ? awaited.filter(({ variantId }) => found.has(variantId)) : awaited}
            keyOf={({ variantId }) => variantId}
            empty={finder.isSearching ? <NoMatch /> : <Empty icon={PackageCheck} title="Everything has come" />}
            row={({ variantId, name, deleted, sku, qty, most }) => (
              <ListRow
                key={variantId}
                title={lineName(name, deleted)}
                subtitle={`${sku} · ${count(most)} to come`}
                selected={qty === most}
                trailing={
                  <QuantityStepper
                    of={name}
                    qty={qty}
                    most={most}
                    onChange={(typed) => setArrived((all) => ({ ...all, [variantId]: typed }))}
                    onScan={finder.scan}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
