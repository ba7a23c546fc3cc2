import { groupBy } from '@retail-merchant/core/collections';
import { handle, paginate, prepared } from '../../platform/index';
import { loadCustomer } from '../customers/index';
import { loadOrder, ordersOf, presentOrder } from './records';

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
  return { ...presentOrder(order), payments, customer };
});

const linesOf = prepared((db, { storeId, orderIds }: { storeId: string; orderIds: string[] }) =>
  db
    .selectFrom('orderLines')
    .select(['orderId', 'variantId', 'name', 'sku', 'qty', 'unitPriceCents', 'discountCents', 'taxCents', 'totalCents'])
    .where('storeId', '=', storeId)
    .where('orderId', 'in', orderIds)
    .orderBy('orderId')
    .orderBy('position'),
);

export const listOrders = handle('orders.byStatus', async (context, input) => {
  const page = await paginate(ordersOf(context).where('o.status', '=', input.status), input, {
    by: { 'o.createdAt': 'text', 'o.number': 'integer' },
    descending: true,
  });
  const lines = await linesOf(context.db, { storeId: context.store.id, orderIds: page.items.map(({ id }) => id) });
  const byOrder = groupBy(lines, (line) => line.orderId);
  return { ...page, items: page.items.map((order) => presentOrder({ ...order, lines: byOrder.get(order.id) ?? [] })) };
});
