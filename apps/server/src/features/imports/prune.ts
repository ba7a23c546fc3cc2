import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { nightly } from '../../platform/index';

/** Long enough to finish an import, and to come back for its file of errors. */
const KEPT_MS = 7 * DAY_MS;

export const pruneImports = nightly('imports.prune', async ({ write, now }) => {
  await write((db) => db.deleteFrom('importParts').where('createdAt', '<', addMilliseconds(now, -KEPT_MS)).execute());
});
