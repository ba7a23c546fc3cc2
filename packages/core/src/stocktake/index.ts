import { z } from 'zod';
import { command, id, LIMITS, optionalText, page, pageInput, query, wholeNumber } from '../calls/index';

export const STOCKTAKE_SCOPES = ['all', 'category', 'recount'] as const;

const stocktakeSummary = z.object({
  id: z.string(),
  /** What is to be counted. Anything else may be counted too. */
  scope: z.enum(STOCKTAKE_SCOPES),
  category: z.string(),
  /** Whether goods that wait for pending orders are on the shelves, and so get counted. */
  includesHeld: z.boolean(),
  status: z.enum(['counting', 'applying', 'applied', 'discarded']),
  createdAt: z.string(),
});
export type StocktakeSummary = z.infer<typeof stocktakeSummary>;

const stocktake = stocktakeSummary.extend({
  counted: z.int(),
  uncounted: z.int(),
  differing: z.int(),
  unitsOver: z.number(),
  unitsShort: z.number(),
  /** What the differences come to at selling prices. */
  retailCents: z.number(),
  /** The same at cost, where costs are known. Null for members who may not see them. */
  costCents: z.number().nullable(),
});
export type Stocktake = z.infer<typeof stocktake>;

const stocktakeLine = z.object({
  variantId: z.string(),
  name: z.string(),
  sku: z.string(),
  priceCents: z.int(),
  /** What should have been on the shelf at the moment of counting, or should be now if it is not counted. */
  expected: z.int(),
  counted: z.int().nullable(),
  heldForOrders: z.int(),
});
export type StocktakeLine = z.infer<typeof stocktakeLine>;

export const STOCKTAKE_VIEWS = ['uncounted', 'counted', 'differing'] as const;
export type StocktakeView = (typeof STOCKTAKE_VIEWS)[number];

export const countedUnits = wholeNumber('The count', 0, LIMITS.stockUnits);

const reading = { scope: 'store', permission: 'stock', topics: ['stocktake'] } as const;
const writing = { scope: 'store', permission: 'stock', queueable: false } as const;

export const stocktakeCalls = {
  /** A store has one open at a time, which several people can count for. */
  'stocktakes.start': command({
    ...writing,
    input: z.object({
      scope: z.enum(STOCKTAKE_SCOPES).default('all'),
      category: optionalText('The category', 120).default(''),
      includesHeld: z.boolean().default(true),
    }),
    output: stocktakeSummary,
  }),
  'stocktakes.list': query({ ...reading, input: pageInput, output: page(stocktakeSummary) }),
  'stocktakes.get': query({ ...reading, input: z.object({ id }), output: stocktake }),
  'stocktakes.lines': query({
    ...reading,
    input: pageInput.extend({ id, show: z.enum(STOCKTAKE_VIEWS) }),
    output: page(stocktakeLine),
  }),
  /** Sets a variant's total, or with `add`, adds to it, as a scan does. */
  'stocktakes.count': command({
    ...writing,
    input: z.object({ id, variantId: id, units: countedUnits, add: z.boolean().default(false) }),
    output: stocktakeLine,
  }),
  /** Applies a few hundred counts, so that no sale waits long. Call it until the status is `applied`. */
  'stocktakes.apply': command({ ...writing, input: z.object({ id }), output: stocktakeSummary }),
  'stocktakes.discard': command({ ...writing, input: z.object({ id }), output: stocktakeSummary }),
};
