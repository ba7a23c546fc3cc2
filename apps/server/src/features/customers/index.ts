import type { Feature } from '../../platform/index';
import { getCustomer, listCustomers, saveCustomer, setConsent } from './calls';
import { listPoints } from './points';

export { findCustomers } from './calls';
export {
  changeCustomer,
  findCustomersLike,
  newCustomer,
  writeCustomers,
  findOrCreateCustomer,
  loadCustomer,
  meetCustomer,
  normalizePhone,
} from './directory';
export { addPoints } from './points';

export const customers: Feature = [listCustomers, getCustomer, saveCustomer, setConsent, listPoints];
