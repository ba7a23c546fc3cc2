import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useCan } from '@/data';
import { BandContent, Button, Empty, Halves, ListDetail, Screen, SearchField, useOpenRow } from '@/ui';
import { CustomerList } from './CustomerList';
import { CustomerScreen } from './CustomerScreen';
import { CustomerSheet } from './CustomerSheet';

export function CustomersScreen() {
  const can = useCan();
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const { open, openId } = useOpenRow((id) => `/customer/${id}`);
  const band = (
    <BandContent>
      <SearchField label="Search name, phone or email" value={search} onChangeText={setSearch} />
    </BandContent>
  );
  const footer = can(['orders', 'chat', 'promotions']) && (
    <Halves>
      {can('promotions') && (
        <Button kind="secondary" icon={FileUp} label="Import" onPress={() => router.push('/import-customers')} />
      )}
      {can(['orders', 'chat']) && <Button label="New customer" onPress={() => setAdding(true)} />}
    </Halves>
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
