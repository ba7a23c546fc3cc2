import { conflict, notFound } from '@retail-merchant/core';
import {
  DELIVERY_STATUS_NAMES,
  LIVE_DELIVERY_STATUSES,
  stepsBetween,
  type Delivery,
  type DeliveryStatus,
} from '@retail-merchant/core/deliveries';
import { owedCents } from '@retail-merchant/core/orders';
import {
  fromJson,
  handle,
  listen,
  newId,
  requireAccess,
  toJson,
  upsertRows,
  type Recall,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import { completeOrder, loadOrder, payOrder } from '../orders/index';
import { deliveriesOf, loadDelivery, presentDelivery } from './records';
import type { DeliveryRow } from './tables';

const recall: Recall<StoreReading, Delivery> = {
  keep: (delivery) => delivery.id,
  answer: async (context, id) => presentDelivery(context, await loadDelivery(context, id, 'deliveries')),
};

const liveDeliveries = (context: StoreReading) => deliveriesOf(context).where('status', 'in', LIVE_DELIVERY_STATUSES);
const wordFor = (status: DeliveryStatus) => DELIVERY_STATUS_NAMES[status].toLowerCase();

/** A driver hears of their own deliveries only, so they are told by name. */
export async function tellDriver(tx: StoreWriting, memberId: string | null) {
  if (!memberId) return;
  const driver = await tx.db
    .selectFrom('members')
    .select('userId')
    .where('storeId', '=', tx.store.id)
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (driver?.userId) tx.announceTo(driver.userId, 'tasks');
}

async function save(tx: StoreWriting, delivery: DeliveryRow) {
  await upsertRows(tx.db, 'deliveries', [delivery], {
    key: ['storeId', 'id'],
    replace: ['driverMemberId', 'address', 'note', 'windowStart', 'windowEnd', 'status', 'events'],
  });
  tx.announce('deliveries');
  await tellDriver(tx, delivery.driverMemberId);
  return delivery;
}

/** Writes each step on the timeline. All but the last were skipped. */
async function pass(tx: StoreWriting, delivery: DeliveryRow, steps: DeliveryStatus[], note = '') {
  const status = steps.at(-1) ?? delivery.status;
  const events = steps.map((step) => ({
    status: step,
    at: tx.now,
    note: step === status ? note : '',
    implied: step !== status,
    memberId: tx.member?.id ?? null,
  }));
  return save(tx, { ...delivery, status, events: toJson([...fromJson(delivery.events), ...events]) });
}

async function requireDriver({ db, store }: StoreReading, memberId: string | null | undefined) {
  if (!memberId) return null;
  // Someone who is only invited may be given work already.
  const members = db
    .selectFrom('members')
    .select('id')
    .where('storeId', '=', store.id)
    .where('status', '!=', 'removed');
  return (await members.where('id', '=', memberId).executeTakeFirstOrThrow(() => notFound('driver'))).id;
}

export const createDelivery = handle('deliveries.create', {
  recall,
  async run(tx, plan) {
    const { number, status, voidedAt } = await loadOrder(tx, plan.orderId);
    if (status === 'canceled') throw conflict('ORDER_CANCELED', `Order #${number} is canceled.`);
    if (voidedAt) throw conflict('ORDER_VOIDED', `Order #${number} is voided.`);
    const driverMemberId = await requireDriver(tx, plan.driverMemberId);
    if (await liveDeliveries(tx).where('orderId', '=', plan.orderId).executeTakeFirst()) {
      throw conflict(
        'DELIVERY_EXISTS',
        `Order #${number} has a delivery already. Reschedule that one, or cancel it first.`,
      );
    }
    const planned: DeliveryRow = {
      ...plan,
      storeId: tx.store.id,
      id: newId(),
      driverMemberId,
      status: 'scheduled',
      events: toJson([]),
    };
    const delivery = await pass(tx, planned, ['scheduled']);
    await tx.emit('delivery.moved', delivery);
    return presentDelivery(tx, delivery);
  },
});

export const updateDelivery = handle('deliveries.update', {
  recall,
  async run(tx, plan) {
    const before = await loadDelivery(tx, plan.id, 'deliveries');
    if (!LIVE_DELIVERY_STATUSES.includes(before.status))
      throw conflict('DELIVERY_OVER', `This delivery is ${wordFor(before.status)}, so it cannot be changed.`);
    const planned = { ...before, ...plan, driverMemberId: await requireDriver(tx, plan.driverMemberId) };
    const delivery = await (before.status === 'failed' ? pass(tx, planned, ['scheduled']) : save(tx, planned));
    await tellDriver(tx, before.driverMemberId);
    const isNews =
      before.status === 'failed' || before.windowStart !== plan.windowStart || before.windowEnd !== plan.windowEnd;
    if (isNews) await tx.emit('delivery.moved', delivery);
    return presentDelivery(tx, delivery);
  },
});

export const advanceDelivery = handle('deliveries.advance', {
  recall,
  async run(tx, { id, status, note, tender, notPaidYet }) {
    const before = await loadDelivery(tx, id, 'deliveries');
    if (status === 'canceled') requireAccess(tx.member, 'deliveries');
    const steps = stepsBetween(before.status, status);
    if (!steps) {
      const rule = before.status === 'failed' ? 'It must be scheduled again first.' : 'Deliveries only move forward.';
      throw conflict(
        'DELIVERY_STEP',
        `This delivery is ${wordFor(before.status)}, so it cannot become ${wordFor(status)}. ${rule}`,
      );
    }
    const delivery = await pass(tx, before, steps, note);
    await tx.emit('delivery.moved', delivery);
    if (status === 'delivered') {
      const order = await loadOrder(tx, delivery.orderId);
      const taking = { tender, heldBy: delivery.driverMemberId };
      if (order.status === 'pending') await completeOrder(tx, order, notPaidYet ? null : taking);
      else if (owedCents(order) > 0 && !notPaidYet) await payOrder(tx, order, taking);
    }
    return presentDelivery(tx, delivery);
  },
});

const liveDeliveriesOf = (context: StoreReading, orderId: string) =>
  liveDeliveries(context).where('orderId', '=', orderId).execute();

export const followOrder = [
  ...(['canceled', 'voided'] as const).map((fate) =>
    listen(`order.${fate}`, async (tx, order) => {
      for (const delivery of await liveDeliveriesOf(tx, order.id))
        await pass(tx, delivery, ['canceled'], `The order was ${fate}`);
    }),
  ),
  listen('order.edited', async (tx, { after }) => {
    for (const delivery of await liveDeliveriesOf(tx, after.id)) await tellDriver(tx, delivery.driverMemberId);
  }),
];

export const unassignLeaver = listen('member.removed', async (tx, { memberId }) => {
  for (const delivery of await liveDeliveries(tx).where('driverMemberId', '=', memberId).execute()) {
    await save(tx, { ...delivery, driverMemberId: null });
  }
});
