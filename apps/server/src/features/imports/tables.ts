import type { PreviewRow } from '@retail-merchant/core/imports';
import type { Json } from '../../platform/index';

interface ImportPartRow {
  storeId: string;
  importId: string;
  part: number;
  /** With the file's own errors only. The store's SKUs are checked anew at commit. */
  rows: Json<PreviewRow[]>;
  committedAt: string | null;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    importParts: ImportPartRow;
  }
}
