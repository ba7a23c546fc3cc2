import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { nightly } from './pipeline/feature';

/** A job that succeeds is deleted at once. One that was given up stays this long, for its error to be read. */
const GIVEN_UP_KEPT_MS = 30 * DAY_MS;

export const prunePlatform = nightly('platform.prune', ({ write, now }) =>
  write(async (db) => {
    const longAgo = addMilliseconds(now, -GIVEN_UP_KEPT_MS);
    await db.deleteFrom('jobs').where('runAt', 'is', null).where('givenUpAt', '<', longAgo).execute();
    await db.deleteFrom('rateLimits').where('expire', '<', Date.parse(now)).execute();
  }),
);
