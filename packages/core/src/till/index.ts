import { z } from 'zod';
import { SALE_REVIEWERS } from '../access/index';
import { amount, command, id, nothing, optionalText, page, pageInput, query, text } from '../calls/index';
import { sumOf } from '../collections/index';
import { tender } from '../orders/index';

export const TILL_READERS = ['orders', ...SALE_REVIEWERS] as const;

/** Cash that went into or out of the drawer for something other than a sale or a refund. */
const cashEntry = z.object({
  id: z.string(),
  kind: z.enum(['paid_in', 'paid_out', 'handover']),
  /** Negative where it left the drawer. */
  amountCents: z.int(),
  note: z.string(),
  memberName: z.string(),
  at: z.string(),
});
export type CashEntry = z.infer<typeof cashEntry>;

const tenderTotals = z.object({
  tender,
  takenCents: z.int(),
  refundedCents: z.int(),
  /** Taken during an earlier shift, which had closed by the time that the server heard of it. */
  lateCents: z.int(),
});
export type TenderTotals = z.infer<typeof tenderTotals>;

const shift = z.object({
  id: z.string(),
  number: z.int(),
  floatCents: z.int(),
  openedAt: z.string(),
  openedBy: z.string(),
  entries: z.array(cashEntry),
  /** While the shift is open, cash is left out so that the count is not made to fit, and a plain seller gets none. */
  tenders: z.array(tenderTotals),
});
export type Shift = z.infer<typeof shift>;

const closedShift = shift.extend({
  closedAt: z.string(),
  closedBy: z.string(),
  note: z.string(),
  expectedCents: z.int(),
  countedCents: z.int(),
  /** Counted less expected. */
  differenceCents: z.int(),
});
export type ClosedShift = z.infer<typeof closedShift>;

export const netOf = ({ takenCents, refundedCents, lateCents }: TenderTotals) => takenCents + lateCents - refundedCents;

export const expectedInDrawer = ({ floatCents, entries, tenders }: Shift) =>
  floatCents +
  sumOf(entries, (entry) => entry.amountCents) +
  sumOf(tenders, (totals) => (totals.tender === 'cash' ? netOf(totals) : 0));

export const cashAmount = amount('The amount').min(1, 'Enter an amount above 0.');
export const cashMove = z.object({ amountCents: cashAmount, note: text('The reason', 200) });

const tillCommand = { scope: 'store', permission: 'orders', queueable: false, output: shift } as const;
const tillQuery = { scope: 'store', permission: TILL_READERS, topics: ['till'] } as const;

export const tillCalls = {
  'till.open': command({ ...tillCommand, input: z.object({ floatCents: amount('The float') }) }),
  'till.payIn': command({ ...tillCommand, input: cashMove }),
  'till.payOut': command({ ...tillCommand, permission: 'refunds', input: cashMove }),
  'till.close': command({
    ...tillCommand,
    input: z.object({ countedCents: amount('The count'), note: optionalText('The note', 500).default('') }),
    output: closedShift,
  }),
  'till.current': query({ ...tillQuery, input: nothing, output: z.object({ shift: shift.nullable() }) }),
  'till.shifts': query({ ...tillQuery, permission: SALE_REVIEWERS, input: pageInput, output: page(closedShift) }),
  /** Cash taken at the door and not yet handed over. A member who may not see the till is told only of their own. */
  'till.heldCash': query({
    ...tillQuery,
    permission: 'member',
    topics: ['till', 'tasks'],
    input: nothing,
    output: page(z.object({ memberId: z.string(), name: z.string(), heldCents: z.int() })),
  }),
  /** Without an amount, it is all that they hold. */
  'till.takeHandover': command({
    ...tillCommand,
    input: z.object({ memberId: id, amountCents: cashAmount.optional() }),
    output: z.object({ heldCents: z.int() }),
  }),
};
