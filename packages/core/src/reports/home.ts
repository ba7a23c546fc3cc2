import { z } from 'zod';
import { ANY_FLAG } from '../access/index';
import { id, nothing, page, query } from '../calls/index';
import { listedVariant } from '../stock/index';

/** A figure is null for a member who may not open the list behind it. */
const homeSummary = z.object({
  salesTodayCents: z.int().nullable(),
  salesTodayCount: z.int().nullable(),
  orders: z.object({ pending: z.int(), completed: z.int(), canceled: z.int() }).nullable(),
  lowStock: z.int().nullable(),
  recounts: z.int().nullable(),
  salesToReview: z.int().nullable(),
  openReturns: z.int().nullable(),
  unreadChats: z.int().nullable(),
  hasProducts: z.boolean(),
});
export type HomeSummary = z.infer<typeof homeSummary>;

const coveredSales = z.object({ from: z.string(), to: z.string(), units: z.int(), revenueCents: z.int() });

export const homeCalls = {
  'promotions.performance': query({
    scope: 'store',
    permission: 'promotions',
    topics: ['promotions', 'orders'],
    input: z.object({ id }),
    output: z.object({
      uses: z.int(),
      /** Of the completed orders that used it. */
      revenueCents: z.int(),
      discountCents: z.int(),
      newCustomers: z.int(),
      returningCustomers: z.int(),
      days: z.array(z.object({ date: z.string(), revenueCents: z.int() })),
      /** Sales of the items that it covers, beside as many days before it began. Null until then, and without `reports`. */
      covered: z.object({ during: coveredSales, before: coveredSales }).nullable(),
    }),
  }),
  'home.summary': query({
    scope: 'store',
    permission: ANY_FLAG,
    topics: ['orders', 'stock', 'catalog', 'returns', 'chat'],
    input: nothing,
    output: homeSummary,
  }),
  /** The till's grid: what sold most this month and last, then the catalog by name until the grid is full. */
  'variants.bestSellers': query({
    scope: 'store',
    permission: 'orders',
    topics: ['catalog', 'stock'],
    input: nothing,
    output: page(listedVariant),
  }),
};
