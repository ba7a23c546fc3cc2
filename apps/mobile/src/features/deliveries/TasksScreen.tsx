import { stepsBetween, type Delivery } from '@retail-merchant/core/deliveries';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import { useClock, useFormat, useList, useToday } from '@/data';
import { callNumber, openInMaps } from '@/device/links';
import {
  Column,
  Empty,
  Figure,
  IconButton,
  Notice,
  PagedList,
  Pill,
  Row,
  Screen,
  Section,
  Tappable,
  Text,
  toastFailure,
} from '@/ui';
import { OwnHeldCash } from '../till';
import { describeWindow, StatusPill } from './parts';
import { Steps } from './Steps';

const isToDo = ({ status }: Delivery) => stepsBetween(status, 'delivered') !== null;

/** A driver's whole app. */
export function TasksScreen({ isHome }: { isHome?: boolean }) {
  const tasks = useList('deliveries.mine', {});
  return (
    <Screen
      title="My tasks"
      subtitle={tasks.data && `${tasks.data.filter(isToDo).length} to do today`}
      back={isHome ? undefined : '/more'}
    >
      <OwnHeldCash />
      <PagedList
        from={tasks}
        keyOf={(task) => task.id}
        empty={
          <Empty
            icon={Truck}
            title="No deliveries today"
            hint="A delivery appears here as soon as it is assigned to you."
          />
        }
        row={(task) => <Task key={task.id} task={task} />}
      />
    </Screen>
  );
}

function Task({ task }: { task: Delivery }) {
  const [format, { hasPassed }, today] = [useFormat(), useClock(), useToday()];
  const { id, orderNumber, customerName, customerPhone, address, note, items, collectCents } = task;
  return (
    <Column pad={2}>
      <Section>
        <Tappable onPress={() => router.push(`/delivery/${id}`)}>
          <Row justify="space-between" gap={2} wrap>
            <Text type="label">{describeWindow(task, format, today)}</Text>
            {isToDo(task) && hasPassed(task.windowEnd) && <Pill tone="warning" label="Overdue" />}
            <StatusPill status={task.status} />
          </Row>
          <Text type="title">{address}</Text>
          <Text ink="muted">{[`#${orderNumber}`, customerName].filter(Boolean).join(' · ')}</Text>
        </Tappable>
        {isToDo(task) && (
          <Column gap={2}>
            <Row>
              <Column grow>
                <Text type="caption" ink="muted" numberOfLines={3}>
                  {items.map(({ name, qty }) => `${qty} × ${name}`).join(', ')}
                </Text>
              </Column>
              {!!customerPhone && (
                <IconButton
                  label="Call the customer"
                  icon={Phone}
                  ink="accent"
                  onPress={() => callNumber(customerPhone).catch(toastFailure)}
                />
              )}
              <IconButton
                label="Open in maps"
                icon={MapPin}
                ink="accent"
                onPress={() => openInMaps(address).catch(toastFailure)}
              />
            </Row>
            <Notice tone="neutral">{note}</Notice>
            {collectCents > 0 && <Figure strong label="To collect" value={format.money(collectCents)} />}
            <Steps delivery={task} />
          </Column>
        )}
      </Section>
    </Column>
  );
}
