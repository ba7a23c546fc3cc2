import { z } from 'zod';
import {
  command,
  csvFile,
  email,
  id,
  LIMITS,
  nothing,
  optionalText,
  page,
  pageInput,
  query,
  text,
  wholeNumber,
} from '../calls/index';
import { formatCount } from '../text/index';

const supplier = z.object({ id: z.string(), name: z.string(), email: z.string(), phone: z.string() });
export type Supplier = z.infer<typeof supplier>;

/** What an `ordered` one still lacks counts as on order. `closed` has given up on the rest. */
export const PURCHASE_STATUSES = ['draft', 'ordered', 'received', 'closed'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

const purchaseLine = z.object({
  variantId: z.string(),
  name: z.string(),
  sku: z.string(),
  qty: z.int(),
  receivedQty: z.int(),
  /** It can still be received, but its stock is out of sight until the product is restored. */
  deleted: z.boolean(),
  /** The variant's cost today. Null where it is unknown, and for members who may not see costs. */
  unitCostCents: z.int().nullable(),
});
export type PurchaseLine = z.infer<typeof purchaseLine>;

const purchaseSummary = z.object({
  id: z.string(),
  number: z.int(),
  supplierId: z.string().nullable(),
  supplierName: z.string().nullable(),
  status: z.enum(PURCHASE_STATUSES),
  units: z.int(),
  receivedUnits: z.int(),
  createdAt: z.string(),
  orderedAt: z.string().nullable(),
});
export type PurchaseSummary = z.infer<typeof purchaseSummary>;

const purchaseOrder = purchaseSummary.extend({ lines: z.array(purchaseLine) });
export type PurchaseOrder = z.infer<typeof purchaseOrder>;

export const purchaseQuantity = wholeNumber('A quantity', 1, LIMITS.unitsPerLine);
const tooMany = `A purchase order can have at most ${formatCount(LIMITS.orderLines)} lines.`;
const lines = z
  .array(z.object({ variantId: id, qty: purchaseQuantity }))
  .min(1, 'Add at least one item.')
  .max(LIMITS.orderLines, tooMany);

const reading = { scope: 'store', permission: 'stock', topics: ['purchasing'] } as const;
const writing = { scope: 'store', permission: 'stock', queueable: false } as const;
const change = { ...writing, output: purchaseOrder } as const;

export const supplyCalls = {
  'suppliers.list': query({ ...reading, input: pageInput, output: page(supplier) }),
  'suppliers.save': command({
    ...writing,
    input: z.object({
      id: id.optional(),
      name: text('The supplier’s name', 120),
      email: z.literal('').or(email).default(''),
      phone: optionalText('The phone number', 40).default(''),
    }),
    output: supplier,
  }),
  /** Its purchase orders keep its name. */
  'suppliers.remove': command({ ...writing, input: z.object({ id }), output: nothing }),
  /** Says where a variant comes from. Placing an order does so for all of its lines. */
  'suppliers.assign': command({ ...writing, input: z.object({ id, variantId: id }), output: nothing }),
  'purchases.list': query({
    ...reading,
    input: pageInput.extend({ open: z.boolean().default(true) }),
    output: page(purchaseSummary),
  }),
  'purchases.get': query({
    ...reading,
    topics: ['purchasing', 'catalog'],
    input: z.object({ id }),
    output: purchaseOrder,
  }),
  /** As a spreadsheet, and as a message. Neither has costs. */
  'purchases.share': query({ ...reading, input: z.object({ id }), output: csvFile.extend({ text: z.string() }) }),
  /** Drafts an order for each supplier from the 2,000 most urgent suggestions, less what is on order or in a draft. */
  'purchases.draft': command({ ...writing, input: nothing, output: page(purchaseSummary) }),
  /** Without an id it makes a draft. Only a draft can be changed. */
  'purchases.save': command({ ...change, input: z.object({ id: id.optional(), supplierId: id.nullable(), lines }) }),
  'purchases.place': command({ ...change, input: z.object({ id }) }),
  'purchases.receive': command({ ...change, input: z.object({ id, lines }) }),
  /** Gives up on a draft, or on what has not come. */
  'purchases.close': command({ ...change, input: z.object({ id }) }),
};

export const stillToCome = ({ qty, receivedQty }: Pick<PurchaseLine, 'qty' | 'receivedQty'>) => qty - receivedQty;
