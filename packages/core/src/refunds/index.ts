import { z } from 'zod';
import { ORDER_READERS } from '../access/index';
import { command, id, page, query } from '../calls/index';
import { sumOf } from '../collections/index';
import { allocate } from '../money/index';
import { tender, TENDERS, totalOf, type TenderAmount } from '../orders/index';

const tenderAmounts = z.array(z.object({ tender, amountCents: z.int() }));

export const refund = z.object({
  id: z.string(),
  orderId: z.string(),
  /** Counts from 1 for each order. */
  number: z.int(),
  amountCents: z.int(),
  tenders: tenderAmounts,
  /** The part of `tenders` that paid for the new sale of an exchange. */
  exchanged: tenderAmounts,
  goods: z.array(z.object({ variantId: z.string(), qty: z.int(), worthCents: z.int(), taxCents: z.int() })),
  status: z.enum(['pending', 'succeeded', 'failed']),
  failure: z.string().nullable(),
  createdAt: z.string(),
});
export type Refund = z.infer<typeof refund>;

/** What the shopper gets, and by which tender. */
export const handedBack = ({ tenders, exchanged }: Pick<Refund, 'tenders' | 'exchanged'>): TenderAmount[] =>
  tenders
    .map((share) => ({ ...share, amountCents: share.amountCents - totalOf(exchanged, share.tender) }))
    .filter((share) => share.amountCents > 0);

/** Spreads a refund over what each tender has paid and not yet got back, so none gets more than it paid. */
export function splitRefund(
  amountCents: number,
  paid: readonly TenderAmount[],
  refunded: readonly TenderAmount[],
): TenderAmount[] {
  const refundable = TENDERS.map((each) => totalOf(paid, each) - totalOf(refunded, each));
  if (amountCents > sumOf(refundable, (cents) => cents)) throw new RangeError('A refund cannot exceed what was paid');
  const shares = allocate(amountCents, refundable);
  return TENDERS.map((each, at) => ({ tender: each, amountCents: shares[at] ?? 0 })).filter(
    (share) => share.amountCents > 0,
  );
}

export const refundCalls = {
  'refunds.forOrder': query({
    scope: 'store',
    permission: ORDER_READERS,
    topics: ['orders'],
    input: z.object({ orderId: id }),
    output: page(refund),
  }),
  'refunds.retry': command({
    scope: 'store',
    // Whoever may receive a return may resume its refund, which was approved already.
    permission: ['refunds', 'returns'],
    queueable: false,
    input: z.object({ id }),
    output: refund,
  }),
};
