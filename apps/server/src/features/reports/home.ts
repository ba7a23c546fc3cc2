import { can, ORDER_READERS, PRODUCT_READERS, SALE_REVIEWERS, type Access } from '@retail-merchant/core/access';
import { OPEN_RETURN_STATUSES } from '@retail-merchant/core/returns';
import { localDate } from '@retail-merchant/core/time';
import type { Expression, SqlBool } from 'kysely';
import { handle } from '../../platform/index';
import { countUnreadChats } from '../chat/index';
import { isLowStock, needsRecount } from '../stock/index';
import { soldIn } from './product';

export const homeSummary = handle('home.summary', async (context) => {
  const { db, store, member, now } = context;
  const ifAllowed = async <Figure>(access: Access, load: () => Promise<Figure>) =>
    can(member, access) ? load() : null;

  async function countLevels(condition: Expression<SqlBool>) {
    const levels = db.selectFrom('stockLevels as l').where('l.storeId', '=', store.id).where(condition);
    return (await levels.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
  }

  const today = await ifAllowed('reports', async () => {
    const totals = db.selectFrom('dailyTotals').select(['count', 'revenueCents']).where('storeId', '=', store.id);
    return soldIn(
      await totals.where('date', '=', localDate(now, store.timezone)).where('split', '=', 'channel').execute(),
    );
  });
  const orders = await ifAllowed([...ORDER_READERS, 'reports'], async () => {
    const counts = db.selectFrom('orderCounts').select(['pending', 'completed', 'canceled']);
    return (
      (await counts.where('storeId', '=', store.id).executeTakeFirst()) ?? { pending: 0, completed: 0, canceled: 0 }
    );
  });
  const onSale = db.selectFrom('products').select('id').where('storeId', '=', store.id).where('archived', '=', 0);

  return {
    salesTodayCents: today?.revenueCents ?? null,
    salesTodayCount: today?.units ?? null,
    orders,
    lowStock: await ifAllowed(PRODUCT_READERS, () => countLevels(isLowStock)),
    recounts: await ifAllowed('stock', () => countLevels(needsRecount)),
    salesToReview: await ifAllowed(SALE_REVIEWERS, async () => {
      const reviews = db.selectFrom('saleReviews').where('storeId', '=', store.id);
      return (await reviews.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
    }),
    openReturns: await ifAllowed(['returns', 'refunds'], async () => {
      const open = db.selectFrom('returns').where('storeId', '=', store.id).where('status', 'in', OPEN_RETURN_STATUSES);
      return (await open.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
    }),
    unreadChats: await ifAllowed('chat', () => countUnreadChats(context)),
    hasProducts: (await onSale.limit(1).execute()).length > 0,
  };
});
