import type { Suggestion, SuggestionView } from '@retail-merchant/core/purchasing';
import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { offerCsv, useAnswer, useCan, useCommand, useFormat, useList } from '@/data';
import {
  Button,
  Empty,
  ExportButton,
  ListRow,
  PagedList,
  Pill,
  Screen,
  Sheet,
  Tabs,
  Text,
  toast,
  toastFailure,
} from '@/ui';
import { PlanRow } from './Plan';
import { SupplierField } from './suppliers';

const VIEWS = [
  { value: 'all', label: 'All', empty: 'No tracked products yet' },
  { value: 'reorder', label: 'Reorder', empty: 'Nothing to reorder' },
  { value: 'overstock', label: 'Overstock', empty: 'Nothing is overstocked' },
] as const;

export function SuggestionsScreen() {
  const [show, setShow] = useState<SuggestionView>('all');
  const [openId, setOpenId] = useState<string>();
  const suggestions = useList('suggestions.list', { show });
  const toReorder = useAnswer('suggestions.count', {}).data?.toReorder ?? 0;
  const mayOrder = useCan()('stock');
  const open = suggestions.data?.find(({ variantId }) => variantId === openId);
  return (
    <Screen
      title="Suggestions"
      back="/"
      actions={<ExportButton of="suggestions" save={() => offerCsv('suggestions.export', { show })} />}
      band={<Tabs label="Suggestions" choices={VIEWS} value={show} onChange={setShow} />}
      footer={mayOrder && toReorder > 0 && <DraftButton />}
    >
      <PagedList
        key={show}
        from={suggestions}
        keyOf={({ variantId }) => variantId}
        header={<PlanRow />}
        empty={
          <Empty
            icon={Lightbulb}
            title={VIEWS.find(({ value }) => value === show)?.empty ?? ''}
            hint="Suggestions follow your sales as you make them."
          />
        }
        row={(suggestion) => (
          <SuggestionRow {...suggestion} onPress={mayOrder ? () => setOpenId(suggestion.variantId) : undefined} />
        )}
      />
      {open && <SuggestionSheet {...open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function SuggestionRow({ onPress, ...suggestion }: Suggestion & { onPress: (() => void) | undefined }) {
  const { count } = useFormat();
  const { name, sku, stock, reorderQty, overstock, onOrder, reason } = suggestion;
  const verdict = reorderQty ? (
    <Pill tone={stock === 0 ? 'danger' : 'warning'} label={`Reorder ${count(reorderQty)}`} />
  ) : overstock ? (
    <Pill tone="accent" label="Overstock" />
  ) : (
    <Pill tone={reorderQty === 0 ? 'success' : 'neutral'} label={reorderQty === 0 ? 'Enough' : 'Not enough data'} />
  );
  return (
    <ListRow
      title={name}
      subtitle={sku}
      onPress={onPress}
      trailing={
        <>
          {verdict}
          {onOrder > 0 && <Text type="caption" ink="muted" figure>{`${count(onOrder)} on order`}</Text>}
        </>
      }
    >
      {reorderQty !== null && <Text type="caption">{reason}</Text>}
    </ListRow>
  );
}

function SuggestionSheet({ variantId, name, reason, supplierId, onClose }: Suggestion & { onClose(): void }) {
  const assign = useCommand('suppliers.assign');
  function openStock() {
    onClose();
    router.push(`/stock/${variantId}`);
  }
  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button kind="secondary" label="Stock and history" onPress={openStock} />}
    >
      <Text>{reason}</Text>
      <SupplierField value={supplierId} onChange={(id) => void assign.run({ id, variantId }).catch(toastFailure)} />
    </Sheet>
  );
}

function DraftButton() {
  const draft = useCommand('purchases.draft');
  async function draftOrders() {
    const { items } = await draft.run({});
    toast({
      title: items.length > 0 ? `Drafted ${countOf(items.length, 'order')}` : 'All of it is on order or in a draft',
    });
    router.push(items.length === 1 ? `/purchase/${items[0]?.id}` : '/purchases');
  }
  return (
    <Button
      icon={ClipboardPlus}
      label="Draft purchase orders"
      busy={draft.isRunning}
      onPress={() => draftOrders().catch(toastFailure)}
    />
  );
}
