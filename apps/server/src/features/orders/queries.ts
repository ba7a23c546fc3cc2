import type { Page } from '@retail-merchant/core';
import { groupBy } from '@retail-merchant/core/collections';
import { handle, paginate, prepared, type StoreReading } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadPromotion } from '../promotions/index';
import { nameOfMember } from '../stores/index';
import type { OrderRow } from './tables';
import { loadOrder, ordersOf, presentOrder, presentWithLines } from './records';

export const getOrder = handle('orders.get', async (context, { id }) => {
  const order = await loadOrder(context, id);
  const payments = await context.db
    .selectFrom('payments as p')
    .leftJoin('members as m', (join) => join.onRef('m.storeId', '=', 'p.storeId').onRef('m.id', '=', 'p.memberId'))
    .select(['p.tender', 'p.amountCents', 'p.at', 'm.name as memberName'])
    .where('p.storeId', '=', order.storeId)
    .where('p.orderId', '=', id)
    .orderBy('p.id')
    .execute();
  const customer = order.customerId ? await loadCustomer(context, order.customerId) : null;
  const promotionName = order.promotionId && (await loadPromotion(context, order.promotionId)).name;
  return {
    ...presentOrder(order),
    payments,
    customer,
    promotionName,
    sellerName: order.memberId && (await nameOfMember(context, order.memberId)),
  };
});

export const linesOf = prepared((db, { storeId, orderIds }: { storeId: string; orderIds: string[] }) =>
  db
    .selectFrom('orderLines')
    .select(['orderId', 'variantId', 'name', 'sku', 'qty', 'unitPriceCents', 'discountCents', 'taxCents', 'totalCents'])
    .select('returnedQty')
    .where('storeId', '=', storeId)
    .where('orderId', 'in', orderIds)
    .orderBy('orderId')
    .orderBy('position'),
);

async function withLines(context: StoreReading, page: Page<OrderRow & { customerName: string | null }>) {
  const lines = await linesOf(context.db, { storeId: context.store.id, orderIds: page.items.map(({ id }) => id) });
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
