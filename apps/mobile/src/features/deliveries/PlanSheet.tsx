import { LIMITS } from '@retail-merchant/core';
import { deliveryPlan, type Delivery } from '@retail-merchant/core/deliveries';
import { addDays, addMilliseconds, HOUR_MS } from '@retail-merchant/core/time';
import { z } from 'zod';
import { useCommand, useFormat, useList, type Format } from '@/data';
import { FormChoices, FormDate, FormSheet, FormText, Halves, useSavingForm } from '@/ui';

/** The next whole hour, and two hours on. Late in the evening, tomorrow morning. */
function nextWindow({ clock, today, instantAt }: Format) {
  const soon = `${clock(addMilliseconds(new Date().toISOString(), HOUR_MS)).slice(0, 13)}:00`;
  const start = soon <= `${today()}T21:00` ? soon : `${addDays(today(), 1)}T09:00`;
  return { start, end: clock(addMilliseconds(instantAt(start), 2 * HOUR_MS)) };
}

interface PlanSheetProps {
  /** A delivery to change, or the order to make one for. */
  subject: Delivery | { orderId: string; address: string };
  onClose(): void;
}

export function PlanSheet({ subject, onClose }: PlanSheetProps) {
  const format = useFormat();
  const [create, update] = [useCommand('deliveries.create'), useCommand('deliveries.update')];
  const drivers = useList('deliveries.drivers', { limit: LIMITS.pageRows }).data ?? [];
  const delivery = 'id' in subject ? subject : undefined;
  const { start, end } =
    delivery && delivery.status !== 'failed'
      ? { start: format.clock(delivery.windowStart), end: format.clock(delivery.windowEnd) }
      : nextWindow(format);

  const form = useSavingForm({
    schema: z.object({
      address: deliveryPlan.shape.address,
      note: z.string(),
      date: z.string(),
      windowStart: z.string(),
      windowEnd: z.string(),
      driverMemberId: z.string(),
    }),
    initial: {
      address: subject.address,
      note: delivery?.note ?? '',
      date: start.slice(0, 10),
      windowStart: start,
      windowEnd: end,
      driverMemberId: delivery?.driverMemberId ?? '',
    },
    async save({ date, windowStart, windowEnd, driverMemberId, ...rest }) {
      const onDate = (clock: string) => format.instantAt(date + clock.slice(10));
      const plan = {
        ...rest,
        windowStart: onDate(windowStart),
        windowEnd: onDate(windowEnd),
        driverMemberId: driverMemberId || null,
      };
      await (delivery ? update.run({ ...plan, id: delivery.id }) : create.run({ ...plan, orderId: subject.orderId }));
      onClose();
    },
  });
  return (
    <FormSheet title={delivery ? 'Change delivery' : 'New delivery'} action="Save delivery" of={form} onClose={onClose}>
      <FormText control={form.control} name="address" label="Address" />
      <FormDate control={form.control} name="date" label="Day" />
      <Halves>
        <FormDate control={form.control} name="windowStart" label="From" parts={['time']} />
        <FormDate control={form.control} name="windowEnd" label="To" parts={['time']} />
      </Halves>
      <FormChoices
        control={form.control}
        name="driverMemberId"
        label="Driver"
        choices={[{ value: '', label: 'Nobody yet' }, ...drivers.map(({ id, name }) => ({ value: id, label: name }))]}
      />
      <FormText control={form.control} name="note" label="Note for the driver" />
    </FormSheet>
  );
}
