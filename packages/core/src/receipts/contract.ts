import { z } from 'zod';
import { PRODUCT_READERS } from '../access/index';
import { command, id, LIMITS, page, query } from '../calls/index';
import { message } from '../chat/index';

/** What Code 128 holds, up to the longest that could fit on a label. Other codes are printed as QR codes. */
export const FITS_BARS = /^[ -~]{1,40}$/;

export const receiptCalls = {
  /** An order's receipt or one of its refunds', as text. An order with no customer needs one named. */
  'receipts.send': command({
    scope: 'store',
    permission: ['orders', 'returns', 'refunds'],
    queueable: false,
    input: z.object({ orderId: id, refundId: id.nullish(), customerId: id.nullish() }),
    output: message.pick({ carrier: true }),
  }),
  /** Each code in Code 128, as the widths of its bars and spaces in turn, the thinnest being 1. */
  'labels.bars': query({
    scope: 'store',
    permission: PRODUCT_READERS,
    topics: [],
    input: z.object({
      codes: z.array(z.string().regex(FITS_BARS, 'A code has 1 to 40 ASCII characters.')).max(LIMITS.pageRows),
    }),
    output: page(z.object({ code: z.string(), widths: z.array(z.int()) })),
  }),
};
