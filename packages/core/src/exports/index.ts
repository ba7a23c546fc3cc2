import { csvFile, fileStream, nothing, query } from '../calls/index';

export const exportCalls = {
  /** Deleted products too, in the form that `imports.preview` reads back unchanged. */
  'exports.products': query({ scope: 'store', permission: 'catalog', topics: [], input: nothing, output: csvFile }),
  'exports.customers': query({ scope: 'store', permission: 'promotions', topics: [], input: nothing, output: csvFile }),
  /** A ZIP archive of all that the store has: a CSV file for each table, and the photos. */
  'exports.store': query({
    scope: 'store',
    permission: 'owner',
    topics: [],
    method: 'GET',
    input: nothing,
    output: fileStream,
  }),
};
