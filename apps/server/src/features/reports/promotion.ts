import { can } from '@retail-merchant/core/access';
import { sumOf } from '@retail-merchant/core/collections';
import type { Promotion } from '@retail-merchant/core/promotions';
import { fold } from '@retail-merchant/core/text';
import {
  addDays,
  addMilliseconds,
  datesOf,
  lastDays,
  lengthOf,
  localDate,
  type Period,
} from '@retail-merchant/core/time';
import { handle, type StoreReading } from '../../platform/index';
import { loadPromotion } from '../promotions/index';
import { salesOfProducts, soldIn } from './product';
import { splitsOf } from './sales';

const LONGEST_SPAN_DAYS = 90;

/** The store's days on which it has run so far: the last 90 of them, for one that runs on and on. */
function spanOf({ store, now }: StoreReading, { startsAt, endsAt }: Promotion): Period | null {
  if (startsAt > now || startsAt === endsAt) return null;
  const to = localDate(endsAt <= now ? addMilliseconds(endsAt, -1) : now, store.timezone);
  const [firstDay, earliest] = [localDate(startsAt, store.timezone), addDays(to, 1 - LONGEST_SPAN_DAYS)];
  return { from: firstDay > earliest ? firstDay : earliest, to };
}

/** All completed sales of the items that it covers, with the promotion or without. */
async function coveredSales(context: StoreReading, { scope, targetIds }: Promotion, period: Period) {
  if (scope === 'products') return { ...period, ...soldIn(await salesOfProducts(context, targetIds, period)) };
  const categories = (await splitsOf(context, period))('category');
  const isCovered = (category: string) =>
    scope === 'all' || targetIds.some((target) => fold(target) === fold(category));
  return { ...period, ...soldIn(categories.filter(({ name }) => isCovered(name))) };
}

export const promotionPerformance = handle('promotions.performance', async (context, { id }) => {
  const { db, store } = context;
  const promotion = await loadPromotion(context, id);
  const uses = db
    .selectFrom('orders as o')
    .where('o.storeId', '=', store.id)
    .where('o.promotionId', '=', id)
    .where('o.status', '!=', 'canceled')
    .where('o.voidedAt', 'is', null);

  const days = await uses
    .select(({ fn }) => [
      'completedOn',
      fn.sum<number>('totalCents').as('revenueCents'),
      fn.sum<number>('discountCents').as('discountCents'),
    ])
    .where('completedOn', 'is not', null)
    .groupBy('completedOn')
    .execute();
  const customers = uses.select(({ fn }) => fn.count<number>('o.customerId').distinct().as('count'));
  const everyone = await customers.executeTakeFirstOrThrow();
  // A customer is new if their first order used it.
  const newcomers = await customers
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orders as earlier')
            .select('earlier.id')
            .whereRef('earlier.storeId', '=', 'o.storeId')
            .whereRef('earlier.customerId', '=', 'o.customerId')
            .whereRef('earlier.number', '<', 'o.number')
            .where('earlier.status', '!=', 'canceled')
            .where('earlier.voidedAt', 'is', null),
        ),
      ),
    )
    .executeTakeFirstOrThrow();

  const span = spanOf(context, promotion);
  const eve = addDays(localDate(promotion.startsAt, store.timezone), -1);
  return {
    uses: promotion.usedCount,
    revenueCents: sumOf(days, (day) => day.revenueCents),
    discountCents: sumOf(days, (day) => day.discountCents),
    newCustomers: newcomers.count,
    returningCustomers: everyone.count - newcomers.count,
    days: (span ? datesOf(span) : []).map((date) => ({
      date,
      revenueCents: days.find((day) => day.completedOn === date)?.revenueCents ?? 0,
    })),
    // For a promotion on everything, these are the store's sales totals.
    covered:
      span && can(context.member, 'reports')
        ? {
            during: await coveredSales(context, promotion, span),
            before: await coveredSales(context, promotion, lastDays(lengthOf(span), eve)),
          }
        : null,
  };
});
