import { ORDER_READERS } from '@retail-merchant/core/access';
import { DELIVERY_STATUS_NAMES, LIVE_DELIVERY_STATUSES, type Delivery } from '@retail-merchant/core/deliveries';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useAnswer, useCan, useCommand, useFormat, useMembership, useToday } from '@/data';
import {
  Button,
  Column,
  confirm,
  Halves,
  IconButton,
  ListRow,
  Loaded,
  Notice,
  Page,
  Row,
  Screen,
  Section,
  Text,
  Timeline,
  toastFailure,
} from '@/ui';
import { ContactRows } from '../customers';
import { describeWindow, StatusPill, TONES } from './parts';
import { PlanSheet } from './PlanSheet';
import { Steps } from './Steps';

export function DeliveryScreen({ id }: { id: string }) {
  const can = useCan();
  const { member } = useMembership();
  const answer = useAnswer('deliveries.get', { id });
  const delivery = answer.data;
  const mayMove =
    delivery &&
    LIVE_DELIVERY_STATUSES.includes(delivery.status) &&
    delivery.status !== 'failed' &&
    (can('deliveries') || delivery.driverMemberId === member.id);
  return (
    <Screen
      title={delivery ? `Delivery of #${delivery.orderNumber}` : 'Delivery'}
      back={can('deliveries') ? '/deliveries' : '/'}
      actions={
        delivery &&
        can(ORDER_READERS) && (
          <IconButton
            label="Open the order"
            icon={ReceiptText}
            onPress={() => router.navigate(`/order/${delivery.orderId}`)}
          />
        )
      }
      footer={mayMove && <Steps delivery={delivery} />}
    >
      <Loaded from={answer}>{(loaded) => <Details delivery={loaded} />}</Loaded>
    </Screen>
  );
}

function Details({ delivery }: { delivery: Delivery }) {
  const [format, today] = [useFormat(), useToday()];
  const steps = delivery.events.map(({ status, at, note, implied, memberName }) => ({
    title: DELIVERY_STATUS_NAMES[status],
    detail: implied ? 'Implied by a later step' : [format.dateTime(at), memberName, note].filter(Boolean).join(' · '),
    tone: implied ? 'neutral' : status === 'scheduled' ? 'accent' : TONES[status],
  }));
  return (
    <Page>
      <Column gap={1}>
        <Row justify="space-between" gap={2}>
          <Text type="title">{delivery.customerName ?? 'Walk-in customer'}</Text>
          <StatusPill status={delivery.status} />
        </Row>
        <Text ink="muted">{`${describeWindow(delivery, format, today)} · ${delivery.driverName ?? 'No driver yet'}`}</Text>
      </Column>
      <Notice tone="neutral">{delivery.note}</Notice>
      <Section title="Timeline">
        <Timeline steps={steps} />
      </Section>
      {useCan()('deliveries') && LIVE_DELIVERY_STATUSES.includes(delivery.status) && <Planning delivery={delivery} />}
      <ContactRows phone={delivery.customerPhone} address={delivery.address} />
      <Section title="Items" rows>
        {delivery.items.map(({ name, qty }, at) => (
          <ListRow key={at} title={name} value={`× ${format.count(qty)}`} />
        ))}
      </Section>
    </Page>
  );
}

function Planning({ delivery }: { delivery: Delivery }) {
  const [isPlanning, setPlanning] = useState(false);
  const advance = useCommand('deliveries.advance');
  async function askToCancel() {
    const question = {
      title: 'Cancel this delivery?',
      message: 'The order stays as it is.',
      yes: 'Cancel it',
      no: 'Keep it',
      danger: true,
    };
    if (await confirm(question)) await advance.run({ id: delivery.id, status: 'canceled' }).catch(toastFailure);
  }
  return (
    <>
      <Halves>
        <Button kind="quietDanger" label="Cancel delivery" onPress={askToCancel} />
        <Button
          kind={delivery.status === 'failed' ? 'primary' : 'secondary'}
          label={delivery.status === 'failed' ? 'Reschedule' : 'Change'}
          onPress={() => setPlanning(true)}
        />
      </Halves>
      {isPlanning && <PlanSheet subject={delivery} onClose={() => setPlanning(false)} />}
    </>
  );
}
