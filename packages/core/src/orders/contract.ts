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
import { CUSTOM_VARIANT_IDS, customItem } from './custom-items';
import { customer, customerDetails } from '../customers/index';
import { promotionFields } from '../promotions/contract';
import { formatCount } from '../text/index';

export const ORDER_STATUSES = ['pending', 'completed', 'canceled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const TENDERS = ['cash', 'card', 'other'] as const;
export const tender = z.enum(TENDERS);
export type Tender = z.infer<typeof tender>;
export const TENDER_NAMES: Record<Tender, string> = { cash: 'Cash', card: 'Card', other: 'Other' };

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
  taxRateId: z.string().nullable(),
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
  /** Paid for what an edit then took out of the order, and so refunded. */
  overpaidCents: z.int(),
  refundedCents: z.int(),
  changeCents: z.int(),
  pointsSpent: z.int(),
  note: z.string().nullable(),
  promotionId: z.string().nullable(),
  paymentState,
  paymentRef: z.string().nullable(),
  address: z.string().nullable(),
  createdAt: z.string(),
  completedAt: z.string().nullable(),
  voidedAt: z.string().nullable(),
  canceledAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
});
export type Order = z.infer<typeof order>;

const payment = z.object({
  id: z.string(),
  tender,
  amountCents: z.int(),
  /** Goods that came back paid it. The tender is the one that had paid for those. */
  exchanged: z.boolean(),
  memberName: z.string().nullable(),
  at: z.string(),
});
export type Payment = z.infer<typeof payment>;

const orderDetail = order.extend({
  payments: z.array(payment),
  taxes: z.array(z.object({ rateId: z.string(), name: z.string(), percent: z.number(), taxCents: z.int() })),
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

export const variantLines = orderLines(z.object({ variantId: id, qty: lineQuantity }));
export const orderNote = optionalText('The note', 500).nullish();
export const spendPoints = wholeNumber('The points', 1, LIMITS.stockUnits).nullish();

const manualDiscount = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('percent'), value: promotionFields.percent }),
  z.object({ kind: z.literal('fixed'), value: promotionFields.amount }),
]);

const saleLine = z
  .object({ variantId: id, qty: lineQuantity, custom: customItem.optional() })
  .refine(({ variantId, custom }) => !custom || CUSTOM_VARIANT_IDS.includes(variantId), {
    path: ['variantId'],
    error: `A custom item’s variantId is one of custom-1 to custom-${LIMITS.customItems}.`,
  });

/** A sale as it is rung up, alone or in an exchange. It has at most one of a code, a discount and points. */
export const counterSale = z.object({
  /** Made by the device, so that it is known before the server has answered. */
  id: z.uuid().optional(),
  lines: orderLines(saleLine),
  payments: z.array(z.object({ tender, amountCents: amount('A payment').optional() })).max(20),
  /** What was put on the counter for the cash payments. The rest of it is change. */
  cashGivenCents: amount('The cash given').optional(),
  promotionCode,
  /** Needs `promotions`. */
  discount: manualDiscount.nullish(),
  spendPoints,
  note: orderNote,
  customerId: id.nullish(),
  newCustomer: customerDetails.optional(),
  /** The goods are in hand, so count in whatever the ledger lacks and sell. */
  correctCount: z.boolean().default(false),
});

const orderEdit = z.object({ id, lines: variantLines, deliveryFeeCents: amount('The delivery fee').optional() });

const orderQuery = { scope: 'store', permission: ORDER_READERS, topics: ['orders'] } as const;
const orderCommand = { scope: 'store', permission: 'orders', queueable: true, output: order } as const;

export const orderCalls = {
  'orders.recordSale': command({
    ...orderCommand,
    input: counterSale.extend({
      soldAt: instant.optional(),
      /** What the till charged. The sale stands on these terms even if the store's have changed since. */
      charged: charged.optional(),
      /** Who made the sale, which is not the caller where it was stranded on a device. */
      sellerId: id.optional(),
    }),
  }),
  /** An order that staff take by phone or from a message. It is pending and unpaid, like a shopper's. */
  'orders.create': command({
    ...orderCommand,
    queueable: false,
    input: z.object({
      customerId: id,
      lines: variantLines,
      promotionCode,
      spendPoints,
      note: orderNote,
      address: optionalText('The address', 500).nullish(),
    }),
  }),
  /** Gives a pending order these lines. Taking it below what was paid needs `refunds`, and refunds the difference. */
  'orders.edit': command({
    ...orderCommand,
    queueable: false,
    input: orderEdit.extend({ note: orderNote }),
  }),
  'orders.previewEdit': query({
    ...orderQuery,
    permission: 'orders',
    input: orderEdit,
    output: z.object({ totalCents: z.int(), refundCents: z.int() }),
  }),
  'orders.correctTender': command({
    ...orderCommand,
    permission: 'refunds',
    queueable: false,
    input: z.object({ id, paymentId: id, tender }),
  }),
  /** Takes back everything in a completed order, and refunds all that was paid. */
  'orders.void': command({
    ...orderCommand,
    permission: 'refunds',
    queueable: false,
    input: z.object({ id, reason: text('The reason', 500).default('Rung up by mistake') }),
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
  /** By a receipt's code, or by number. */
  'orders.find': query({ ...orderQuery, input: z.object({ code: text('The code', 100) }), output: z.object({ id }) }),
  'orders.byCustomer': query({ ...orderQuery, input: pageInput.extend({ customerId: id }), output: page(order) }),
  'orders.byStatus': query({
    ...orderQuery,
    input: pageInput.extend({ status: z.enum(ORDER_STATUSES) }),
    output: page(order),
  }),
};
