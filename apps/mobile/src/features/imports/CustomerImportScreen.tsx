import { sumOf } from '@retail-merchant/core/collections';
import { CUSTOMER_IMPORT_FIELDS, CUSTOMER_TEMPLATE } from '@retail-merchant/core/imports';
import { countOf } from '@retail-merchant/core/text';
import { ImportSteps } from './ImportSteps';
import { ReadRow } from './ReadRow';
import type { Subject } from './subject';

const calls = {
  preview: 'imports.previewCustomers',
  commit: 'imports.commitCustomers',
  errors: 'imports.customerErrors',
} as const;

const CUSTOMERS: Subject<typeof calls> = {
  calls,
  title: 'Import customers',
  noun: 'customers',
  list: '/customers',
  introduction:
    'Pick any CSV or Excel file of your customers. You will see every row first, and nobody is added twice.',
  template: CUSTOMER_TEMPLATE,
  help: {
    name: 'In one column, or as a first and a last name.',
    'phone, email': 'A number from abroad needs its + and country code.',
    'accepts offers': 'Yes only for those who agreed to get offers by text.',
  },
  fields: CUSTOMER_IMPORT_FIELDS,
  lacking: ({ name, lastName, phone, email }) =>
    (name ?? lastName ?? phone ?? email) === undefined && 'Pick the column for Name, Phone or Email.',
  row: (row) => (
    <ReadRow read={row} title={row.name} facts={[row.phone, row.email, row.acceptsOffers && 'accepts offers']} />
  ),
  summary(parts) {
    const [created, updated] = [
      sumOf(parts, (part) => part.customersCreated),
      sumOf(parts, (part) => part.customersUpdated),
    ];
    return `${countOf(created, 'customer')} added${updated > 0 ? `, and ${countOf(updated, 'other')} updated` : ''}.`;
  },
};

export const CustomerImportScreen = () => <ImportSteps subject={CUSTOMERS} />;
