import type { Customer } from '@retail-merchant/core/customers';

export interface CustomerRow extends Customer {
  sortName: string;
  /** The name, phone and email, folded. */
  searchText: string;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    customers: CustomerRow;
    /** A customer's points are the sum of these. */
    pointEntries: { storeId: string; customerId: string; id: string; points: number; orderId: string; at: string };
  }
}
