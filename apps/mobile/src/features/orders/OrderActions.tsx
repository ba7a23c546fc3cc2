import { contract } from '@retail-merchant/core';
import { owedCents, paidTowards, tender, type Order } from '@retail-merchant/core/orders';
import { useState } from 'react';
import { z } from 'zod';
import { requireUnlock, typedAmount, useCan, useQueuedCommand, useFormat, useStore } from '@/data';
import {
  Button,
  Choices,
  FormChoices,
  FormSheet,
  FormText,
  Halves,
  Suggestions,
  Text,
  toast,
  toastFailure,
  useSavingForm,
} from '@/ui';
import { describeSettlement, SETTLEMENTS, settlementInput, TENDER_CHOICES, type Settlement } from '../payments';

export function OrderActions({ order }: { order: Order }) {
  const { money } = useFormat();
  const [sheet, setSheet] = useState<'pay' | 'cancel'>();
  const [settlement, setSettlement] = useState<Settlement>('cash');
  const complete = useQueuedCommand('orders.complete');
  const owed = owedCents(order);
  const isPending = order.status === 'pending';
  const mayCancel = useCan()('refunds') || paidTowards(order) === 0;
  const close = () => setSheet(undefined);

  const completeOrder = () =>
    complete
      .run({ id: order.id, ...settlementInput(settlement) }, `Complete order #${order.number}`)
      .then(() => toast({ title: `Order #${order.number} is completed` }), toastFailure);

  return (
    <>
      {isPending && owed > 0 && (
        <Choices unlabelled label="Paid by" choices={SETTLEMENTS} value={settlement} onChange={setSettlement} />
      )}
      {isPending && (
        <Button
          label={owed > 0 ? `Complete ${describeSettlement(settlement, money(owed))}` : 'Complete'}
          busy={complete.isRunning}
          onPress={completeOrder}
        />
      )}
      <Halves>
        {owed > 0 && (
          <Button kind={isPending ? 'quiet' : 'primary'} label="Record payment" onPress={() => setSheet('pay')} />
        )}
        {isPending && mayCancel && (
          <Button kind="quietDanger" label="Cancel order" onPress={() => setSheet('cancel')} />
        )}
      </Halves>
      {sheet === 'pay' && <PaymentSheet order={order} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet order={order} onClose={close} />}
    </>
  );
}

interface OrderSheetProps {
  order: Order;
  onClose(): void;
}

function PaymentSheet({ order, onClose }: OrderSheetProps) {
  const format = useFormat();
  const record = useQueuedCommand('orders.recordPayment');
  const amountCents = typedAmount(
    useStore().currency,
    contract['orders.recordPayment'].input.shape.amountCents.unwrap(),
  );
  const form = useSavingForm({
    schema: z.object({ tender, amountCents }),
    initial: { tender: 'cash', amountCents: format.amountText(owedCents(order)) },
    async save(payment) {
      await record.run(
        { id: order.id, ...payment },
        `Payment of ${format.money(payment.amountCents)} for order #${order.number}`,
      );
      toast({ title: `${format.money(payment.amountCents)} is recorded` });
      onClose();
    },
  });
  return (
    <FormSheet title="Record payment" action="Save payment" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`${format.money(owedCents(order))} is owed.`}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormChoices control={form.control} name="tender" label="Paid by" choices={TENDER_CHOICES} />
    </FormSheet>
  );
}

const COMMON_REASONS = ['Customer asked', 'Out of stock', 'Not collected'];

function CancelSheet({ order, onClose }: OrderSheetProps) {
  const { money } = useFormat();
  const cancel = useQueuedCommand('orders.cancel');
  const saving = useSavingForm({
    schema: contract['orders.cancel'].input,
    initial: { id: order.id, reason: '' },
    async save(request) {
      if (paidTowards(order) > 0) await requireUnlock('Unlock to give a refund');
      await cancel.run(request, `Cancel order #${order.number}`);
      toast({ title: `Order #${order.number} is canceled` });
      onClose();
    },
  });
  const { form, control, submit } = saving;
  const label = paidTowards(order) > 0 ? `Cancel and refund ${money(paidTowards(order))}` : 'Cancel this order';
  return (
    <FormSheet title={`Cancel order #${order.number}?`} action={label} danger of={saving} onClose={onClose}>
      <Text ink="muted">Its items go back into stock. This cannot be undone.</Text>
      <FormText control={control} name="reason" label="Reason" onSubmitEditing={submit} />
      <Suggestions of={COMMON_REASONS} onPick={(reason) => form.setValue('reason', reason, { shouldValidate: true })} />
    </FormSheet>
  );
}
