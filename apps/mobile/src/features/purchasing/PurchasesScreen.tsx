import { countOf } from '@retail-merchant/core/text';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormat, useList } from '@/data';
import { Button, Empty, ListDetail, ListRow, PagedList, Pill, Screen, Tabs, useOpenRow } from '@/ui';
import { PurchaseScreen } from './PurchaseScreen';
import { SupplierList, SupplierSheet } from './suppliers';
import { statusPill, supplierOf } from './words';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'past', label: 'Past' },
  { value: 'suppliers', label: 'Suppliers' },
] as const;

export function PurchasesScreen() {
  const { date } = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('open');
  const [isAddingSupplier, setAddingSupplier] = useState(false);
  const purchases = useList('purchases.list', { open: view !== 'past' });
  const { open, openId } = useOpenRow((id) => `/purchase/${id}`);
  const footer =
    view === 'suppliers' ? (
      <Button icon={Plus} label="Add supplier" onPress={() => setAddingSupplier(true)} />
    ) : (
      <Button icon={Plus} label="New purchase order" onPress={() => router.push('/purchase/new')} />
    );
  return (
    <ListDetail
      detail={openId && <PurchaseScreen key={openId} id={openId} />}
      placeholder={<Empty icon={ClipboardList} title="Pick a purchase order" />}
    >
      <Screen
        title="Purchase orders"
        back="/more"
        band={<Tabs label="Purchase orders" choices={VIEWS} value={view} onChange={setView} />}
        footer={footer}
      >
        {view === 'suppliers' ? (
          <SupplierList />
        ) : (
          <PagedList
            key={view}
            from={purchases}
            keyOf={({ id }) => id}
            empty={
              <Empty
                icon={ClipboardList}
                title={`No ${view} purchase orders`}
                hint="Suggestions can draft them for you."
              >
                <Button kind="secondary" label="See suggestions" onPress={() => router.navigate('/suggestions')} />
              </Empty>
            }
            row={(purchase) => (
              <ListRow
                title={`#${purchase.number} · ${supplierOf(purchase)}`}
                subtitle={`${countOf(purchase.units, 'unit')} · ${date(purchase.orderedAt ?? purchase.createdAt)}`}
                trailing={<Pill {...statusPill(purchase)} />}
                selected={purchase.id === openId}
                onPress={() => open(purchase.id)}
              />
            )}
          />
        )}
        {isAddingSupplier && <SupplierSheet onClose={() => setAddingSupplier(false)} />}
      </Screen>
    </ListDetail>
  );
}
