import { contract } from '@retail-merchant/core';
import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import { useCommand, useIsOnline } from '@/data';
import { FormSheet, FormText, useSavingForm, VERBATIM } from '@/ui';

interface CustomerSheetProps {
  /** With an id it is edited. Without, these are what was typed so far. */
  customer: Partial<Customer>;
  onSaved(customer: Customer): void;
  /** Where given, it takes the details in place of the server while there is no connection. */
  onUnsaved?: ((details: CustomerDetails) => void) | undefined;
  onClose(): void;
}

export function CustomerSheet({
  customer: { id, name, phone, email },
  onSaved,
  onUnsaved,
  onClose,
}: CustomerSheetProps) {
  const save = useCommand('customers.save');
  const form = useSavingForm({
    schema: contract['customers.save'].input,
    initial: { id, name: name ?? '', phone: phone ?? '', email: email ?? '' },
    save: async (details) =>
      onUnsaved && !useIsOnline.getState() ? onUnsaved(details) : onSaved(await save.run(details)),
  });
  return (
    <FormSheet title={id ? 'Edit customer' : 'New customer'} action="Save customer" of={form} onClose={onClose}>
      <FormText control={form.control} name="name" label="Name" autoCapitalize="words" />
      <FormText control={form.control} name="phone" label="Phone" inputMode="tel" />
      <FormText control={form.control} name="email" label="Email" inputMode="email" {...VERBATIM} />
    </FormSheet>
  );
}
