import { handle, insertRows, newId, paginate, type StoreWriting } from '../../platform/index';
import { loadCustomer } from './directory';

/** Negative points are taken back. */
export async function addPoints(tx: StoreWriting, entry: { customerId: string; orderId: string; points: number }) {
  if (entry.points === 0) return;
  await insertRows(tx.db, 'pointEntries', [{ storeId: tx.store.id, id: newId(), ...entry, at: tx.now }]);
  await tx.db
    .updateTable('customers')
    .set((row) => ({ loyaltyPoints: row('loyaltyPoints', '+', entry.points) }))
    .where('storeId', '=', tx.store.id)
    .where('id', '=', entry.customerId)
    .execute();
  tx.announce('customers');
}

export const listPoints = handle('customers.points', async (context, input) => {
  await loadCustomer(context, input.id);
  const entries = context.db
    .selectFrom('pointEntries as e')
    .innerJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'e.storeId').onRef('o.id', '=', 'e.orderId'))
    .select(['e.id', 'e.points', 'e.orderId', 'o.number as orderNumber', 'e.at'])
    .where('e.storeId', '=', context.store.id)
    .where('e.customerId', '=', input.id);
  return paginate(entries, input, { by: { 'e.id': 'text' }, descending: true });
});
