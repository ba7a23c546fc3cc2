import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { chooseStore, useMembership, useMemberships } from '@/data';
import { Button, ListRow, Picture, Pill, Section, Sheet } from '@/ui';

export function StoreSwitcher() {
  const current = useMembership();
  const { all = [] } = useMemberships();
  const [isOpen, setOpen] = useState(false);
  const closeAnd = (action: () => void) => () => {
    setOpen(false);
    action();
  };
  const footer = (
    <>
      <Button kind="secondary" label="Join with an invitation" onPress={closeAnd(() => router.push('/join'))} />
      <Button kind="quiet" label="Create another store" onPress={closeAnd(() => router.push('/new-store'))} />
    </>
  );
  return (
    <>
      <ListRow
        icon={Store}
        title={current.store.name}
        subtitle={`${current.member.roleName} · ${all.length > 1 ? 'Switch store' : 'Add a store'}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your stores" onClose={() => setOpen(false)} footer={footer}>
          <Section rows>
            {all.map(({ store, member }) => (
              <ListRow
                key={store.id}
                leading={<Picture name={store.name} />}
                title={store.name}
                subtitle={member.roleName}
                trailing={store.id === current.store.id && <Pill tone="accent" label="Open" />}
                onPress={closeAnd(() => {
                  chooseStore(store.id);
                  router.navigate('/');
                })}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
