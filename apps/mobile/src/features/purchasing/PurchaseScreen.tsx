import { sumOf } from '@retail-merchant/core/collections';
import type { PurchaseOrder } from '@retail-merchant/core/purchasing';
import { countOf } from '@retail-merchant/core/text';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Share from 'lucide-react-native/icons/share-2';
import { callServer, offerCsv, useAnswer, useCommand, useFormat } from '@/data';
import { shareText } from '@/device/share';
import {
  Button,
  Column,
  confirm,
  ExportButton,
  Halves,
  IconButton,
  List,
  ListRow,
  Loaded,
  Pill,
  Row,
  Screen,
  Text,
  toast,
  toastFailure,
} from '@/ui';
import { lineName, statusPill, supplierOf } from './words';

async function share(id: string) {
  const { text } = await callServer('purchases.share', { id });
  if (shareText) return shareText(text);
  await setStringAsync(text);
  toast({ title: 'The order is copied', body: 'Paste it into a message to your supplier.' });
}

export function PurchaseScreen({ id }: { id: string }) {
  const { count, money } = useFormat();
  const answer = useAnswer('purchases.get', { id });
  const purchase = answer.data;
  const isOpen = purchase?.status === 'draft' || purchase?.status === 'ordered';
  return (
    <Screen
      title={`Purchase order ${purchase?.number ?? ''}`}
      subtitle={purchase && supplierOf(purchase)}
      back="/purchases"
      actions={
        <>
          <IconButton label="Share as text" icon={Share} ink="accent" onPress={() => share(id).catch(toastFailure)} />
          <ExportButton of="the order" save={() => offerCsv('purchases.share', { id })} />
        </>
      }
      footer={isOpen && <NextStep {...purchase} />}
    >
      <Loaded from={answer}>
        {(loaded) => (
          <List
            items={loaded.lines}
            keyOf={({ variantId }) => variantId}
            header={<Summary {...loaded} />}
            footer={isOpen ? <CloseButton {...loaded} /> : null}
            row={({ name, deleted, sku, qty, receivedQty, unitCostCents }) => (
              <ListRow
                title={lineName(name, deleted)}
                subtitle={unitCostCents === null ? sku : `${sku} · ${money(unitCostCents)} each`}
                value={loaded.receivedUnits > 0 ? `${count(receivedQty)} of ${count(qty)}` : count(qty)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Summary(purchase: PurchaseOrder) {
  const { money, date } = useFormat();
  const { lines, units, orderedAt } = purchase;
  const costCents = sumOf(lines, ({ qty, unitCostCents }) => qty * (unitCostCents ?? 0));
  const atLeast = lines.some(({ unitCostCents }) => unitCostCents === null) ? 'at least ' : '';
  const facts = [
    countOf(units, 'unit'),
    costCents > 0 && `${atLeast}${money(costCents)}`,
    orderedAt && date(orderedAt),
  ];
  return (
    <Row pad={4} gap={2} justify="space-between" wrap>
      <Text ink="muted">{facts.filter(Boolean).join(' · ')}</Text>
      <Pill {...statusPill(purchase)} />
    </Row>
  );
}

function NextStep({ id, status }: PurchaseOrder) {
  const place = useCommand('purchases.place');
  if (status === 'ordered')
    return <Button icon={ScanBarcode} label="Receive goods" onPress={() => router.push(`/purchase/${id}/receive`)} />;
  return (
    <Halves>
      <Button kind="secondary" icon={Pencil} label="Edit" onPress={() => router.push(`/purchase/${id}/edit`)} />
      <Button label="Mark ordered" busy={place.isRunning} onPress={() => place.run({ id }).catch(toastFailure)} />
    </Halves>
  );
}

function CloseButton({ id, status }: PurchaseOrder) {
  const close = useCommand('purchases.close');
  const label = status === 'draft' ? 'Discard this draft' : 'Give up on the rest';
  async function askToClose() {
    const message = 'What has not come will be suggested again.';
    if (await confirm({ title: `${label}?`, message, yes: 'Close the order', danger: true })) await close.run({ id });
  }
  return (
    <Column pad={2}>
      <Button kind="quietDanger" label={label} onPress={() => askToClose().catch(toastFailure)} />
    </Column>
  );
}
