import { sumOf } from '@retail-merchant/core/collections';
import { settleReturn, type OrderDetail } from '@retail-merchant/core/orders';
import type { Return } from '@retail-merchant/core/returns';
import { router } from 'expo-router';
import { useState } from 'react';
import { requireUnlock, useAnswer, useCan, useCommand, useFormat, useList } from '@/data';
import {
  Button,
  Column,
  Halves,
  List,
  ListRow,
  LoadingScreen,
  Notice,
  Screen,
  Stepper,
  Suggestions,
  TextField,
  toastFailure,
  Toggle,
} from '@/ui';
import { startExchange } from '../orders';

const COMMON_REASONS = ['Changed their mind', 'Does not fit', 'Faulty', 'Wrong item'];

export function NewReturnScreen({ id }: { id: string }) {
  const order = useAnswer('orders.get', { id });
  const earlier = useList('returns.forOrder', { orderId: id });
  if (order.data && earlier.data) return <ReturnForm order={order.data} earlier={earlier.data} />;
  return <LoadingScreen title="Return items" back={`/order/${id}`} from={order.data ? earlier : order} />;
}

function ReturnForm({ order, earlier }: { order: OrderDetail; earlier: Return[] }) {
  const { money } = useFormat();
  const can = useCan();
  const finish = can('refunds');
  const create = useCommand('returns.create');
  const claimed = earlier.filter(({ status }) => status !== 'rejected').flatMap((each) => each.lines);
  const offered = order.lines.map((line) => ({
    ...line,
    left: line.qty - sumOf(claimed, ({ variantId, qty }) => (variantId === line.variantId ? qty : 0)),
  }));
  // An order of one thing leaves nothing to choose.
  const [units, setUnits] = useState<Record<string, number>>(
    offered.length === 1 && offered[0]?.left ? { [offered[0].variantId]: 1 } : {},
  );
  const [damaged, setDamaged] = useState<Record<string, boolean>>({});
  const [reason, setReason] = useState(COMMON_REASONS[0] ?? '');

  const lines = Object.entries(units).flatMap(([variantId, qty]) => (qty > 0 ? { variantId, qty } : []));
  const { refundCents, creditedCents } = settleReturn(order, lines);
  const damagedVariantIds = Object.keys(damaged).filter((variantId) => damaged[variantId]);
  const returned = { orderId: order.id, lines, reason, damagedVariantIds };
  const exchange = () =>
    startExchange({ returned, orderNumber: order.number, creditCents: refundCents }, order.customer);
  async function submit() {
    if (finish) await requireUnlock('Unlock to give a refund');
    const made = await create.run({ ...returned, finish }).catch(() => undefined);
    if (made) router.replace(`/return/${made.id}`);
  }

  const footer = (
    <>
      <Notice tone="neutral">
        {creditedCents > 0 && `${money(creditedCents)} goes to what is still owed for this order.`}
      </Notice>
      <Notice>{create.failure}</Notice>
      <Halves>
        {finish && can('orders') && (
          <Button
            kind="secondary"
            label="Exchange"
            disabled={lines.length === 0 || !reason.trim()}
            onPress={exchange}
          />
        )}
        <Button
          label={finish ? `Refund ${money(refundCents)}` : 'Ask for approval'}
          disabled={lines.length === 0}
          busy={create.isRunning}
          onPress={() => submit().catch(toastFailure)}
        />
      </Halves>
    </>
  );
  const reasonField = (
    <Column pad={4} gap={3}>
      <TextField
        label="Reason"
        value={reason}
        onChangeText={setReason}
        error={reason.trim() ? undefined : 'Give a reason.'}
      />
      <Suggestions of={COMMON_REASONS} onPick={setReason} />
    </Column>
  );
  return (
    <Screen title="Return items" subtitle={`Order #${order.number}`} back={`/order/${order.id}`} footer={footer}>
      <List
        items={offered}
        keyOf={(line) => line.variantId}
        footer={reasonField}
        row={({ variantId, name, left, qty }) => {
          const chosen = units[variantId] ?? 0;
          const choose = (wanted: number) =>
            setUnits({ ...units, [variantId]: Math.max(0, Math.min(wanted || 0, left)) });
          return (
            <ListRow
              title={name}
              subtitle={`${left} of ${qty} can be returned`}
              trailing={
                left > 0 && (
                  <Stepper
                    of={name}
                    value={String(chosen)}
                    onChangeText={(text) => choose(parseInt(text, 10))}
                    onStep={(step) => choose(chosen + step)}
                  />
                )
              }
            >
              {finish && chosen > 0 && (
                <Toggle
                  label="Damaged"
                  value={damaged[variantId] ?? false}
                  onChange={(is) => setDamaged({ ...damaged, [variantId]: is })}
                />
              )}
            </ListRow>
          );
        }}
      />
    </Screen>
  );
}
