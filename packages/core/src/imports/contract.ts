import { z } from 'zod';
import { command, file, id, LIMITS } from '../calls/index';

const previewRow = z.object({
  /** From 1, the header excluded. */
  row: z.int(),
  /** Which of the file's imports the row goes in, from 1. */
  part: z.int(),
  sku: z.string(),
  name: z.string(),
  optionValues: z.array(z.string()),
  /** The figures as they were read; null where a cell is blank or unreadable. */
  priceCents: z.int().nullable(),
  stock: z.int().nullable(),
  lowStockThreshold: z.int().nullable(),
  errors: z.array(z.string()),
  notes: z.array(z.string()),
});
export type PreviewRow = z.infer<typeof previewRow>;

const importSummary = z.object({
  productsCreated: z.int(),
  variantsCreated: z.int(),
  rejected: z.array(z.object({ row: z.int(), message: z.string() })),
});
export type ImportSummary = z.infer<typeof importSummary>;

export const IMPORT_TEMPLATE = `sku,name,option1,option2,option3,price,stock,threshold
MUG-01,Stoneware mug,,,,14,24,5
TEE-S-RED,Cotton tee,S,Red,,22,10,3
TEE-M-RED,Cotton tee,M,Red,,22,12,3
`;

export const importCalls = {
  'imports.preview': command({
    scope: 'store',
    permission: 'catalog',
    queueable: false,
    upload: { maxBytes: LIMITS.fileBytes },
    input: z.object({ file }),
    output: z.object({ id: z.string(), parts: z.int(), rows: z.array(previewRow) }),
  }),
  'imports.commit': command({
    scope: 'store',
    permission: 'catalog',
    queueable: false,
    input: z.object({ id, part: z.int().min(1).max(LIMITS.fileRows).default(1) }),
    output: importSummary,
  }),
};
