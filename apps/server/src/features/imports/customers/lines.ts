import type { Customer } from '@retail-merchant/core/customers';
import { yesNo, type Cell } from '../../../platform/index';

export const CUSTOMER_HEADER = ['name', 'phone', 'email', 'accepts offers', 'texts stopped', 'points'];

export const customerLine = (customer: Customer): Cell[] => [
  customer.name,
  customer.phone,
  customer.email,
  yesNo(customer.acceptsOffers),
  yesNo(customer.textsStopped),
  customer.loyaltyPoints,
];
