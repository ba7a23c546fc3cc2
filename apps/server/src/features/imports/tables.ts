import type { Json } from '../../platform/index';

export type ImportKind = 'products' | 'customers';

interface ImportPartRow {
  storeId: string;
  importId: string;
  part: number;
  kind: ImportKind;
  /** The part as it was read or, once it is committed, only the lines of its file of errors. */
  rows: Json<unknown>;
  committedAt: string | null;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    importParts: ImportPartRow;
  }
}
