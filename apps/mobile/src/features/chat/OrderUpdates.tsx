import { useList } from '@/data';
import { Column, Section, Text } from '@/ui';
import { Outcome } from './Outcome';

export function OrderUpdates({ orderId, phone }: { orderId: string; phone: string | null | undefined }) {
  const updates = useList('chat.forOrder', { orderId }).data ?? [];
  if (updates.length === 0) return null;
  return (
    <Section title="What the customer was told">
      {updates.map((update, at) => (
        <Column key={update.id} gap={1}>
          <Text>{update.body}</Text>
          <Outcome message={update} phone={at === updates.length - 1 ? phone : null} />
        </Column>
      ))}
    </Section>
  );
}
