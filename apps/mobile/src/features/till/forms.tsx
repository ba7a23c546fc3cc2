import { contract } from '@retail-merchant/core';
import { countOf } from '@retail-merchant/core/text';
import { cashAmount, cashMove, type ClosedShift } from '@retail-merchant/core/till';
import { z } from 'zod';
import { requireUnlock, typedAmount, useCommand, useStore, useUnsent } from '@/data';
import { FormSheet, FormText, Notice, useSavingForm } from '@/ui';

const MONEY = { inputMode: 'decimal', autoFocus: true } as const;

export function OpenSheet({ onClose }: { onClose(): void }) {
  const open = useCommand('till.open');
  const form = useSavingForm({
    schema: z.object({ floatCents: typedAmount(useStore().currency, contract['till.open'].input.shape.floatCents) }),
    initial: { floatCents: '' },
    save: (float) => open.run(float).then(onClose),
  });
  return (
    <FormSheet title="Open a shift" action="Open" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="floatCents"
        label="Float"
        hint="All the cash that is in the drawer now."
        {...MONEY}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function CashMoveSheet({ way, onClose }: { way: 'in' | 'out'; onClose(): void }) {
  const pay = useCommand(way === 'in' ? 'till.payIn' : 'till.payOut');
  const form = useSavingForm({
    schema: cashMove.extend({ amountCents: typedAmount(useStore().currency, cashAmount) }),
    initial: { amountCents: '', note: '' },
    async save(move) {
      if (way === 'out') await requireUnlock('Unlock to pay out cash');
      await pay.run(move);
      onClose();
    },
  });
  return (
    <FormSheet title={`Pay ${way}`} action="Save" of={form} onClose={onClose}>
      <FormText control={form.control} name="amountCents" label="Amount" {...MONEY} />
      <FormText
        control={form.control}
        name="note"
        label="Reason"
        placeholder={way === 'in' ? 'Coins from the bank' : 'Window cleaner'}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function CloseSheet({ onCounted, onClose }: { onCounted(shift: ClosedShift): void; onClose(): void }) {
  const close = useCommand('till.close');
  const unsent = useUnsent().filter(({ name }) => name === 'orders.recordSale').length;
  const { input } = contract['till.close'];
  const form = useSavingForm({
    schema: input.extend({ countedCents: typedAmount(useStore().currency, input.shape.countedCents) }),
    initial: { countedCents: '', note: '' },
    async save(count) {
      const shift = await close.run(count);
      onClose();
      onCounted(shift);
    },
  });
  return (
    <FormSheet title="Count the drawer" action="Close the shift" of={form} onClose={onClose}>
      <Notice tone="warning">
        {unsent > 0 &&
          `This device has not sent ${countOf(unsent, 'sale')}. What is sent after closing is a late entry in the next shift.`}
      </Notice>
      <FormText
        control={form.control}
        name="countedCents"
        label="Cash counted"
        hint="With the float. It cannot be changed afterwards."
        {...MONEY}
      />
      <FormText control={form.control} name="note" label="Note" />
    </FormSheet>
  );
}
