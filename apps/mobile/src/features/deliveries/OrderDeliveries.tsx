import type { Order } from '@retail-merchant/core/orders';
import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useCan, useList } from '@/data';
import { Button, Section } from '@/ui';
import { DeliveryRow } from './parts';
import { PlanSheet } from './PlanSheet';

export function OrderDeliveries({ order }: { order: Order }) {
  const deliveries = useList('deliveries.forOrder', { orderId: order.id }).data;
  const [isPlanning, setPlanning] = useState(false);
  const mayPlan =
    useCan()('deliveries') &&
    order.status !== 'canceled' &&
    !order.voidedAt &&
    deliveries?.every(({ status }) => status === 'canceled');
  return (
    <>
      {!!deliveries?.length && (
        <Section rows>
          {deliveries.map((delivery) => (
            <DeliveryRow
              key={delivery.id}
              title="Delivery"
              delivery={delivery}
              onPress={() => router.push(`/delivery/${delivery.id}`)}
            />
          ))}
        </Section>
      )}
      {mayPlan && <Button kind="secondary" icon={Truck} label="Create delivery" onPress={() => setPlanning(true)} />}
      {isPlanning && (
        <PlanSheet subject={{ orderId: order.id, address: order.address ?? '' }} onClose={() => setPlanning(false)} />
      )}
    </>
  );
}
