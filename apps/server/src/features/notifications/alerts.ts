import { sumOf } from '@retail-merchant/core/collections';
import { countOf, formatCount } from '@retail-merchant/core/text';
import { insertRows, listen, newId, type StoreWriting } from '../../platform/index';
import { loadOrder } from '../orders/index';
import { loadVariants, nameOf } from '../stock/index';
import { pushLater } from './push';
import type { NotificationRow } from './tables';

async function notify(tx: StoreWriting, alerts: Pick<NotificationRow, 'kind' | 'refId' | 'title' | 'body'>[]) {
  const rows = alerts.map((alert) => ({ storeId: tx.store.id, id: newId(), ...alert, createdAt: tx.now }));
  await insertRows(tx.db, 'notifications', rows);
  await pushLater(
    tx,
    rows.map(({ id }) => id),
  );
  tx.announce('notifications');
}

export const alertLowStock = listen('stock.low', async (tx, levels) =>
  notify(
    tx,
    (await loadVariants(tx, levels)).map(({ variant, stock }) => ({
      kind: 'low_stock',
      refId: variant.id,
      title: `Low stock: ${nameOf(variant)}`,
      body: `${formatCount(stock)} left`,
    })),
  ),
);

export const alertNewOrder = listen('order.placed', async (tx, order) => {
  if (tx.member) return;
  const items = countOf(
    sumOf(order.lines, (line) => line.qty),
    'item',
  );
  const body = order.customerName ? `${items} for ${order.customerName}` : items;
  await notify(tx, [{ kind: 'new_order', refId: order.id, title: `New order #${order.number}`, body }]);
});

export const alertNewReturn = listen('return.moved', async (tx, { id, orderId, status, reason }) => {
  // Staff need no telling of a return that they have just made themselves.
  if (status !== 'requested' || tx.member) return;
  const { number } = await loadOrder(tx, orderId);
  await notify(tx, [{ kind: 'new_return', refId: id, title: `Return for order #${number}`, body: reason }]);
});

export const alertMessage = listen('message.received', (tx, { conversationId, customerName, body }) =>
  notify(tx, [{ kind: 'chat', refId: conversationId, title: customerName, body: [...body].slice(0, 200).join('') }]),
);
