import { z } from 'zod';
import { ORDER_READERS } from '../access/index';
import { command, date, id, instant, optionalText, page, pageInput, query, text } from '../calls/index';
import { tender } from '../orders/index';

/** The way to the doorstep, in order. */
export const DELIVERY_STEPS = ['scheduled', 'picked_up', 'out_for_delivery', 'delivered'] as const;
export const DELIVERY_STATUSES = [...DELIVERY_STEPS, 'failed', 'canceled'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];
export const LIVE_DELIVERY_STATUSES: readonly DeliveryStatus[] = [
  'scheduled',
  'picked_up',
  'out_for_delivery',
  'failed',
];

export const DELIVERY_STATUS_NAMES: Record<DeliveryStatus, string> = {
  scheduled: 'Scheduled',
  picked_up: 'Picked up',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  failed: 'Failed',
  canceled: 'Canceled',
};

/** The statuses that a move passes through, its end included. Null if it is not allowed. */
export function stepsBetween(from: DeliveryStatus, to: DeliveryStatus): DeliveryStatus[] | null {
  if (!LIVE_DELIVERY_STATUSES.includes(from)) return null;
  if (to === 'canceled' || (from === 'failed' ? to === 'scheduled' : to === 'failed')) return [to];
  const steps: readonly DeliveryStatus[] = DELIVERY_STEPS;
  const passed = from === 'failed' ? [] : steps.slice(steps.indexOf(from) + 1, steps.indexOf(to) + 1);
  return passed.length > 0 ? passed : null;
}

const status = z.enum(DELIVERY_STATUSES);
const deliveryEvent = z.object({
  status,
  at: z.string(),
  note: z.string(),
  /** It was skipped on the way to a later step. */
  implied: z.boolean(),
  memberName: z.string().nullable(),
});
export type DeliveryEvent = z.infer<typeof deliveryEvent>;

/** With all that it takes to deliver it, since a driver may see nothing else. */
const delivery = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  driverMemberId: z.string().nullable(),
  driverName: z.string().nullable(),
  address: z.string(),
  note: z.string(),
  windowStart: z.string(),
  windowEnd: z.string(),
  status,
  events: z.array(deliveryEvent),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  items: z.array(z.object({ name: z.string(), qty: z.int() })),
  collectCents: z.int(),
});
export type Delivery = z.infer<typeof delivery>;

export const deliveryPlan = z
  .object({
    address: text('The address', 500),
    note: optionalText('The note', 500).default(''),
    windowStart: instant,
    windowEnd: instant,
    driverMemberId: id.nullish(),
  })
  .refine(({ windowStart, windowEnd }) => windowEnd > windowStart, {
    path: ['windowEnd'],
    error: 'The end must come after the start.',
  });

const planning = { scope: 'store', permission: 'deliveries', queueable: false, output: delivery } as const;
// Any member may ask. One without the `deliveries` flag is answered only about those assigned to them.
const ownOrAny = { scope: 'store', permission: 'member', topics: ['deliveries', 'tasks', 'orders'] } as const;

export const deliveryCalls = {
  'deliveries.create': command({ ...planning, input: deliveryPlan.safeExtend({ orderId: id }) }),
  /** Reassigns or reschedules. A failed delivery becomes scheduled again. */
  'deliveries.update': command({ ...planning, input: deliveryPlan.safeExtend({ id }) }),
  'deliveries.advance': command({
    scope: 'store',
    permission: 'member',
    queueable: true,
    input: z
      .object({
        id,
        status,
        note: optionalText('The note', 500).default(''),
        tender: tender.default('other'),
        notPaidYet: z.boolean().default(false),
      })
      .refine((move) => move.status !== 'failed' || move.note !== '', {
        path: ['note'],
        error: 'Say why it could not be delivered.',
      }),
    output: delivery,
  }),
  'deliveries.get': query({ ...ownOrAny, input: z.object({ id }), output: delivery }),
  'deliveries.mine': query({ ...ownOrAny, input: pageInput, output: page(delivery) }),
  'deliveries.list': query({
    ...ownOrAny,
    permission: 'deliveries',
    input: pageInput.extend({ date: date.nullish(), status: status.nullish() }),
    output: page(delivery),
  }),
  'deliveries.forOrder': query({
    ...ownOrAny,
    permission: ORDER_READERS,
    input: z.object({ orderId: id }),
    output: page(delivery),
  }),
  'deliveries.drivers': query({
    scope: 'store',
    permission: 'deliveries',
    topics: ['access'],
    input: pageInput,
    output: page(z.object({ id: z.string(), name: z.string(), roleName: z.string() })),
  }),
};
