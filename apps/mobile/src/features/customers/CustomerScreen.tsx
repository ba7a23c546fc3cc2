import { ORDER_READERS } from '@retail-merchant/core/access';
import type { Customer } from '@retail-merchant/core/customers';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useAnswer, useCan, useCommand, useFormat, useList } from '@/data';
import { Column, Empty, IconButton, ListRow, Loaded, PagedList, Screen, Tabs, toastFailure, Toggle } from '@/ui';
import { MessageCustomerButton } from '../chat';
import { ContactRows } from './ContactRows';
import { CustomerSheet } from './CustomerSheet';

export function CustomerScreen({ id }: { id: string }) {
  const can = useCan();
  const { count } = useFormat();
  const answer = useAnswer('customers.get', { id });
  const customer = answer.data;
  const [view, setView] = useState<'orders' | 'points'>(can(ORDER_READERS) ? 'orders' : 'points');
  const [isEditing, setEditing] = useState(false);
  const views = [
    { value: 'orders', label: 'Orders' },
    { value: 'points', label: `Points (${count(customer?.loyaltyPoints ?? 0)})` },
  ] as const;
  const close = () => setEditing(false);
  return (
    <Screen
      title={customer?.name ?? 'Customer'}
      back="/customers"
      actions={
        <>
          <MessageCustomerButton customerId={id} />
          {can(['orders', 'chat']) && (
            <IconButton label="Edit customer" icon={Pencil} onPress={() => setEditing(true)} />
          )}
        </>
      }
      band={can(ORDER_READERS) && <Tabs label="Customer" choices={views} value={view} onChange={setView} />}
    >
      <Loaded from={answer}>
        {(loaded) => (view === 'orders' ? <Orders customer={loaded} /> : <Points customer={loaded} />)}
      </Loaded>
      {isEditing && customer && <CustomerSheet customer={customer} onSaved={close} onClose={close} />}
    </Screen>
  );
}

function Contacts({ customer }: { customer: Customer }) {
  const consent = useCommand('customers.setConsent');
  return (
    <Column pad={4} gap={2}>
      <ContactRows {...customer} />
      <Toggle
        label="Has agreed to offers"
        hint={customer.textsStopped ? 'They have replied STOP, so they get no texts until they send START.' : undefined}
        value={customer.acceptsOffers}
        onChange={(acceptsOffers) => void consent.run({ id: customer.id, acceptsOffers }).catch(toastFailure)}
      />
    </Column>
  );
}

function Orders({ customer }: { customer: Customer }) {
  const { money, date } = useFormat();
  return (
    <PagedList
      from={useList('orders.byCustomer', { customerId: customer.id })}
      keyOf={(order) => order.id}
      header={<Contacts customer={customer} />}
      empty={<Empty icon={ReceiptText} title="No orders yet" />}
      row={({ id, number, createdAt, status, totalCents }) => (
        <ListRow
          title={`Order #${number}`}
          subtitle={`${date(createdAt)} · ${status}`}
          value={money(totalCents)}
          onPress={() => router.push(`/order/${id}`)}
        />
      )}
    />
  );
}

function Points({ customer }: { customer: Customer }) {
  const { change, dateTime } = useFormat();
  return (
    <PagedList
      from={useList('customers.points', { id: customer.id })}
      keyOf={(entry) => entry.id}
      header={<Contacts customer={customer} />}
      empty={<Empty icon={Gift} title="No points yet" hint="Points are earned while a loyalty promotion runs." />}
      row={({ points, orderNumber, at }) => (
        <ListRow
          title={`${points > 0 ? 'Earned on' : 'Returned from'} order #${orderNumber}`}
          subtitle={dateTime(at)}
          value={change(points)}
        />
      )}
    />
  );
}
