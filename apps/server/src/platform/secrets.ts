import type { Database } from './database/database';
import { newSecret } from './ids';

/** Made at first use and kept in the database, so every process of an installation has the same one. */
export async function loadSecret(database: Database, name: string, make = async () => newSecret()): Promise<string> {
  const stored = database.reader.selectFrom('secrets').select('value').where('name', '=', name);
  if (!(await stored.executeTakeFirst())) {
    const value = await make();
    // Where two processes make one at once, the first to commit wins.
    await database.write('secrets', (db) =>
      db
        .insertInto('secrets')
        .values({ name, value })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
  return (await stored.executeTakeFirstOrThrow()).value;
}
