import { z } from 'zod';
import { command, csvFile, file, id, LIMITS, optionalText, query } from '../calls/index';
import { CUSTOMER_IMPORT_FIELDS, PRODUCT_IMPORT_FIELDS } from './fields';

const previewRow = z.object({
  /** From 1, the header excluded. */
  row: z.int(),
  /** A row that is skipped holds nothing to import, such as a picture, and its note says so. */
  outcome: z.enum(['create', 'update', 'unchanged', 'skip', 'error']),
  name: z.string(),
  changes: z.array(z.object({ label: z.string(), from: z.string(), to: z.string() })),
  errors: z.array(z.string()),
  notes: z.array(z.string()),
});
export type PreviewRow = z.infer<typeof previewRow>;

const productRow = previewRow.extend({
  sku: z.string(),
  barcode: z.string(),
  category: z.string(),
  optionValues: z.array(z.string()),
  /** The figures as they were read; null where a cell is blank or unreadable. */
  priceCents: z.int().nullable(),
  costCents: z.int().nullable(),
  stock: z.int().nullable(),
  lowStockThreshold: z.int().nullable(),
  tracked: z.boolean(),
  /** The deleted product that has this row's SKU, and that could be restored. */
  deletedProductId: z.string().nullable(),
});
export type ProductPreviewRow = z.infer<typeof productRow>;

const customerRow = previewRow.extend({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  acceptsOffers: z.boolean(),
});
export type CustomerPreviewRow = z.infer<typeof customerRow>;

/** How a file was understood. */
const fileLayout = z.object({
  /** The system whose export it is. Null where its columns were matched one by one. */
  format: z.string().nullable(),
  columns: z.array(z.object({ name: z.string(), sample: z.string() })),
  /** For each field, the position of its column, from 0. */
  mapping: z.record(z.string(), z.int()),
  locations: z.array(z.string()),
  location: z.string().nullable(),
});
export type FileLayout = z.infer<typeof fileLayout>;

const preview = fileLayout.extend({ id: z.string(), parts: z.int() });
const rejected = z.array(z.object({ row: z.int(), message: z.string() }));

/** A form's fields are text, so a mapping travels as JSON. */
const mappingOf = (fields: object) =>
  z
    .string()
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue({ code: 'custom', message: 'The mapping must be JSON, such as {"name":0,"price":1}.' });
        return z.NEVER;
      }
    })
    .pipe(z.partialRecord(z.enum(Object.keys(fields)), z.int().min(0)))
    .optional();

const choice = z.stringbool().default(false);
const upload = { queueable: false, upload: { maxBytes: LIMITS.fileBytes } } as const;
const onePart = z.object({ id, part: z.int().min(1).max(LIMITS.fileRows).default(1) });
const ofProducts = { scope: 'store', permission: 'catalog' } as const;
/** A customer list is what offers are sent to, so it comes and goes with that right. */
const ofCustomers = { scope: 'store', permission: 'promotions' } as const;

export const importCalls = {
  'imports.preview': command({
    ...ofProducts,
    ...upload,
    input: z.object({
      file,
      mapping: mappingOf(PRODUCT_IMPORT_FIELDS),
      location: optionalText('The location', 200).optional(),
      updateExisting: choice,
      setStock: choice,
    }),
    output: preview.extend({ rows: z.array(productRow) }),
  }),
  'imports.commit': command({
    ...ofProducts,
    queueable: false,
    input: onePart,
    output: z.object({ productsCreated: z.int(), variantsCreated: z.int(), variantsUpdated: z.int(), rejected }),
  }),
  /** The rows that are left out, each with its reason, as a file that can be mended and imported. */
  'imports.errors': query({ ...ofProducts, topics: [], input: z.object({ id }), output: csvFile }),

  'imports.previewCustomers': command({
    ...ofCustomers,
    ...upload,
    input: z.object({ file, mapping: mappingOf(CUSTOMER_IMPORT_FIELDS) }),
    output: preview.extend({ rows: z.array(customerRow) }),
  }),
  'imports.commitCustomers': command({
    ...ofCustomers,
    queueable: false,
    input: onePart,
    output: z.object({ customersCreated: z.int(), customersUpdated: z.int(), rejected }),
  }),
  'imports.customerErrors': query({ ...ofCustomers, topics: [], input: z.object({ id }), output: csvFile }),
};
