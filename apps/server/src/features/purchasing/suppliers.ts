import { notFound } from '@retail-merchant/core';
import { sortKey } from '@retail-merchant/core/text';
import {
  flag,
  handle,
  newId,
  paginate,
  upsertRows,
  type Feature,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import { loadVariants } from '../stock/index';

const suppliersIn = ({ db, store }: StoreReading) =>
  db
    .selectFrom('suppliers as s')
    .select(['s.id', 's.name', 's.email', 's.phone'])
    .where('s.storeId', '=', store.id)
    .where('s.removed', '=', 0);

export const loadSupplier = (context: StoreReading, id: string) =>
  suppliersIn(context)
    .where('s.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('supplier'));

export function buyFrom({ db, store }: StoreWriting, supplierId: string, variantIds: string[]) {
  const links = variantIds.map((variantId) => ({ storeId: store.id, variantId, supplierId }));
  return upsertRows(db, 'variantSuppliers', links, { key: ['storeId', 'variantId'], replace: ['supplierId'] });
}

export const supplierCalls: Feature = [
  handle('suppliers.list', async (context, input) => {
    const page = await paginate(suppliersIn(context).select('s.sortName'), input, {
      by: { 's.sortName': 'text', 's.id': 'text' },
    });
    return { ...page, items: page.items.map(({ sortName: _, ...supplier }) => supplier) };
  }),

  handle('suppliers.save', async (tx, { id, ...details }) => {
    const supplier = { id: id ? (await loadSupplier(tx, id)).id : newId(), ...details };
    const row = { ...supplier, storeId: tx.store.id, sortName: sortKey(supplier.name), removed: flag(false) };
    await upsertRows(tx.db, 'suppliers', [row], {
      key: ['storeId', 'id'],
      replace: ['name', 'email', 'phone', 'sortName'],
    });
    tx.announce('purchasing');
    return supplier;
  }),

  handle('suppliers.remove', async (tx, { id }) => {
    const { db, store } = tx;
    await loadSupplier(tx, id);
    await db
      .updateTable('suppliers')
      .set({ removed: 1 })
      .where('storeId', '=', store.id)
      .where('id', '=', id)
      .execute();
    await db.deleteFrom('variantSuppliers').where('storeId', '=', store.id).where('supplierId', '=', id).execute();
    await db
      .updateTable('purchaseOrders')
      .set({ supplierId: null })
      .where('storeId', '=', store.id)
      .where('supplierId', '=', id)
      .where('status', '=', 'draft')
      .execute();
    tx.announce('purchasing');
    return {};
  }),

  handle('suppliers.assign', async (tx, { id, variantId }) => {
    await loadSupplier(tx, id);
    await loadVariants(tx, [{ variantId }]);
    await buyFrom(tx, id, [variantId]);
    tx.announce('purchasing');
    return {};
  }),
];
