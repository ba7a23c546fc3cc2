import { z } from 'zod';
import { amount, command, id, instant, optionalText, page, pageInput, query, text, wholeNumber } from '../calls/index';
import { HOUR_MS } from '../time/index';

export const PROMOTION_TYPES = ['percent', 'fixed', 'flash', 'loyalty'] as const;
export const PROMOTION_SCOPES = ['all', 'products', 'categories'] as const;
const FLASH_HOURS = 48;

const promotion = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  type: z.enum(PROMOTION_TYPES),
  /** A whole percent, or minor units for `fixed`. */
  value: z.int(),
  scope: z.enum(PROMOTION_SCOPES),
  /** Product ids, or category names. */
  targetIds: z.array(z.string()),
  code: z.string().nullable(),
  startsAt: z.string(),
  endsAt: z.string(),
  usageLimit: z.int().nullable(),
  usedCount: z.int(),
  pointsPerUnit: z.int().nullable(),
  paused: z.boolean(),
  status: z.enum(['scheduled', 'active', 'paused', 'ended', 'used_up']),
});
export type Promotion = z.infer<typeof promotion>;

export const promotionFields = {
  name: optionalText('The name', 80),
  percent: wholeNumber('The percent', 1, 100),
  amount: amount('The discount').min(1, 'Enter an amount above 0.'),
  pointsPerUnit: wholeNumber('The points', 1, 1000),
  usageLimit: wholeNumber('The limit', 1, 1_000_000_000),
  code: optionalText('The code', 40).regex(/^\S*$/, 'A code cannot contain spaces.'),
};

const draft = z.object({
  name: promotionFields.name.default(''),
  type: z.enum(PROMOTION_TYPES),
  value: amount('The value').default(0),
  scope: z.enum(PROMOTION_SCOPES),
  targetIds: z.array(text('A target', 100)).max(500).default([]),
  code: promotionFields.code.nullish(),
  startsAt: instant,
  endsAt: instant,
  usageLimit: promotionFields.usageLimit.nullish(),
  pointsPerUnit: promotionFields.pointsPerUnit.nullish(),
});
export type PromotionDraft = z.output<typeof draft>;

function checkDraft(
  { type, value, scope, targetIds, startsAt, endsAt, pointsPerUnit }: PromotionDraft,
  context: z.RefinementCtx,
) {
  const report = (field: string, message: string | undefined) =>
    message && context.addIssue({ code: 'custom', path: [field], message });
  if (type === 'loyalty')
    report('pointsPerUnit', pointsPerUnit ? undefined : 'Say how many points a unit of currency earns.');
  else
    report(
      'value',
      promotionFields[type === 'fixed' ? 'amount' : 'percent'].safeParse(value).error?.issues[0]?.message,
    );
  if (scope !== 'all' && targetIds.length === 0) report('targetIds', `Pick the ${scope} that it covers.`);
  if (endsAt <= startsAt) report('endsAt', 'The end must come after the start.');
  if (type === 'flash' && Date.parse(endsAt) - Date.parse(startsAt) > FLASH_HOURS * HOUR_MS) {
    report('endsAt', `A flash sale can last ${FLASH_HOURS} hours at most.`);
  }
}

const promotionCommand = { scope: 'store', permission: 'promotions', queueable: false, output: promotion } as const;
const promotionQuery = { scope: 'store', permission: 'promotions', topics: ['promotions'] } as const;

export const promotionCalls = {
  'promotions.create': command({ ...promotionCommand, input: draft.superRefine(checkDraft) }),
  'promotions.update': command({ ...promotionCommand, input: draft.extend({ id }).superRefine(checkDraft) }),
  'promotions.pause': command({ ...promotionCommand, input: z.object({ id, paused: z.boolean().default(true) }) }),
  'promotions.end': command({ ...promotionCommand, input: z.object({ id }) }),
  'promotions.list': query({
    ...promotionQuery,
    permission: ['promotions', 'chat'],
    input: pageInput,
    output: page(promotion),
  }),
  'promotions.get': query({
    ...promotionQuery,
    input: z.object({ id }),
    output: promotion.extend({ targetNames: z.array(z.string()) }),
  }),
  /** What the till prices with: the code's promotion if a code is given, or else the current and coming ones that need none. */
  'promotions.forTill': query({
    ...promotionQuery,
    permission: 'orders',
    input: z.object({ code: optionalText('The code', 40).nullish() }),
    /** With the server's time, to judge them by. */
    output: page(promotion).extend({ at: z.string() }),
  }),
};
