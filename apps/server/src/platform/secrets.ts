import type { Database } from './database/database';
import { newSecret } from './ids';

/** Made at first use and kept in the database, so every process of an installation has the same one. */
export function loadSecret(database: Database, name: string): Promise<string> {
  return database.write('secrets', async (db) => {
    await db
      .insertInto('secrets')
      .values({ name, value: newSecret() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const secret = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
    return secret.value;
  });
}
