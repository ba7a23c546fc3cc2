import { notFound } from '@retail-merchant/core';
import { can, type Access } from '@retail-merchant/core/access';
import { groupBy, indexBy } from '@retail-merchant/core/collections';
import type { Delivery } from '@retail-merchant/core/deliveries';
import { owedCents } from '@retail-merchant/core/orders';
import { fromJson, type StoreReading } from '../../platform/index';
import { linesOf, ordersOf } from '../orders/index';
import type { DeliveryRow } from './tables';

export const deliveriesOf = ({ db, store }: StoreReading) =>
  db.selectFrom('deliveries as d').selectAll().where('storeId', '=', store.id);

/** For a member without that access, a delivery that is not theirs does not exist. */
export async function loadDelivery(context: StoreReading, id: string, access: Access): Promise<DeliveryRow> {
  const { member } = context;
  const delivery = await deliveriesOf(context).where('id', '=', id).executeTakeFirst();
  if (!delivery || (member && delivery.driverMemberId !== member.id && !can(member, access)))
    throw notFound('delivery');
  return delivery;
}

export async function presentDeliveries(context: StoreReading, rows: DeliveryRow[]): Promise<Delivery[]> {
  const { db, store } = context;
  const orderIds = rows.map((row) => row.orderId);
  const orders = indexBy(
    await ordersOf(context).select('c.phone').where('o.id', 'in', orderIds).execute(),
    ({ id }) => id,
  );
  const lines = groupBy(
    await linesOf(db, store.id, orderIds).select(['name', 'qty']).execute(),
    (line) => line.orderId,
  );
  const members = indexBy(
    await db.selectFrom('members').select(['id', 'name']).where('storeId', '=', store.id).execute(),
    ({ id }) => id,
  );
  const nameOf = (memberId: string | null) => members.get(memberId ?? '')?.name ?? null;

  return rows.flatMap(({ storeId, events, ...row }) => {
    const order = orders.get(row.orderId);
    if (!order) return [];
    return {
      ...row,
      orderNumber: order.number,
      driverName: nameOf(row.driverMemberId),
      events: fromJson(events).map(({ memberId, ...event }) => ({ ...event, memberName: nameOf(memberId) })),
      customerName: order.customerName,
      customerPhone: order.phone,
      items: (lines.get(order.id) ?? []).map(({ name, qty }) => ({ name, qty })),
      collectCents: owedCents(order),
    };
  });
}

export async function presentDelivery(context: StoreReading, row: DeliveryRow): Promise<Delivery> {
  const [delivery] = await presentDeliveries(context, [row]);
  if (!delivery) throw notFound('delivery');
  return delivery;
}
