import type { Order } from '@retail-merchant/core/orders';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCan, useList } from '@/data';
import { Button, Section } from '@/ui';
import { ReturnRow } from './parts';

export function OrderReturns({ order }: { order: Order }) {
  const can = useCan();
  const returns =
    useList('returns.forOrder', { orderId: order.id }, { enabled: order.status === 'completed' }).data ?? [];
  const mayReturn =
    can('returns') && order.status === 'completed' && order.lines.some((line) => line.returnedQty < line.qty);
  return (
    <>
      {returns.length > 0 && (
        <Section rows>
          {returns.map((each) => (
            <ReturnRow
              key={each.id}
              title={order.voidedAt ? 'Void' : each.exchangeOrderId ? 'Exchange' : 'Return'}
              of={each}
              onPress={can(['returns', 'refunds']) ? () => router.push(`/return/${each.id}`) : undefined}
            />
          ))}
        </Section>
      )}
      {mayReturn && (
        <Button
          kind="secondary"
          icon={Undo2}
          label="Return items"
          onPress={() => router.push(`/order/${order.id}/return`)}
        />
      )}
    </>
  );
}
