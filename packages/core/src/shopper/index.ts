import { z } from 'zod';
import { command, file, id, LIMITS, optionalText, page, pageInput, query, text } from '../calls/index';
import { message, messageBody } from '../chat/index';
import { customer, customerDetails } from '../customers/index';
import { lineQuantity, order, orderLines, orderNote, promotionCode, spendPoints } from '../orders/index';
import { photoRequest } from '../photos/index';
import { orderReturn, returnPhotoIds, returnReason } from '../returns/index';

const shopperProduct = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  category: z.string(),
  photoUrls: z.array(z.string()),
  optionNames: z.array(z.string()),
  variants: z.array(
    z.object({
      id: z.string(),
      sku: z.string(),
      optionValues: z.array(z.string()),
      priceCents: z.int(),
      available: z.boolean(),
      /** Null for a variant whose stock is not tracked. */
      stock: z.int().nullable(),
    }),
  ),
});

const updateCursor = z
  .string()
  .regex(/^\d{0,15}$/, 'That is not the cursor of an update.')
  .nullish();
const download = { scope: 'channel', method: 'GET', topics: [], output: file } as const;

export const shopperCalls = {
  'shopper.order': command({
    scope: 'channel',
    queueable: false,
    input: z.object({
      storeId: id,
      customer: customerDetails,
      lines: orderLines(z.object({ sku: text('A SKU', 200), qty: lineQuantity })),
      promotionCode,
      spendPoints,
      note: orderNote,
      paymentRef: optionalText('The payment reference', 200).nullish(),
      address: optionalText('The address', 500).nullish(),
    }),
    output: order,
  }),
  'shopper.catalog': query({
    scope: 'channel',
    method: 'GET',
    topics: [],
    input: pageInput.extend({ storeId: id }),
    output: page(shopperProduct).extend({ currency: z.string() }),
  }),
  'shopper.return': command({
    scope: 'channel',
    queueable: false,
    input: z.object({
      storeId: id,
      orderId: id,
      customer: customerDetails.omit({ name: true }),
      lines: orderLines(z.object({ sku: text('A SKU', 200), qty: lineQuantity })),
      reason: returnReason,
      photoIds: returnPhotoIds,
    }),
    output: orderReturn,
  }),
  'shopper.uploadReturnPhoto': command({
    scope: 'channel',
    queueable: false,
    upload: { maxBytes: LIMITS.photoBytes },
    input: z.object({ storeId: id, file }),
    output: z.object({ id: z.string() }),
  }),
  'shopper.message': command({
    scope: 'channel',
    queueable: false,
    input: z.object({ storeId: id, customer: customerDetails, body: messageBody }),
    output: message,
  }),
  'shopper.consent': command({
    scope: 'channel',
    queueable: false,
    input: z.object({ storeId: id, customer: customerDetails, acceptsOffers: z.boolean() }),
    output: z.object({ acceptsOffers: z.boolean() }),
  }),
  /** All that the store has told its customers, oldest first. `after` and `cursor` mean the same. */
  'shopper.updates': query({
    scope: 'channel',
    method: 'GET',
    topics: [],
    input: pageInput.extend({ storeId: id, after: updateCursor, cursor: updateCursor }),
    output: page(
      z.object({
        cursor: z.string(),
        customer: customer.pick({ id: true, phone: true, email: true }),
        kind: message.shape.kind,
        orderId: z.string().optional(),
        text: z.string(),
        qrUrl: z.string().optional(),
        /** `channel` means that nothing else carries it. */
        carrier: message.shape.carrier,
      }),
    ),
  }),
  'shopper.returnCode': query({ ...download, input: z.object({ storeId: id, id }) }),
  'shopper.returnPhoto': query({ ...download, input: photoRequest.extend({ storeId: id }) }),
  'shopper.photo': query({ ...download, input: photoRequest.extend({ storeId: id }) }),
};
