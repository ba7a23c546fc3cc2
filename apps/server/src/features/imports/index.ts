import { handle, requireAccess, type Feature } from '../../platform/index';
import { CUSTOMER_HEADER } from './customers/lines';
import { planCustomers } from './customers/plan';
import { importFlow } from './flow';
import { ERROR_HEADER } from './products/lines';
import { planProducts } from './products/plan';
import { pruneImports } from './prune';

export { CUSTOMER_HEADER, customerLine } from './customers/lines';
export { PRODUCT_HEADER, productLines } from './products/lines';

const products = importFlow({ kind: 'products', header: ERROR_HEADER, plan: planProducts });
const customers = importFlow({ kind: 'customers', header: CUSTOMER_HEADER, plan: planCustomers });

export const imports: Feature = [
  handle('imports.preview', {
    recall: products.recall,
    prepare(context, { file: { bytes }, mapping, location, ...choices }) {
      if (choices.setStock) requireAccess(context.member, 'stock');
      const { currency } = context.store;
      return products.read(context, { kind: 'products', bytes, currency, mapping, location, choices });
    },
    run: (tx, _, reading) => products.keep(tx, reading),
  }),
  handle('imports.commit', products.commit),
  handle('imports.errors', products.errors),

  handle('imports.previewCustomers', {
    recall: customers.recall,
    prepare: (context, { file: { bytes }, mapping }) => customers.read(context, { kind: 'customers', bytes, mapping }),
    run: (tx, _, reading) => customers.keep(tx, reading),
  }),
  handle('imports.commitCustomers', customers.commit),
  handle('imports.customerErrors', customers.errors),
  pruneImports,
];
