import { notFound } from '@retail-merchant/core';
import { paymentStateOf, type Order, type OrderLine } from '@retail-merchant/core/orders';
import type { Recall, StoreReading } from '../../platform/index';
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

function presentLine(line: OrderLine): OrderLine {
  const { variantId, name, sku, qty, unitPriceCents, discountCents, taxCents, totalCents, returnedQty } = line;
  return { variantId, name, sku, qty, unitPriceCents, discountCents, taxCents, totalCents, returnedQty };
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
    refundedCents: order.refundedCents,
    promotionId: order.promotionId,
    paymentState: paymentStateOf(order),
    paymentRef: order.paymentRef,
    address: order.address,
    createdAt: order.createdAt,
    completedAt: order.completedAt,
    canceledAt: order.canceledAt,
    cancelReason: order.cancelReason,
  };
}

export const recallOrder: Recall<StoreReading, Order> = {
  keep: (order) => order.id,
  answer: async (context, id) => presentOrder(await loadOrder(context, id)),
};
