import { contract, LIMITS } from '@retail-merchant/core';
import type { Supplier } from '@retail-merchant/core/purchasing';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useAnswer, useCommand, useList } from '@/data';
import {
  Button,
  confirm,
  Empty,
  FormText,
  ListRow,
  Notice,
  PagedList,
  SelectField,
  Sheet,
  toastFailure,
  useSavingForm,
  VERBATIM,
} from '@/ui';

const NEW_SUPPLIER = { value: 'new', label: 'New supplier…' };

export function SupplierField({ value, onChange }: { value: string | null; onChange(id: string): void }) {
  const [isAdding, setAdding] = useState(false);
  const suppliers = useAnswer('suppliers.list', { limit: LIMITS.pageRows }).data?.items ?? [];
  const choices = suppliers.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SelectField
        label="Supplier"
        choices={[...choices, NEW_SUPPLIER]}
        value={choices.find((choice) => choice.value === value)?.value}
        onChange={(id) => (id === NEW_SUPPLIER.value ? setAdding(true) : onChange(id))}
      />
      {isAdding && <SupplierSheet onSaved={({ id }) => onChange(id)} onClose={() => setAdding(false)} />}
    </>
  );
}

export function SupplierList() {
  const [open, setOpen] = useState<Supplier>();
  return (
    <>
      <PagedList
        from={useList('suppliers.list', {})}
        keyOf={({ id }) => id}
        empty={<Empty icon={Warehouse} title="No suppliers yet" hint="Each one that you add gets its own order." />}
        row={(supplier) => (
          <ListRow
            title={supplier.name}
            subtitle={[supplier.phone, supplier.email].filter(Boolean).join(' · ')}
            onPress={() => setOpen(supplier)}
          />
        )}
      />
      {open && <SupplierSheet supplier={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

interface SupplierSheetProps {
  supplier?: Supplier;
  onSaved?(supplier: Supplier): void;
  onClose(): void;
}

export function SupplierSheet({ supplier, onSaved, onClose }: SupplierSheetProps) {
  const [save, remove] = [useCommand('suppliers.save'), useCommand('suppliers.remove')];
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['suppliers.save'].input,
    initial: supplier ?? { name: '', phone: '', email: '' },
    async save(details) {
      const saved = await save.run(details);
      onSaved?.(saved);
      onClose();
    },
  });
  async function askToRemove({ id, name }: Supplier) {
    onClose();
    const message = 'Its purchase orders keep its name.';
    if (await confirm({ title: `Remove ${name}?`, message, yes: 'Remove', danger: true })) await remove.run({ id });
  }
  const footer = (
    <>
      <Button label="Save supplier" busy={isSaving} onPress={submit} />
      {supplier && (
        <Button kind="quietDanger" label="Remove supplier" onPress={() => askToRemove(supplier).catch(toastFailure)} />
      )}
    </>
  );
  return (
    <Sheet title={supplier ? 'Edit supplier' : 'New supplier'} onClose={onClose} footer={footer}>
      <FormText control={control} name="name" label="Name" autoCapitalize="words" />
      <FormText control={control} name="phone" label="Phone" inputMode="tel" />
      <FormText control={control} name="email" label="Email" inputMode="email" {...VERBATIM} />
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
