import { addDays, localDate, monthOf } from '@retail-merchant/core/time';
import { handle, wholeList } from '../../platform/index';
import { findVariants, listedVariants, presentListedVariant } from '../stock/index';
import { leadersOfMonth } from './top-variants';

const GRID_SIZE = 48;

export const bestSellers = handle('variants.bestSellers', async (context) => {
  const { db, store, now } = context;
  const thisMonth = monthOf(localDate(now, store.timezone));
  const lastMonth = monthOf(addDays(`${thisMonth}-01`, -1));

  // Only each month's leaders are added up, which is near enough for a grid.
  const unitsByVariant = new Map<string, number>();
  const months = await Promise.all(
    [thisMonth, lastMonth].map((month) => leadersOfMonth(context, month, 'units', GRID_SIZE)),
  );
  for (const { variantId, figure } of months.flat())
    unitsByVariant.set(variantId, figure + (unitsByVariant.get(variantId) ?? 0));
  const unitsOf = ({ id }: { id: string }) => unitsByVariant.get(id) ?? 0;
  const sellers = [...(await findVariants(context, 'id', [...unitsByVariant.keys()])).values()]
    .filter((variant) => variant.onSale)
    .sort((a, b) => unitsOf(b) - unitsOf(a) || a.sku.localeCompare(b.sku));

  if (sellers.length < GRID_SIZE) {
    const onSale = db.selectFrom('products').select('id').where('storeId', '=', store.id).where('archived', '=', 0);
    const byName = await listedVariants(db, store.id)
      .where('v.productId', 'in', onSale.orderBy('sortName').limit(GRID_SIZE))
      .where('l.onSale', '=', 1)
      .orderBy('p.sortName')
      .orderBy('p.id')
      .orderBy('v.position')
      .limit(GRID_SIZE)
      .execute();
    sellers.push(...byName.filter(({ id }) => !unitsByVariant.has(id)));
  }
  return wholeList(sellers.slice(0, GRID_SIZE).map((row) => presentListedVariant(context, row)));
});
