import { z } from 'zod';
import { command, csvFile, nothing, page, pageInput, query, wholeNumber } from '../calls/index';

export const STOCK_LEVELS = ['lean', 'balanced', 'safe'] as const;
export type StockLevelChoice = (typeof STOCK_LEVELS)[number];

const rhythm = z.object({
  leadDays: wholeNumber('The delivery time', 0, 180),
  everyDays: wholeNumber('The time between orders', 1, 180),
});
export const reorderPlan = rhythm.extend({ level: z.enum(STOCK_LEVELS) });
export type ReorderPlan = z.infer<typeof reorderPlan>;

const suggestion = z.object({
  variantId: z.string(),
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  stock: z.int(),
  /** Null where there is not enough data. What is on order is not taken off. */
  reorderQty: z.int().nullable(),
  overstock: z.boolean(),
  onOrder: z.int(),
  supplierId: z.string().nullable(),
  /** How long the stock lasts at the rate of sale. */
  daysLeft: z.int().nullable(),
  reason: z.string(),
});
export type Suggestion = z.infer<typeof suggestion>;

export const SUGGESTION_VIEWS = ['all', 'reorder', 'overstock', 'unknown'] as const;
export type SuggestionView = (typeof SUGGESTION_VIEWS)[number];
const show = z.enum(SUGGESTION_VIEWS).default('all');

export const SUGGESTION_READERS = ['stock', 'reports'] as const;
const reading = { scope: 'store', permission: SUGGESTION_READERS, topics: ['stock', 'catalog', 'purchasing'] } as const;

export const suggestionCalls = {
  /** Those to reorder come first, and among them those that run out soonest. */
  'suggestions.list': query({ ...reading, input: pageInput.extend({ show }), output: page(suggestion) }),
  'suggestions.count': query({ ...reading, input: nothing, output: z.object({ toReorder: z.int() }) }),
  'suggestions.export': query({ ...reading, input: z.object({ show }), output: csvFile }),
  'suggestions.plan': query({
    ...reading,
    topics: ['purchasing'],
    input: nothing,
    output: z.object({ plan: reorderPlan.nullable() }),
  }),
  /** The stock that each level would hold on an average day, at selling prices. */
  'suggestions.compareLevels': query({
    ...reading,
    topics: ['purchasing'],
    input: rhythm,
    output: z.record(z.enum(STOCK_LEVELS), z.number()),
  }),
  /** Null goes back to the plain formula. */
  'suggestions.setPlan': command({
    scope: 'store',
    permission: 'stock',
    queueable: false,
    input: z.object({ plan: reorderPlan.nullable() }),
    output: nothing,
  }),
};
