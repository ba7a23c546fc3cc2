import { DELIVERY_STATUS_NAMES, type Delivery, type DeliveryStatus } from '@retail-merchant/core/deliveries';
import { useFormat, useToday, type Format } from '@/data';
import { ListRow, Pill, type Tone } from '@/ui';

export const TONES: Record<DeliveryStatus, Tone> = {
  scheduled: 'neutral',
  picked_up: 'accent',
  out_for_delivery: 'accent',
  delivered: 'success',
  failed: 'danger',
  canceled: 'neutral',
};

export const StatusPill = ({ status }: { status: DeliveryStatus }) => (
  <Pill label={DELIVERY_STATUS_NAMES[status]} tone={TONES[status]} />
);

export function describeWindow(
  { windowStart, windowEnd }: Delivery,
  { clock, day, time }: Format,
  today: string,
): string {
  const date = clock(windowStart).slice(0, 10);
  return `${date === today ? 'Today' : day(date)}, ${time(windowStart)} – ${time(windowEnd)}`;
}

export function DeliveryRow({
  delivery,
  title,
  ...row
}: {
  delivery: Delivery;
  title: string;
  selected?: boolean;
  onPress(): void;
}) {
  const subtitle = `${describeWindow(delivery, useFormat(), useToday())} · ${delivery.driverName ?? 'No driver'}`;
  return <ListRow {...row} title={title} subtitle={subtitle} trailing={<StatusPill status={delivery.status} />} />;
}
