import type { Customer } from '@retail-merchant/core/customers';
import type { Flag } from '../../platform/index';

export interface CustomerRow extends Omit<Customer, 'acceptsOffers' | 'textsStopped'> {
  acceptsOffers: Flag;
  textsStopped: Flag;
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
