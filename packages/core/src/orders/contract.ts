import { z } from 'zod';
import { ORDER_READERS, SALE_REVIEWERS } from '../access/index';
import {
  amount,
  command,
  id,
  instant,
  LIMITS,
  nothing,
  optionalText,
  page,
  pageInput,
  query,
  text,
  wholeNumber,
} from '../calls/index';
import { charged } from './charged';
import { customer, customerDetails } from '../customers/index';
import { formatCount } from '../text/index';

export const ORDER_STATUSES = ['pending', 'completed', 'canceled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const TENDERS = ['cash', 'card', 'other'] as const;
export const tender = z.enum(TENDERS);
export type Tender = z.infer<typeof tender>;

const paymentState = z.enum(['unpaid', 'paid', 'refunded', 'partially_refunded']);
export type PaymentState = z.infer<typeof paymentState>;

/** What was true at the sale. Later edits of the product never change it. */
const orderLine = z.object({
  variantId: z.string(),
  name: z.string(),
  sku: z.string(),
  qty: z.int(),
  unitPriceCents: z.int(),
  discountCents: z.int(),
  taxCents: z.int(),
  totalCents: z.int(),
  returnedQty: z.int(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const order = z.object({
  id: z.string(),
  storeId: z.string(),
  number: z.int(),
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  channel: z.enum(['online', 'instore']),
  status: z.enum(ORDER_STATUSES),
  lines: z.array(orderLine),
  subtotalCents: z.int(),
  discountCents: z.int(),
  taxCents: z.int(),
  pricesIncludeTax: z.boolean(),
  deliveryFeeCents: z.int(),
  totalCents: z.int(),
  paidCents: z.int(),
  /** Taken off the debt by goods that came back before they were paid for. */
  creditedCents: z.int(),
  refundedCents: z.int(),
  promotionId: z.string().nullable(),
  paymentState,
  paymentRef: z.string().nullable(),
  address: z.string().nullable(),
  createdAt: z.string(),
  completedAt: z.string().nullable(),
  canceledAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
});
export type Order = z.infer<typeof order>;

const payment = z.object({ tender, amountCents: z.int(), memberName: z.string().nullable(), at: z.string() });
export type Payment = z.infer<typeof payment>;

const orderDetail = order.extend({
  payments: z.array(payment),
  customer: customer.nullable(),
  promotionName: z.string().nullable(),
  sellerName: z.string().nullable(),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const lineQuantity = wholeNumber('A quantity', 1, LIMITS.unitsPerLine);
export const promotionCode = optionalText('The promotion code', 40).nullish();

export const orderLines = <Line extends z.ZodType>(line: Line) =>
  z
    .array(line)
    .min(1, 'Add at least one item.')
    .max(LIMITS.orderLines, `An order can have at most ${formatCount(LIMITS.orderLines)} lines.`);

const orderQuery = { scope: 'store', permission: ORDER_READERS, topics: ['orders'] } as const;
const orderCommand = { scope: 'store', permission: 'orders', queueable: true, output: order } as const;

export const orderCalls = {
  'orders.recordSale': command({
    ...orderCommand,
    input: z.object({
      /** Made by the device, so that it is known before the server has answered. */
      id: z.uuid().optional(),
      lines: orderLines(z.object({ variantId: id, qty: lineQuantity })),
      payments: z.array(z.object({ tender, amountCents: amount('A payment').optional() })).max(20),
      promotionCode,
      customerId: id.nullish(),
      newCustomer: customerDetails.optional(),
      soldAt: instant.optional(),
      /** What the till charged. The sale stands on these terms even if the store's have changed since. */
      charged: charged.optional(),
      /** Who made the sale, which is not the caller where it was stranded on a device. */
      sellerId: id.optional(),
      /** The goods are in hand, so count in whatever the ledger lacks and sell. */
      correctCount: z.boolean().default(false),
    }),
  }),
  /** An order that staff take by phone or from a message. It is pending and unpaid, like a shopper's. */
  'orders.create': command({
    ...orderCommand,
    queueable: false,
    input: z.object({
      customerId: id,
      lines: orderLines(z.object({ variantId: id, qty: lineQuantity })),
      promotionCode,
      address: optionalText('The address', 500).nullish(),
    }),
  }),
  'orders.recordPayment': command({
    ...orderCommand,
    input: z.object({ id, tender, amountCents: amount('The amount').min(1, 'Enter an amount above 0.').optional() }),
  }),
  'orders.complete': command({
    ...orderCommand,
    input: z.object({ id, tender: tender.default('other'), notPaidYet: z.boolean().default(false) }),
  }),
  'orders.cancel': command({ ...orderCommand, input: z.object({ id, reason: text('The reason', 500) }) }),
  'orders.toReview': query({
    ...orderQuery,
    permission: SALE_REVIEWERS,
    input: pageInput,
    output: page(
      z.object({
        orderId: z.string(),
        number: z.int(),
        totalCents: z.int(),
        expectedCents: z.int(),
        soldAt: z.string(),
        receivedAt: z.string(),
        sellerName: z.string().nullable(),
      }),
    ),
  }),
  'orders.markReviewed': command({
    scope: 'store',
    permission: SALE_REVIEWERS,
    queueable: false,
    input: z.object({ id }),
    output: nothing,
  }),
  /** Logs a queued command that a person is giving up. A sale needs `refunds`. */
  'queue.discard': command({
    scope: 'store',
    permission: 'member',
    queueable: false,
    input: z.object({
      name: text('The call', 60),
      label: text('The label', 500),
      input: z.looseObject({}),
      reason: text('The reason', 500),
    }),
    output: nothing,
  }),
  'orders.get': query({ ...orderQuery, input: z.object({ id }), output: orderDetail }),
  'orders.byCustomer': query({ ...orderQuery, input: pageInput.extend({ customerId: id }), output: page(order) }),
  'orders.byStatus': query({
    ...orderQuery,
    input: pageInput.extend({ status: z.enum(ORDER_STATUSES) }),
    output: page(order),
  }),
};
