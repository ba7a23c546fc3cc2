import { owedCents, type OrderDetail } from '@retail-merchant/core/orders';
import { CUSTOMER_READERS } from '@retail-merchant/core/access';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useAnswer, useCan, useFormat, useIsOnline, useWaitingFor } from '@/data';
import { Column, Figure, IconButton, List, ListRow, Loaded, Notice, Pill, Row, Screen, Section, Text } from '@/ui';
import { MessageCustomerButton, OrderUpdates } from '../chat';
import { ContactRows } from '../customers';
import { OrderDeliveries } from '../deliveries';
import { WaitingNotice } from '../offline';
import { TENDER_NAMES } from '../payments';
import { Refunds } from '../refunds';
import { OrderReturns } from '../returns';
import { OrderActions } from './OrderActions';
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
          <List
            items={loaded.lines}
            keyOf={(line) => line.variantId}
            header={<Summary order={loaded} />}
            footer={<Money order={loaded} />}
            row={({ name, sku, qty, unitPriceCents }) => (
              <ListRow
                title={name}
                subtitle={`${format.count(qty)} × ${format.money(unitPriceCents)} · ${sku}`}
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
      <Refunds orderId={order.id} />
      <ContactRows phone={phone} email={email} address={order.address} />
      <OrderDeliveries order={order} />
      <OrderReturns order={order} />
    </Column>
  );
}

function Money({ order }: { order: OrderDetail }) {
  const { money, dateTime } = useFormat();
  const owed = owedCents(order);
  return (
    <Column pad={4} gap={5}>
      <Column gap={1}>
        {order.subtotalCents !== order.totalCents && <Figure label="Subtotal" value={money(order.subtotalCents)} />}
        {order.discountCents > 0 && (
          <Figure label={order.promotionName ?? 'Discount'} value={money(-order.discountCents)} />
        )}
        {order.taxCents > 0 && (
          <Figure label={order.pricesIncludeTax ? 'Tax included' : 'Tax'} value={money(order.taxCents)} />
        )}
        {order.deliveryFeeCents > 0 && <Figure label="Delivery" value={money(order.deliveryFeeCents)} />}
        <Figure strong label="Total" value={money(order.totalCents)} />
        {order.creditedCents > 0 && <Figure label="Returned before it was paid" value={money(-order.creditedCents)} />}
        {owed > 0 && owed < order.totalCents && <Figure label="Still owed" value={money(owed)} />}
      </Column>
      {order.payments.length > 0 && (
        <Section title="Payments" rows>
          {order.payments.map(({ tender, amountCents, memberName, at }, position) => (
            <ListRow
              key={position}
              title={memberName === null ? 'Paid online' : TENDER_NAMES[tender]}
              subtitle={`${dateTime(at)} · ${memberName ?? order.paymentRef}`}
              value={money(amountCents)}
            />
          ))}
        </Section>
      )}
      {order.customer && (
        <OrderUpdates orderId={order.id} phone={order.customer.textsStopped ? null : order.customer.phone} />
      )}
    </Column>
  );
}
