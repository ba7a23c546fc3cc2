import { contract } from '@retail-merchant/core';
import type { Customer } from '@retail-merchant/core/customers';
import { useCommand } from '@/data';
import { Button, FormText, Notice, Sheet, useSavingForm, VERBATIM } from '@/ui';

interface CustomerSheetProps {
  /** With an id it is edited. Without, these are what was typed so far. */
  customer: Partial<Customer>;
  onSaved(customer: Customer): void;
  onClose(): void;
}

export function CustomerSheet({ customer: { id, name, phone, email }, onSaved, onClose }: CustomerSheetProps) {
  const save = useCommand('customers.save');
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['customers.save'].input,
    initial: { id, name: name ?? '', phone: phone ?? '', email: email ?? '' },
    save: (details) => save.run(details).then(onSaved),
  });
  return (
    <Sheet
      title={id ? 'Edit customer' : 'New customer'}
      onClose={onClose}
      footer={<Button label="Save customer" busy={isSaving} onPress={submit} />}
    >
      <FormText control={control} name="name" label="Name" autoCapitalize="words" />
      <FormText control={control} name="phone" label="Phone" inputMode="tel" />
      <FormText control={control} name="email" label="Email" inputMode="email" {...VERBATIM} />
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
