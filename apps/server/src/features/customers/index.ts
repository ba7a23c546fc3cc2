export { findOrCreateCustomer, loadCustomer } from './directory';
