import { LIMITS } from '@retail-merchant/core';
import type { PurchaseLine, PurchaseOrder } from '@retail-merchant/core/purchasing';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useCommand, useSnapshot } from '@/data';
import {
  Button,
  Column,
  Empty,
  goBack,
  List,
  ListRow,
  LoadingScreen,
  Notice,
  PagedList,
  Screen,
  useLeaveGuard,
} from '@/ui';
import { NoMatch, useVariantFinder, VariantRow } from '../catalog';
import { QuantityStepper } from '../scanning';
import { SupplierField } from './suppliers';

type Line = Pick<PurchaseLine, 'variantId' | 'name' | 'sku' | 'qty'>;
const NO_LINES: Line[] = [];

export function EditPurchaseScreen({ id }: { id: string }) {
  const draft = useSnapshot('purchases.get', { id });
  if (draft.data) return <PurchaseEditor draft={draft.data} />;
  return <LoadingScreen title="Edit purchase order" back={`/purchase/${id}`} from={draft} />;
}

export function PurchaseEditor({ draft }: { draft?: PurchaseOrder }) {
  const saved = { supplierId: draft?.supplierId ?? null, lines: draft?.lines ?? NO_LINES };
  const [supplierId, setSupplierId] = useState(saved.supplierId);
  const [lines, setLines] = useState<Line[]>(saved.lines);
  const save = useCommand('purchases.save');
  const leave = useLeaveGuard(lines !== saved.lines || supplierId !== saved.supplierId);
  const finder = useVariantFinder({ onScanned: add });
  const wanted = lines.filter(({ qty }) => qty > 0).map(({ variantId, qty }) => ({ variantId, qty }));

  function add(variant: ListedVariant) {
    finder.clearSearch();
    setLines((all) => {
      const qty = (all.find(({ variantId }) => variantId === variant.id)?.qty ?? 0) + 1;
      const others = all.filter(({ variantId }) => variantId !== variant.id);
      return [{ variantId: variant.id, name: variantName(variant), sku: variant.sku, qty }, ...others];
    });
  }

  const setQuantity = (id: string, qty: number) =>
    setLines((all) => all.map((line) => (line.variantId === id ? { ...line, qty } : line)));

  async function submit() {
    const { id } = await save.run({ id: draft?.id, supplierId, lines: wanted });
    leave(() => (draft ? goBack(`/purchase/${id}`) : router.replace(`/purchase/${id}`)));
  }

  const footer = (
    <>
      <Notice>{save.failure}</Notice>
      <Button
        label="Save draft"
        disabled={wanted.length === 0}
        busy={save.isRunning}
        onPress={() => submit().catch(() => undefined)}
      />
    </>
  );
  return (
    <Screen
      title={draft ? `Purchase order ${draft.number}` : 'New purchase order'}
      back="/purchases"
      band={finder.bar}
      footer={footer}
    >
      {finder.camera}
      {finder.isSearching ? (
        <PagedList
          from={finder.results}
          keyOf={({ id }) => id}
          empty={<NoMatch />}
          row={(variant) => <VariantRow variant={variant} onPress={() => add(variant)} />}
        />
      ) : (
        <List
          items={lines}
          keyOf={({ variantId }) => variantId}
          header={
            <Column pad={4}>
              <SupplierField value={supplierId} onChange={setSupplierId} />
            </Column>
          }
          empty={<Empty icon={PackagePlus} title="Nothing on it yet" hint="Search for an item, or scan its label." />}
          row={({ variantId, name, sku, qty }) => (
            <ListRow
              key={variantId}
              title={name}
              subtitle={qty > 0 ? sku : 'Left off the order'}
              trailing={
                <QuantityStepper
                  of={name}
                  qty={qty}
                  most={LIMITS.unitsPerLine}
                  onChange={(typed) => setQuantity(variantId, typed)}
                  onScan={finder.scan}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
