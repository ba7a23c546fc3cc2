import { sumOf } from '@retail-merchant/core/collections';
import { ORDER_STATUSES, type Order, type OrderStatus } from '@retail-merchant/core/orders';
import { countOf } from '@retail-merchant/core/text';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { callServer, useCan, useClock, useFormat, useList } from '@/data';
import { KeyboardScanner } from '@/device/KeyboardScanner';
import {
  Button,
  Empty,
  IconButton,
  ListDetail,
  ListRow,
  PagedList,
  Pill,
  Screen,
  Tabs,
  toastFailure,
  useOpenRow,
} from '@/ui';
import { FindOrderSheet } from './FindOrderSheet';
import { OrderScreen } from './OrderScreen';
import { paymentPill, STATUS_PILLS } from './words';

const TABS = ORDER_STATUSES.map((value) => ({ value, label: STATUS_PILLS[value].label }));

const EMPTY: Record<OrderStatus, { title: string; hint: string }> = {
  pending: { title: 'No orders are waiting', hint: 'A shopper’s order appears here the moment it is placed.' },
  completed: {
    title: 'No completed orders yet',
    hint: 'Sales from the Sell tab and orders that you complete are kept here.',
  },
  canceled: { title: 'No canceled orders', hint: 'Orders that you cancel are kept here, with the reason.' },
};

export function OrdersScreen() {
  const asked = useLocalSearchParams().status;
  const status = ORDER_STATUSES.find((known) => known === asked) ?? 'pending';
  const orders = useList('orders.byStatus', { status });
  const { open, openId } = useOpenRow((id) => `/order/${id}`);
  const [isFinding, setFinding] = useState(false);
  const isFocused = useIsFocused();
  async function find(code: string) {
    const { id } = await callServer('orders.find', { code });
    setFinding(false);
    open(id);
  }
  const tabs = (
    <Tabs label="Status" choices={TABS} value={status} onChange={(chosen) => router.setParams({ status: chosen })} />
  );
  return (
    <ListDetail
      detail={openId && <OrderScreen key={openId} id={openId} />}
      placeholder={<Empty icon={ReceiptText} title="Pick an order" />}
    >
      <Screen
        title="Orders"
        band={tabs}
        actions={<IconButton label="Find an order" icon={ScanSearch} onPress={() => setFinding(true)} />}
        footer={
          useCan()('orders') && (
            <Button kind="secondary" icon={Phone} label="Take an order" onPress={() => router.push('/order/new')} />
          )
        }
      >
        {isFocused && <KeyboardScanner onScan={(code) => void find(code).catch(toastFailure)} />}
        {isFinding && <FindOrderSheet find={find} onClose={() => setFinding(false)} />}
        <PagedList
          key={status}
          from={orders}
          keyOf={(order) => order.id}
          empty={<Empty icon={ReceiptText} {...EMPTY[status]} />}
          row={(order) => <OrderRow order={order} selected={order.id === openId} onPress={() => open(order.id)} />}
        />
      </Screen>
    </ListDetail>
  );
}

function OrderRow({ order, ...row }: { order: Order; selected?: boolean; onPress(): void }) {
  const [format, { age }] = [useFormat(), useClock()];
  const items = countOf(
    sumOf(order.lines, (line) => line.qty),
    'item',
  );
  return (
    <ListRow
      {...row}
      title={`#${order.number} · ${order.customerName ?? 'Walk-in'}`}
      subtitle={`${age(order.createdAt)} · ${items} · ${order.channel === 'online' ? 'Online' : 'In store'}`}
      value={format.money(order.totalCents)}
      trailing={<Pill {...paymentPill(order)} />}
    />
  );
}
