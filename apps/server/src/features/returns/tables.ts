import type { Return } from '@retail-merchant/core/returns';
import type { Json } from '../../platform/index';

export type ReturnLine = Return['lines'][number];

export interface ReturnRow extends Omit<Return, 'orderNumber' | 'customerName' | 'lines' | 'photoUrls' | 'qrUrl'> {
  storeId: string;
  lines: Json<ReturnLine[]>;
  photoIds: Json<string[]>;
  /** The store's date at the request. */
  createdOn: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    returns: ReturnRow;
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    /** It has reached its status, `requested` included. */
    'return.moved': ReturnRow;
  }
}
