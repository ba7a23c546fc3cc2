import type { DraftLine } from '@retail-merchant/core/chat';
import type { Customer } from '@retail-merchant/core/customers';
import type { Promotion } from '@retail-merchant/core/promotions';
import type { ListedVariant } from '@retail-merchant/core/stock';
import { router, useLocalSearchParams } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';
import { useAnswer, useCommand, useFormat, useHandedText, useSnapshot } from '@/data';
import {
  Button,
  Chip,
  Choices,
  LoadingScreen,
  Notice,
  Page,
  Row,
  Screen,
  Section,
  TextField,
  useLeaveGuard,
} from '@/ui';
import { CustomerPicker } from '../../customers';
import { Adjustments } from '../Adjustments';
import { CodeSheet } from '../sell/discounts';
import { usePricing } from '../usePricing';
import { DraftLineRow, ItemSheet, PasteSheet } from './parts';

const HANDOVERS = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'delivery', label: 'Delivery' },
] as const;

/** An order taken by phone, or read from a message. */
export function NewOrderScreen() {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const [text] = useState(useHandedText.getState);
  useEffect(() => useHandedText.setState(''), []);
  return text ? (
    <FromMessage text={text} customerId={customerId} />
  ) : (
    <OrderForm customerId={customerId} drafted={[]} />
  );
}

function FromMessage(request: { text: string; customerId: string | undefined }) {
  const draft = useSnapshot('chat.draftOrder', request);
  if (draft.data) return <OrderForm customerId={request.customerId} drafted={draft.data.items} />;
  return <LoadingScreen title="New order" back="/orders" from={draft} />;
}

function OrderForm({ customerId, drafted }: { customerId: string | undefined; drafted: DraftLine[] }) {
  const { money } = useFormat();
  const create = useCommand('orders.create');
  const named = useAnswer('customers.get', { id: customerId ?? '' }, { enabled: !!customerId }).data;
  const [picked, setPicked] = useState<Customer>();
  const [lines, setLines] = useState(drafted);
  const [entered, setEntered] = useState<Promotion>();
  const [handover, setHandover] = useState<'pickup' | 'delivery'>('pickup');
  const [address, setAddress] = useState('');
  const [note, setNote] = useState('');
  const [sheet, setSheet] = useState<'customer' | 'item' | 'paste' | 'code'>();
  const close = () => setSheet(undefined);
  const leave = useLeaveGuard(lines.length > 0);

  const customer = picked ?? named;
  const cart = lines.flatMap(({ candidates: [variant], qty }) => (variant ? { variant, qty } : []));
  const priced = usePricing()({ cart, customer, entered });
  const missing = [
    !customer && 'Pick the customer',
    lines.length === 0 && 'Add an item',
    lines.some((line) => line.doubt) && 'Check the marked lines',
    handover === 'delivery' && !address.trim() && 'Give the address',
  ].find((step) => step !== false);

  const add = (added: DraftLine[]) => setLines((current) => [...current, ...added]);
  const addItem = (variant: ListedVariant) => add([{ said: '', qty: 1, candidates: [variant], doubt: null }]);
  async function place() {
    const { id } = await create.run({
      customerId: customer?.id ?? '',
      lines: cart.map(({ variant, qty }) => ({ variantId: variant.id, qty })),
      promotionCode: entered?.code,
      note,
      address: handover === 'delivery' ? address : null,
    });
    leave(() => router.replace(`/order/${id}`));
  }

  const footer = (
    <>
      <Notice>{create.failure ?? priced.codeProblem}</Notice>
      <Adjustments of={priced} />
      <Button
        label={missing ?? `Place order for ${money(priced.totalCents)}`}
        disabled={!!missing}
        busy={create.isRunning}
        onPress={() => place().catch(() => undefined)}
      />
    </>
  );
  return (
    <Screen title="New order" back="/orders" footer={footer}>
      <Page>
        <Row gap={2} wrap>
          <Chip icon={UserRound} label={customer?.name ?? 'Pick customer'} onPress={() => setSheet('customer')} />
          <Chip
            icon={BadgePercent}
            label={entered?.code ?? 'Add code'}
            removable={!!entered}
            onPress={() => (entered ? setEntered(undefined) : setSheet('code'))}
          />
        </Row>
        {lines.length > 0 && (
          <Section rows>
            {lines.map((line, at) => (
              <DraftLineRow
                key={at}
                line={line}
                onChange={(changed) => setLines(lines.flatMap((other) => (other === line ? (changed ?? []) : other)))}
              />
            ))}
          </Section>
        )}
        <Row gap={2} wrap>
          <Chip icon={Plus} label="Add item" onPress={() => setSheet('item')} />
          <Chip icon={ClipboardPaste} label="Paste a list" onPress={() => setSheet('paste')} />
        </Row>
        <Section>
          <Choices label="How they get it" choices={HANDOVERS} value={handover} onChange={setHandover} />
          {handover === 'delivery' && <TextField label="Address" value={address} onChangeText={setAddress} />}
          <TextField label="Note" value={note} onChangeText={setNote} />
        </Section>
      </Page>
      {sheet === 'customer' && <CustomerPicker onPick={setPicked} onClose={close} />}
      {sheet === 'code' && <CodeSheet onEntered={setEntered} onClose={close} />}
      {sheet === 'item' && <ItemSheet onPick={addItem} onClose={close} />}
      {sheet === 'paste' && <PasteSheet customerId={customer?.id} onRead={add} onClose={close} />}
    </Screen>
  );
}
