import type { Customer } from '@retail-merchant/core/customers';

export interface CustomerRow extends Customer {
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    customers: CustomerRow;
  }
}
