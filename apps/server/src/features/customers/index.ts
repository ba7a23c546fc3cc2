import type { Feature } from '../../platform/index';
import { getCustomer, listCustomers, saveCustomer } from './calls';
import { listPoints } from './points';

export { findOrCreateCustomer, loadCustomer, normalizePhone } from './directory';
export { addPoints } from './points';

export const customers: Feature = [listCustomers, getCustomer, saveCustomer, listPoints];
