import { DELIVERY_STATUS_NAMES, DELIVERY_STATUSES, type DeliveryStatus } from '@retail-merchant/core/deliveries';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useFormat, useList } from '@/data';
import { Chip, Column, DateField, Empty, FilterBar, ListDetail, PagedList, Screen, Tabs, useOpenRow } from '@/ui';
import { DeliveryScreen } from './DeliveryScreen';
import { DeliveryRow } from './parts';

const SPANS = [
  { value: 'day', label: 'By day' },
  { value: 'all', label: 'All days' },
] as const;

export function DeliveriesScreen() {
  const [date, setDate] = useState(useFormat().today);
  const [span, setSpan] = useState<'day' | 'all'>('day');
  const [status, setStatus] = useState<DeliveryStatus>();
  const deliveries = useList('deliveries.list', { date: span === 'day' ? date : null, status });
  const { open, openId } = useOpenRow((id) => `/delivery/${id}`);
  return (
    <ListDetail
      detail={openId && <DeliveryScreen key={openId} id={openId} />}
      placeholder={<Empty icon={Truck} title="Pick a delivery" />}
    >
      <Screen
        title="Deliveries"
        back="/more"
        band={<Tabs label="Days" choices={SPANS} value={span} onChange={setSpan} />}
      >
        {span === 'day' && (
          <Column pad={4}>
            <DateField label="Day" value={date} onChange={setDate} />
          </Column>
        )}
        <FilterBar>
          {DELIVERY_STATUSES.map((each) => (
            <Chip
              key={each}
              label={DELIVERY_STATUS_NAMES[each]}
              on={each === status}
              onPress={() => setStatus(each === status ? undefined : each)}
            />
          ))}
        </FilterBar>
        <PagedList
          key={`${span} ${date} ${status}`}
          from={deliveries}
          keyOf={(delivery) => delivery.id}
          empty={<Empty icon={Truck} title="No deliveries here" hint="Open an order and tap Create delivery." />}
          row={(delivery) => (
            <DeliveryRow
              title={`#${delivery.orderNumber} · ${delivery.customerName ?? delivery.address}`}
              delivery={delivery}
              selected={delivery.id === openId}
              onPress={() => open(delivery.id)}
            />
          )}
        />
      </Screen>
    </ListDetail>
  );
}
