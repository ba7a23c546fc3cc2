import { z } from 'zod';
import { ORDER_READERS } from '../access/index';
import { command, file, id, LIMITS, optionalText, page, pageInput, period, query, text } from '../calls/index';
import { counterSale, order, variantLines } from '../orders/index';
import { photoRequest } from '../photos/index';

export const RETURN_STATUSES = ['requested', 'approved', 'rejected', 'received', 'refunded'] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];
export const OPEN_RETURN_STATUSES: readonly ReturnStatus[] = ['requested', 'approved', 'received'];

export const orderReturn = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  customerName: z.string().nullable(),
  lines: z.array(
    z.object({ variantId: z.string(), name: z.string(), sku: z.string(), qty: z.int(), damaged: z.boolean() }),
  ),
  reason: z.string(),
  photoUrls: z.array(z.string()),
  /** Random. It only locates the return, and is what its QR code holds. */
  qrToken: z.string(),
  /** The QR code as a PNG. */
  qrUrl: z.string(),
  status: z.enum(RETURN_STATUSES),
  /** An estimate until the goods are received. */
  refundCents: z.int(),
  /** The part of the goods' worth that went to what was still owed for the order. */
  creditedCents: z.int(),
  refundId: z.string().nullable(),
  /** The sale that the goods were exchanged for. */
  exchangeOrderId: z.string().nullable(),
  rejection: z.string().nullable(),
  createdAt: z.string(),
  receivedAt: z.string().nullable(),
});
export type Return = z.infer<typeof orderReturn>;

export const returnReason = text('The reason', 500);
export const returnPhotoIds = z.array(id).max(LIMITS.photosPerProduct).default([]);
const damagedVariantIds = z.array(id).max(LIMITS.orderLines).default([]);

const walkInReturn = z.object({ orderId: id, lines: variantLines, reason: returnReason, damagedVariantIds });
export type WalkInReturn = z.output<typeof walkInReturn>;

const RETURN_HANDLERS = ['returns', 'refunds'] as const;
const returnQuery = { scope: 'store', permission: RETURN_HANDLERS, topics: ['returns'] } as const;
const returnCommand = { scope: 'store', permission: 'returns', queueable: false, output: orderReturn } as const;

export const returnCalls = {
  /** A walk-in return. With `finish`, which needs `refunds` too, it is approved and received in the same step. */
  'returns.create': command({
    ...returnCommand,
    input: walkInReturn.extend({ finish: z.boolean().default(false) }),
  }),
  /** A return and a sale in one step, whose `payments` come to the difference. It needs `orders` and `refunds` too. */
  'returns.exchange': command({ ...returnCommand, input: walkInReturn.extend({ sale: counterSale }), output: order }),
  'returns.approve': command({ ...returnCommand, permission: 'refunds', input: z.object({ id }) }),
  'returns.reject': command({
    ...returnCommand,
    permission: RETURN_HANDLERS,
    input: z.object({ id, note: optionalText('The note', 500).default('') }),
  }),
  'returns.receive': command({ ...returnCommand, queueable: true, input: z.object({ id, damagedVariantIds }) }),
  /** Finds the return. If it is received and its refund has failed, that same refund is tried again. */
  'returns.scan': command({ ...returnCommand, input: z.object({ qrToken: text('The code', 500) }) }),
  'returns.get': query({ ...returnQuery, input: z.object({ id }), output: orderReturn }),
  'returns.list': query({
    ...returnQuery,
    input: pageInput.extend({ status: z.enum([...RETURN_STATUSES, 'open']).default('open') }),
    output: page(orderReturn),
  }),
  'returns.forOrder': query({
    ...returnQuery,
    permission: ORDER_READERS,
    input: z.object({ orderId: id }),
    output: page(orderReturn),
  }),
  'returns.code': query({ ...returnQuery, topics: [], method: 'GET', input: z.object({ id }), output: file }),
  'returns.photo': query({ ...returnQuery, topics: [], method: 'GET', input: photoRequest, output: file }),
  'returns.trends': query({
    ...returnQuery,
    permission: ['returns', 'reports'],
    input: period,
    output: z.object({
      returnCount: z.int(),
      products: z.array(
        z.object({ productId: z.string(), name: z.string(), returnedUnits: z.int(), soldUnits: z.int() }),
      ),
      reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
    }),
  }),
};
