import { z } from 'zod';
import { ANY_FLAG } from '../access/index';
import { nothing, page, query } from '../calls/index';
import { listedVariant } from '../stock/index';

/** A figure is null for a member who may not open the list behind it. */
const homeSummary = z.object({
  salesTodayCents: z.int().nullable(),
  salesTodayCount: z.int().nullable(),
  orders: z.object({ pending: z.int(), completed: z.int(), canceled: z.int() }).nullable(),
  lowStock: z.int().nullable(),
  recounts: z.int().nullable(),
  openReturns: z.int().nullable(),
  unreadChats: z.int().nullable(),
  hasProducts: z.boolean(),
});
export type HomeSummary = z.infer<typeof homeSummary>;

export const reportCalls = {
  'home.summary': query({
    scope: 'store',
    permission: ANY_FLAG,
    topics: ['orders', 'stock', 'catalog'],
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
