import { notFound } from '@retail-merchant/core';
import { paymentStateOf, type Order, type OrderLine } from '@retail-merchant/core/orders';
import type { Recall, StoreReading, StoreWriting } from '../../platform/index';
import type { OrderRecord, OrderRow } from './tables';

export const ordersOf = ({ db, store }: StoreReading) =>
  db
    .selectFrom('orders as o')
    .leftJoin('customers as c', (join) => join.onRef('c.storeId', '=', 'o.storeId').onRef('c.id', '=', 'o.customerId'))
    .selectAll('o')
    .select('c.name as customerName')
    .where('o.storeId', '=', store.id);

export async function loadOrder(context: StoreReading, id: string): Promise<OrderRecord> {
  const order = await ordersOf(context)
    .where('o.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('order'));
  const lines = await context.db
    .selectFrom('orderLines')
    .selectAll()
    .where('storeId', '=', order.storeId)
    .where('orderId', '=', id)
    .orderBy('position')
    .execute();
  return { ...order, lines };
}

export async function updateOrder(
  tx: StoreWriting,
  order: OrderRecord,
  changes: Partial<OrderRow>,
): Promise<OrderRecord> {
  await tx.db
    .updateTable('orders')
    .set(changes)
    .where('storeId', '=', order.storeId)
    .where('id', '=', order.id)
    .execute();
  tx.announce('orders');
  return { ...order, ...changes };
}

function presentLine(line: OrderLine): OrderLine {
  const { variantId, name, sku, qty, unitPriceCents, discountCents, taxRateId, taxCents, totalCents, returnedQty } =
    line;
  return { variantId, name, sku, qty, unitPriceCents, discountCents, taxRateId, taxCents, totalCents, returnedQty };
}

export const presentOrder = (order: OrderRecord) => presentWithLines(order, order.lines);

export function presentWithLines(order: OrderRow & { customerName: string | null }, lines: OrderLine[]): Order {
  return {
    id: order.id,
    storeId: order.storeId,
    number: order.number,
    customerId: order.customerId,
    customerName: order.customerName,
    channel: order.channel,
    status: order.status,
    lines: lines.map(presentLine),
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    taxCents: order.taxCents,
    pricesIncludeTax: order.pricesIncludeTax === 1,
    deliveryFeeCents: order.deliveryFeeCents,
    totalCents: order.totalCents,
    paidCents: order.paidCents,
    creditedCents: order.creditedCents,
    overpaidCents: order.overpaidCents,
    refundedCents: order.refundedCents,
    changeCents: order.changeCents,
    pointsSpent: order.pointsSpent,
    note: order.note,
    promotionId: order.promotionId,
    paymentState: paymentStateOf(order),
    paymentRef: order.paymentRef,
    address: order.address,
    createdAt: order.createdAt,
    completedAt: order.completedAt,
    voidedAt: order.voidedAt,
    canceledAt: order.canceledAt,
    cancelReason: order.cancelReason,
  };
}

export const recallOrder: Recall<StoreReading, Order> = {
  keep: (order) => order.id,
  answer: async (context, id) => presentOrder(await loadOrder(context, id)),
};
