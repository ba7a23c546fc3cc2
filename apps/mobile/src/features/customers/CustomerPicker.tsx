import type { Customer, CustomerDetails } from '@retail-merchant/core/customers';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button, Column, SearchField, Sheet } from '@/ui';
import { CustomerList } from './CustomerList';
import { CustomerSheet } from './CustomerSheet';

export function CustomerPicker({
  onPick,
  onUnsaved,
  onClose,
}: {
  onPick(customer: Customer): void;
  onUnsaved?(details: CustomerDetails): void;
  onClose(): void;
}) {
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  function pick(customer: Customer) {
    onClose();
    onPick(customer);
  }
  if (isAdding)
    return (
      <CustomerSheet
        customer={/\p{L}/u.test(search) ? { name: search } : { phone: search }}
        onSaved={pick}
        onUnsaved={onUnsaved}
        onClose={onClose}
      />
    );
  return (
    <Sheet
      tall
      title="Customer"
      onClose={onClose}
      footer={<Button kind="secondary" icon={UserPlus} label="New customer" onPress={() => setAdding(true)} />}
    >
      <Column pad={4}>
        <SearchField label="Search name, phone or email" value={search} onChangeText={setSearch} />
      </Column>
      <CustomerList search={search} onPick={pick} />
    </Sheet>
  );
}
