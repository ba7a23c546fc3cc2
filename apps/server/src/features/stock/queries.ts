import { sql, type SqlBool } from 'kysely';
import { handle, paginate, wholeList } from '../../platform/index';
import { listedVariants, loadVariant, loadVariants, presentListedVariant } from './variants';

// Conditions on `stockLevels as l`, spelled as the partial indexes are so that both engines use them.
export const isLowStock = sql<SqlBool>`l."lowAlerted" = 1`;
export const needsRecount = sql<SqlBool>`l."needsRecount" = 1 and l."onSale" = 1 and l.tracked = 1`;

export const getVariants = handle('variants.get', async (context, { ids }) => {
  const found = await loadVariants(
    context,
    ids.map((variantId) => ({ variantId })),
  );
  return wholeList(found.map(({ variant }) => presentListedVariant(context, variant)));
});

export const recountList = handle('stock.recountList', async (context, input) => {
  const waiting = listedVariants(context.db, context.store.id).select('l.variantId').where(needsRecount);
  const page = await paginate(waiting, input, { by: { 'l.variantId': 'text' } });
  return { ...page, items: page.items.map((row) => presentListedVariant(context, row)) };
});

export const listMovements = handle('stock.movements', async (context, input) => {
  await loadVariant(context, input.variantId);
  const movements = context.db
    .selectFrom('stockMovements as m')
    .leftJoin('orders as o', (join) => join.onRef('o.storeId', '=', 'm.storeId').onRef('o.id', '=', 'm.orderId'))
    .leftJoin('members as by', (join) => join.onRef('by.storeId', '=', 'm.storeId').onRef('by.id', '=', 'm.memberId'))
    .select(['m.variantId', 'm.number', 'm.delta', 'm.stockAfter', 'm.reason', 'm.note', 'm.at'])
    .select(['m.orderId', 'o.number as orderNumber', 'm.memberId', 'by.name as memberName'])
    .where('m.storeId', '=', context.store.id)
    .where('m.variantId', '=', input.variantId);
  const page = await paginate(movements, input, { by: { 'm.number': 'integer' }, descending: true });
  return { ...page, items: page.items.map(({ number, ...row }) => ({ id: `${row.variantId}.${number}`, ...row })) };
});
