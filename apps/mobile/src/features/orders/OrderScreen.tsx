import { isCustom, owedCents, type OrderDetail } from '@retail-merchant/core/orders';
import { receiptOfSale } from '@retail-merchant/core/receipts';
import { CUSTOMER_READERS } from '@retail-merchant/core/access';
import { router } from 'expo-router';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import { useAnswer, useCan, useFormat, useIsOnline, useWaitingFor } from '@/data';
import { Column, Figure, IconButton, ListRow, Loaded, Notice, Pill, Row, Screen, ShortList, Text } from '@/ui';
import { MessageCustomerButton, OrderUpdates } from '../chat';
import { ContactRows } from '../customers';
import { OrderDeliveries } from '../deliveries';
import { WaitingNotice } from '../offline';
import { Refunds } from '../refunds';
import { OrderReturns } from '../returns';
import { OrderActions } from './OrderActions';
import { OrderPayments } from './OrderPayments';
import { OrderTools } from './OrderTools';
import { paymentPill, STATUS_PILLS } from './words';

export function OrderScreen({ id }: { id: string }) {
  const format = useFormat();
  const answer = useAnswer('orders.get', { id });
  const order = answer.data;
  const can = useCan();
  const isOnline = useIsOnline();
  const isWaiting = useWaitingFor(id).length > 0;
  const hasActions = can('orders') && order && (order.status === 'pending' || owedCents(order) > 0);
  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order'}
      subtitle={order && `${order.sellerName ?? 'Online'} · ${format.dateTime(order.createdAt)}`}
      back="/orders"
      actions={
        order?.customerId && (
          <>
            <MessageCustomerButton customerId={order.customerId} />
            {can(CUSTOMER_READERS) && (
              <IconButton
                label="Open the customer"
                icon={UserRound}
                onPress={() => router.push(`/customer/${order.customerId}`)}
              />
            )}
          </>
        )
      }
      footer={hasActions && (isWaiting && !isOnline ? <WaitingNotice id={id} /> : <OrderActions order={order} />)}
    >
      <Loaded from={answer}>
        {(loaded) => (
          <ShortList
            items={loaded.lines}
            keyOf={(line) => line.variantId}
            header={<Summary order={loaded} />}
            footer={<Money order={loaded} />}
            row={({ variantId, name, sku, qty, unitPriceCents }) => (
              <ListRow
                title={name}
                subtitle={`${format.count(qty)} × ${format.money(unitPriceCents)} · ${isCustom(variantId) ? 'Custom item' : sku}`}
                value={format.money(unitPriceCents * qty)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Summary({ order }: { order: OrderDetail }) {
  const { name, phone, email } = order.customer ?? {};
  return (
    <Column pad={4} gap={3}>
      <Row gap={2} wrap>
        <Column grow>
          <Text type="title">{name ?? 'Walk-in customer'}</Text>
        </Column>
        <Pill {...STATUS_PILLS[order.status]} />
        <Pill {...paymentPill(order)} />
      </Row>
      <Notice tone="neutral">{order.cancelReason && `Reason: ${order.cancelReason}`}</Notice>
      <Notice tone="neutral" icon={StickyNote}>
        {order.note}
      </Notice>
      <Refunds orderId={order.id} />
      <OrderTools order={order} />
      <ContactRows phone={phone} email={email} address={order.address} />
      <OrderDeliveries order={order} />
      <OrderReturns order={order} />
    </Column>
  );
}

function Money({ order }: { order: OrderDetail }) {
  const { money } = useFormat();
  const owed = owedCents(order);
  const { steps, taxes } = receiptOfSale(order);
  return (
    <Column pad={4} gap={5}>
      <Column gap={1}>
        {steps.map(({ label, cents }, at) => (
          <Figure key={at} label={label} value={money(cents)} />
        ))}
        <Figure strong label="Total" value={money(order.totalCents)} />
        {order.pricesIncludeTax &&
          taxes.map(({ label, taxCents }) => (
            <Figure key={label} label={`Includes ${label}`} value={money(taxCents)} />
          ))}
        {order.creditedCents > 0 && <Figure label="Returned before it was paid" value={money(-order.creditedCents)} />}
        {owed > 0 && owed < order.totalCents && <Figure label="Still owed" value={money(owed)} />}
      </Column>
      <OrderPayments order={order} />
      {order.customer && (
        <OrderUpdates orderId={order.id} phone={order.customer.textsStopped ? null : order.customer.phone} />
      )}
    </Column>
  );
}
