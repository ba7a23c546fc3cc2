import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { nightly } from '../../platform/index';

/** Far longer than any of Apple's identity tokens lives. */
const NONCE_KEPT_MS = 30 * DAY_MS;

export const pruneAccounts = nightly('accounts.prune', ({ write, now }) =>
  write(async (db) => {
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('passwordResets').where('expiresAt', '<', now).execute();
    await db.deleteFrom('usedNonces').where('usedAt', '<', addMilliseconds(now, -NONCE_KEPT_MS)).execute();
  }),
);
