import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import { useState } from 'react';
import { useAnswer, useCan, useDeviceCatalog, useFormat, useQueuedStock } from '@/data';
import { Button, Headline, LoadingScreen, Notice, Screen, Tabs } from '@/ui';
import { AdjustFields, useAdjustment } from './adjustment';
import { History } from './History';

const VIEWS = [
  { value: 'adjust', label: 'Adjust' },
  { value: 'history', label: 'History' },
] as const;

export function StockScreen({ id }: { id: string }) {
  const found = useAnswer('variants.get', { ids: [id] });
  const [onDevice, afterQueued] = [useDeviceCatalog(({ get }) => get(id)), useQueuedStock()];
  // One that is off sale is not on the device.
  const variant = onDevice ?? found.data?.items.map(afterQueued)[0];
  if (variant) return <VariantStock variant={variant} />;
  return <LoadingScreen title="Stock" back="/stock" from={found} />;
}

function VariantStock({ variant }: { variant: ListedVariant }) {
  const { count } = useFormat();
  const mayAdjust = useCan()('stock') && variant.tracked;
  const [view, setView] = useState<'adjust' | 'history'>('adjust');
  const adjustment = useAdjustment(variant);
  const isAdjusting = mayAdjust && view === 'adjust';

  const held = variant.heldForOrders > 0 ? ` · ${count(variant.heldForOrders)} more held for orders` : '';
  const band = (
    <>
      {variant.tracked && (
        <Headline
          label="In stock"
          value={count(variant.stock)}
          note={`Low at ${count(variant.lowStockThreshold)}${held}`}
        />
      )}
      {mayAdjust && <Tabs label="Stock" choices={VIEWS} value={view} onChange={setView} />}
    </>
  );
  const footer = isAdjusting && (
    <>
      <Notice>{adjustment.failure}</Notice>
      <Button label={adjustment.action} busy={adjustment.isSaving} onPress={adjustment.submit} />
    </>
  );
  return (
    <Screen title={variantName(variant)} subtitle={variant.sku} back="/stock" band={band} footer={footer}>
      <Notice banner tone="neutral">
        {!variant.tracked && 'Stock is not tracked for this item. Turn it on in the product’s editor.'}
      </Notice>
      {isAdjusting ? <AdjustFields variant={variant} adjustment={adjustment} /> : <History variantId={variant.id} />}
    </Screen>
  );
}
