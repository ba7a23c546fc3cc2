import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useCan } from '@/data';
import { BandContent, Button, Empty, ListDetail, Screen, SearchField, useOpenRow } from '@/ui';
import { CustomerList } from './CustomerList';
import { CustomerScreen } from './CustomerScreen';
import { CustomerSheet } from './CustomerSheet';

export function CustomersScreen() {
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const { open, openId } = useOpenRow((id) => `/customer/${id}`);
  const band = (
    <BandContent>
      <SearchField label="Search name, phone or email" value={search} onChangeText={setSearch} />
    </BandContent>
  );
  const footer = useCan()(['orders', 'chat']) && (
    <Button icon={UserPlus} label="New customer" onPress={() => setAdding(true)} />
  );
  return (
    <ListDetail
      detail={openId && <CustomerScreen key={openId} id={openId} />}
      placeholder={<Empty icon={Users} title="Pick a customer" />}
    >
      <Screen title="Customers" back="/more" band={band} footer={footer}>
        <CustomerList search={search} selectedId={openId} onPick={({ id }) => open(id)} />
        {isAdding && (
          <CustomerSheet
            customer={{}}
            onClose={() => setAdding(false)}
            onSaved={({ id }) => {
              setAdding(false);
              open(id);
            }}
          />
        )}
      </Screen>
    </ListDetail>
  );
}
