import type { Remarks } from '../files/cells';
import type { Field } from './format';

export type Figure = 'price' | 'cost' | 'stock' | 'threshold';

/** One row as it was read. Blank text and null figures are what the file does not say. */
export interface FileRow extends Remarks {
  row: number;
  isSkipped: boolean;
  sku: string;
  /** What the file had, where the SKU had to be mended. */
  originalSku: string;
  barcode: string;
  optionValues: string[];
  priceCents: number | null;
  costCents: number | null;
  stock: number | null;
  lowStockThreshold: number | null;
  tracked: boolean | null;
  /** Its stock had to be mended. */
  needsRecount: boolean;
  /** Cells that could not be read, and those past the header, for the file of errors. */
  unread: Partial<Record<Figure | 'tracked', string>>;
  surplus: string[];
}

/** The rows of one product, with the file's own errors only. The store is asked anew each time. */
export interface FileProduct {
  name: string;
  description: string;
  category: string;
  taxRate: string;
  archived: boolean | null;
  optionNames: string[];
  /** Nothing but its name holds it together, so it may be more of a product that the store has. */
  joinsByName: boolean;
  rows: FileRow[];
}

export interface ProductChoices {
  updateExisting: boolean;
  setStock: boolean;
}

export interface ProductPart {
  products: FileProduct[];
  choices: ProductChoices;
  blankStockIsUntracked: boolean;
  /** Those that the file has a column for. */
  fields: Field[];
}
