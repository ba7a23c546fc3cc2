import type { OrderStatus } from '@retail-merchant/core/orders';
import { sql } from 'kysely';
import { prepared, type StoreWriting, type Tables } from '../../platform/index';

const addToCounts = prepared((db, { storeId, pending, completed, canceled }: Tables['orderCounts']) =>
  db
    .insertInto('orderCounts')
    .values({ storeId, pending, completed, canceled })
    .onConflict((conflict) =>
      conflict.column('storeId').doUpdateSet((row) => ({
        pending: row('orderCounts.pending', '+', pending),
        completed: row('orderCounts.completed', '+', completed),
        canceled: row('orderCounts.canceled', '+', canceled),
      })),
    )
    .returning(sql<number>`pending + completed + canceled`.as('total')),
);

/** Gives the store's number of orders, which is the number of a new one: no order is ever deleted. */
export async function changeCounts(tx: StoreWriting, change: Partial<Record<OrderStatus, number>>): Promise<number> {
  const [counts] = await addToCounts(tx.db, { storeId: tx.store.id, pending: 0, completed: 0, canceled: 0, ...change });
  if (!counts) throw new Error('The order counts were not returned');
  return counts.total;
}
