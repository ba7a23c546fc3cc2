import { formWith } from '../shop';
import { CSV, CUSTOMERS_CSV } from './samples';

export default {
  'imports.preview': ['OM', () => formWith(CSV)],
  'imports.commit': ['OM', (has) => ({ id: has.import })],
  'imports.errors': ['OM', (has) => ({ id: has.import })],
  'imports.previewCustomers': ['OM', () => formWith(CUSTOMERS_CSV)],
  'imports.commitCustomers': ['OM', (has) => ({ id: has.customerImport })],
  'imports.customerErrors': ['OM', (has) => ({ id: has.customerImport })],
  'exports.products': ['OM'],
  'exports.customers': ['OM'],
  'exports.store': ['O'],
};
