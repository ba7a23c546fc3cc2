import type { Database } from '../database/database';
import { StartError } from '../settings';

/** Everything in an installation begins with somebody signing up, so without an account it has nothing to lose. */
export async function holdsAccounts({ reader, hasTable }: Database) {
  return (
    (await hasTable(reader, 'users')) && !!(await reader.selectFrom('users').select('id').limit(1).executeTakeFirst())
  );
}

export async function requireNoServers(postgres: Database) {
  if (await postgres.countServers?.())
    throw new StartError('A server is using the database at DATABASE_URL. Stop it first.');
}
