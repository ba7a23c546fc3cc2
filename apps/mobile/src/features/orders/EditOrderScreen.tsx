import { contract, LIMITS } from '@retail-merchant/core';
import { orderNote, type Order, type OrderLine } from '@retail-merchant/core/orders';
import { variantName, type ListedVariant } from '@retail-merchant/core/stock';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { optionalAmount, requireUnlock, useAnswer, useCommand, useFormat, useSnapshot, useStore } from '@/data';
import {
  Button,
  Column,
  Empty,
  Figure,
  FormText,
  goBack,
  IconButton,
  List,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Stepper,
  toast,
  useLeaveGuard,
  useSavingForm,
} from '@/ui';
import { ItemSheet } from './draft/parts';

type Line = Pick<OrderLine, 'variantId' | 'name' | 'qty' | 'unitPriceCents'>;

export function EditOrderScreen({ id }: { id: string }) {
  const order = useSnapshot('orders.get', { id });
  if (order.data?.status === 'pending') return <EditForm order={order.data} />;
  return (
    <Screen title="Edit order" back={`/order/${id}`}>
      <Loaded from={order}>
        {({ status }) => (
          <Empty icon={Lock} title={`This order is ${status}`} hint="Only a pending order can be changed." />
        )}
      </Loaded>
    </Screen>
  );
}

/** The variant takes the place of a line, with its quantity, or else is added once. */
function withVariant(lines: Line[], variant: ListedVariant, replaced: Line | undefined): Line[] {
  const others = lines.filter((line) => line !== replaced);
  const qty = replaced?.qty ?? 1;
  if (replaced?.variantId === variant.id) return lines;
  if (others.some((line) => line.variantId === variant.id))
    return others.map((line) => (line.variantId === variant.id ? { ...line, qty: line.qty + qty } : line));
  return [...others, { variantId: variant.id, name: variantName(variant), qty, unitPriceCents: variant.priceCents }];
}

function EditForm({ order }: { order: Order }) {
  const { money, amountText } = useFormat();
  const edit = useCommand('orders.edit');
  const [lines, setLines] = useState<Line[]>(order.lines);
  const [picking, setPicking] = useState<{ replaced?: Line }>();
  const request = { id: order.id, lines: lines.map(({ variantId, qty }) => ({ variantId, qty })) };
  const fee = optionalAmount(useStore().currency, contract['orders.edit'].input.shape.deliveryFeeCents.unwrap());
  const { control, submit, isSaving, isEdited, failure } = useSavingForm({
    schema: z.object({ deliveryFeeCents: fee, note: orderNote }),
    initial: {
      deliveryFeeCents: order.deliveryFeeCents > 0 ? amountText(order.deliveryFeeCents) : '',
      note: order.note ?? '',
    },
    async save({ deliveryFeeCents = 0, note }) {
      if (order.paidCents > 0) await requireUnlock('Unlock to change a paid order');
      await edit.run({ ...request, deliveryFeeCents, note });
      toast({ title: `Order #${order.number} is changed` });
      leave(() => goBack(`/order/${order.id}`));
    },
  });
  const isChanged = isEdited || lines !== order.lines;
  const leave = useLeaveGuard(isChanged);
  const deliveryFeeCents = fee.safeParse(useWatch({ control, name: 'deliveryFeeCents' })).data ?? 0;
  const preview = useAnswer(
    'orders.previewEdit',
    { ...request, deliveryFeeCents },
    { enabled: lines.length > 0, keepPrevious: true },
  );

  const setQuantity = (line: Line, qty: number) =>
    setLines(
      lines.flatMap((each) =>
        each !== line ? each : qty > 0 ? { ...line, qty: Math.min(qty, LIMITS.unitsPerLine) } : [],
      ),
    );
  const totals = lines.length > 0 ? preview.data : undefined;
  const footer = (
    <>
      <Notice>{failure ?? preview.error?.message}</Notice>
      <Notice tone="neutral">{lines.length === 0 && 'Add an item, or go back and cancel the order.'}</Notice>
      {totals && totals.totalCents !== order.totalCents && <Figure label="Before" value={money(order.totalCents)} />}
      {totals && <Figure strong label="Total" value={money(totals.totalCents)} />}
      <Button
        label={totals?.refundCents ? `Save and refund ${money(totals.refundCents)}` : 'Save'}
        disabled={!isChanged || lines.length === 0}
        busy={isSaving}
        onPress={submit}
      />
    </>
  );
  const fields = (
    <Column pad={4} gap={4}>
      <Button kind="secondary" icon={Plus} label="Add item" onPress={() => setPicking({})} />
      <FormText control={control} name="deliveryFeeCents" label="Delivery fee" inputMode="decimal" />
      <FormText control={control} name="note" label="Note" multiline />
    </Column>
  );
  return (
    <Screen
      title={`Edit order #${order.number}`}
      subtitle={order.customerName ?? undefined}
      back={`/order/${order.id}`}
      footer={footer}
    >
      <List
        items={lines}
        keyOf={(line) => line.variantId}
        footer={fields}
        row={(line) => (
          <ListRow
            title={line.name}
            subtitle={money(line.unitPriceCents)}
            trailing={
              <Row gap={1}>
                <IconButton
                  label={`Substitute ${line.name}`}
                  icon={ArrowLeftRight}
                  ink="accent"
                  onPress={() => setPicking({ replaced: line })}
                />
                <Stepper
                  of={line.name}
                  value={String(line.qty)}
                  onChangeText={(text) => setQuantity(line, Math.abs(parseInt(text, 10)) || 1)}
                  onStep={(step) => setQuantity(line, line.qty + step)}
                />
              </Row>
            }
          />
        )}
      />
      {picking && (
        <ItemSheet
          title={picking.replaced && `Instead of ${picking.replaced.name}`}
          onPick={(variant) => setLines(withVariant(lines, variant, picking.replaced))}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
