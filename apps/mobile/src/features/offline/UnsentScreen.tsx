import type { QueueEntry } from '@retail-merchant/client';
import { contract } from '@retail-merchant/core';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { useCan, useCommand, useDevice, useFormat, useUnsent } from '@/data';
import {
  Button,
  Column,
  Empty,
  FormSheet,
  FormText,
  Halves,
  List,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
  Text,
  toastFailure,
  useSavingForm,
} from '@/ui';

export function UnsentScreen() {
  const { userId } = useDevice().user;
  const isStuck = (entry: QueueEntry) => entry.state === 'refused' || entry.userId !== userId;
  const entries = [...useUnsent()].sort((a, b) => Number(isStuck(b)) - Number(isStuck(a)));
  return (
    <Screen title="Unsent work" back="/more">
      <List
        items={entries}
        keyOf={(entry) => entry.id}
        empty={<Empty icon={CloudCheck} title="Everything is sent" />}
        row={(entry) => <Entry key={entry.id} entry={entry} isStuck={isStuck(entry)} />}
      />
    </Screen>
  );
}

function Entry({ entry, isStuck }: { entry: QueueEntry; isStuck: boolean }) {
  const can = useCan();
  const { dateTime } = useFormat();
  const { queue, sync } = useDevice();
  const [isDiscarding, setDiscarding] = useState(false);
  const isSale = entry.name === 'orders.recordSale';
  const refusal = entry.state === 'refused' ? entry.refusal : undefined;
  const mayResend = can(contract[entry.name].permission);
  const retry = (change?: object) => queue.retry(entry, change).then(sync, toastFailure);
  return (
    <Column pad={2}>
      <Section>
        <Column gap={1}>
          <Row justify="space-between" gap={2}>
            <Text type="caption" ink="muted">{`${dateTime(entry.madeAt)} · ${entry.memberName}`}</Text>
            <Pill label={isStuck ? 'Needs attention' : 'Waiting'} tone={isStuck ? 'danger' : 'accent'} />
          </Row>
          <Text type="strong">{entry.label}</Text>
        </Column>
        {isStuck && (
          <Column gap={2}>
            <Notice tone={refusal ? 'danger' : 'neutral'}>
              {refusal?.message ??
                `It is sent when ${entry.memberName} signs in here again, or you can send it for them.`}
            </Notice>
            {isSale && mayResend && refusal?.code === 'INSUFFICIENT_STOCK' && (
              <Button label="Correct count and sell" onPress={() => retry({ correctCount: true })} />
            )}
            <Halves>
              {(!isSale || can('refunds')) && (
                <Button kind="quietDanger" label="Discard" onPress={() => setDiscarding(true)} />
              )}
              {mayResend && <Button kind="secondary" label={refusal ? 'Retry' : 'Send it'} onPress={retry} />}
            </Halves>
          </Column>
        )}
      </Section>
      {isDiscarding && <DiscardSheet entry={entry} onClose={() => setDiscarding(false)} />}
    </Column>
  );
}

function DiscardSheet({ entry, onClose }: { entry: QueueEntry; onClose(): void }) {
  const { queue } = useDevice();
  const discard = useCommand('queue.discard');
  const form = useSavingForm({
    schema: contract['queue.discard'].input.pick({ reason: true }),
    initial: { reason: '' },
    async save({ reason }) {
      await discard.run({ name: entry.name, label: entry.label, input: entry.input, reason });
      await queue.remove([entry]);
    },
  });
  return (
    <FormSheet title="Discard this?" action="Discard for good" danger of={form} onClose={onClose}>
      <Text ink="muted">{`${entry.label}. It will never be sent. The Owner’s activity log keeps what it was, and why you discarded it.`}</Text>
      <FormText control={form.control} name="reason" label="Reason" />
    </FormSheet>
  );
}
