import type { PageInput } from '@retail-merchant/core';
import { ORDER_READERS } from '@retail-merchant/core/access';
import { LIVE_DELIVERY_STATUSES } from '@retail-merchant/core/deliveries';
import { addDays, instantAt, localDate } from '@retail-merchant/core/time';
import { handle, paginate, wholeList, type StoreReading } from '../../platform/index';
import { loadOrder } from '../orders/index';
import { deliveriesOf, loadDelivery, presentDeliveries, presentDelivery } from './records';

const boundsOf = ({ store }: StoreReading, date: string) => ({
  start: instantAt(`${date}T00:00`, store.timezone),
  end: instantAt(`${addDays(date, 1)}T00:00`, store.timezone),
});

async function byWindow(
  context: StoreReading,
  query: ReturnType<typeof deliveriesOf>,
  input: PageInput,
  descending = false,
) {
  const page = await paginate(query, input, { by: { 'd.windowStart': 'text', 'd.id': 'text' }, descending });
  return { ...page, items: await presentDeliveries(context, page.items) };
}

export const getDelivery = handle('deliveries.get', async (context, { id }) =>
  presentDelivery(context, await loadDelivery(context, id, ORDER_READERS)),
);

export const myDeliveries = handle('deliveries.mine', (context, input) => {
  const { start, end } = boundsOf(context, localDate(context.now, context.store.timezone));
  const mine = deliveriesOf(context)
    .clearSelect()
    .select('id')
    .where('driverMemberId', '=', context.member.id)
    .where('windowStart', '<', end);
  // One status at a time, so that each is a seek and past deliveries are never read.
  const overdue = LIVE_DELIVERY_STATUSES.map((status) => mine.where('status', '=', status));
  const todayOrOverdue = mine.where('windowStart', '>=', start).unionAll(overdue);
  return byWindow(context, deliveriesOf(context).where('id', 'in', todayOrOverdue), input);
});

/** A day's deliveries run in their order. Over all days, the latest come first. */
export const listDeliveries = handle('deliveries.list', (context, { date, status, ...input }) => {
  let matching = deliveriesOf(context);
  if (status) matching = matching.where('status', '=', status);
  if (date) {
    const { start, end } = boundsOf(context, date);
    matching = matching.where('windowStart', '>=', start).where('windowStart', '<', end);
  }
  return byWindow(context, matching, input, !date);
});

export const deliveriesOfOrder = handle('deliveries.forOrder', async (context, { orderId }) => {
  await loadOrder(context, orderId);
  return wholeList(
    await presentDeliveries(
      context,
      await deliveriesOf(context).where('orderId', '=', orderId).orderBy('id').execute(),
    ),
  );
});

export const listDrivers = handle('deliveries.drivers', ({ db, store }, input) => {
  const members = db
    .selectFrom('members as m')
    .innerJoin('roles as r', (join) => join.onRef('r.storeId', '=', 'm.storeId').onRef('r.id', '=', 'm.roleId'))
    .select(['m.id', 'm.name', 'r.name as roleName'])
    .where('m.storeId', '=', store.id)
    .where('m.status', '!=', 'removed');
  return paginate(members, input, { by: { 'm.id': 'text' } });
});
