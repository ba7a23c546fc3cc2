import { LIMITS } from '@retail-merchant/core';
import { CUSTOM_VARIANT_IDS, customItem, customVariant, orderNote, quantityIn } from '@retail-merchant/core/orders';
import { z } from 'zod';
import { typedAmount, useStore } from '@/data';
import { FormChoices, FormSheet, FormText, useSavingForm } from '@/ui';
import { addToCart, useCart, useExtras } from './cart';

export function CustomItemSheet({ onClose }: { onClose(): void }) {
  const { currency, tax } = useStore();
  const form = useSavingForm({
    schema: customItem.extend({ priceCents: typedAmount(currency, customItem.shape.priceCents) }),
    initial: { name: 'Custom item', priceCents: '', taxRateId: tax.rates[0]?.id },
    async save(item) {
      const freeId = CUSTOM_VARIANT_IDS.find((id) => quantityIn(useCart.getState(), id) === 0);
      if (!freeId) throw new Error(`A sale can have ${LIMITS.customItems} custom items at most.`);
      addToCart(customVariant(freeId, item));
      onClose();
    },
  });
  const { control, submit } = form;
  const rates = tax.rates.map(({ id, name, percent }) => ({ value: id, label: `${name} ${percent}%` }));
  return (
    <FormSheet title="Custom item" action="Add to cart" of={form} onClose={onClose}>
      <FormText
        control={control}
        name="priceCents"
        label="Price"
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submit}
      />
      <FormText control={control} name="name" label="Name" selectTextOnFocus onSubmitEditing={submit} />
      {rates.length > 1 && <FormChoices control={control} name="taxRateId" label="Tax" choices={rates} />}
    </FormSheet>
  );
}

export function NoteSheet({ onClose }: { onClose(): void }) {
  const form = useSavingForm({
    schema: z.object({ note: orderNote }),
    initial: { note: useExtras((extras) => extras.note) ?? '' },
    async save({ note }) {
      useExtras.setState({ note: note || undefined });
      onClose();
    },
  });
  return (
    <FormSheet title="Note on this sale" action="Save note" of={form} onClose={onClose}>
      <FormText
        control={form.control}
        name="note"
        label="Note"
        hint="It is printed on the receipt."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
