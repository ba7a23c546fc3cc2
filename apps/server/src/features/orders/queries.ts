import { notFound, type Page } from '@retail-merchant/core';
import { groupBy } from '@retail-merchant/core/collections';
import type { OrderDetail } from '@retail-merchant/core/orders';
import { fromJson, handle, paginate, prepared, type Db, type StoreReading } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadPromotion } from '../promotions/index';
import { nameOfMember } from '../stores/index';
import type { OrderRow } from './tables';
import { standingPayments } from './payments';
import { loadOrder, ordersOf, presentOrder, presentWithLines } from './records';

export async function loadOrderDetail(context: StoreReading, id: string): Promise<OrderDetail> {
  const order = await loadOrder(context, id);
  const payments = (await standingPayments(context, id)).map(
    ({ id, tender, amountCents, exchanged, memberName, at }) => ({
      id,
      tender,
      amountCents,
      exchanged: exchanged === 1,
      memberName,
      at,
    }),
  );
  const customer = order.customerId ? await loadCustomer(context, order.customerId) : null;
  const promotionName = order.promotionId && (await loadPromotion(context, order.promotionId)).name;
  return {
    ...presentOrder(order),
    payments,
    taxes: fromJson(order.taxes),
    customer,
    promotionName,
    sellerName: order.memberId && (await nameOfMember(context, order.memberId)),
  };
}

export const getOrder = handle('orders.get', (context, { id }) => loadOrderDetail(context, id));

export const findOrder = handle('orders.find', async ({ db, store }, { code }) => {
  const orders = db.selectFrom('orders').select('id').where('storeId', '=', store.id);
  const number = /^#?(\d{1,15})(-R\d+)?$/i.exec(code)?.[1];
  const matching = number ? orders.where('number', '=', Number(number)) : orders.where('id', '=', code.toLowerCase());
  return matching.executeTakeFirstOrThrow(() => notFound('order'));
});

export const linesOf = (db: Db, storeId: string, orderIds: string[]) =>
  db
    .selectFrom('orderLines')
    .select('orderId')
    .where('storeId', '=', storeId)
    .where('orderId', 'in', orderIds)
    .orderBy('orderId')
    .orderBy('position');

const listedLines = prepared((db, { storeId, orderIds }: { storeId: string; orderIds: string[] }) =>
  linesOf(db, storeId, orderIds)
    .select(['variantId', 'name', 'sku', 'qty', 'unitPriceCents', 'discountCents', 'taxCents', 'totalCents'])
    .select(['taxRateId', 'returnedQty']),
);

async function withLines(context: StoreReading, page: Page<OrderRow & { customerName: string | null }>) {
  const lines = await listedLines(context.db, { storeId: context.store.id, orderIds: page.items.map(({ id }) => id) });
  const byOrder = groupBy(lines, (line) => line.orderId);
  return { ...page, items: page.items.map((order) => presentWithLines(order, byOrder.get(order.id) ?? [])) };
}

export const listOrders = handle('orders.byStatus', async (context, input) => {
  const matching = ordersOf(context).where('o.status', '=', input.status);
  return withLines(
    context,
    await paginate(matching, input, { by: { 'o.createdAt': 'text', 'o.number': 'integer' }, descending: true }),
  );
});

export const ordersOfCustomer = handle('orders.byCustomer', async (context, input) => {
  const theirs = ordersOf(context).where('o.customerId', '=', (await loadCustomer(context, input.customerId)).id);
  return withLines(context, await paginate(theirs, input, { by: { 'o.number': 'integer' }, descending: true }));
});
