import { StartError } from '../settings';
import type { Database } from './database';
import { Schema, type Migration } from './schema';
import type { Db } from './tables';

/** Refuses a database that has migrations which this program does not know. */
export async function appliedMigrations(database: Database, migrations: Migration[], db: Db = database.reader) {
  if (!(await database.hasTable(db, 'migrations'))) return [];
  const names = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const applied = migrations.filter(({ name }) => names.includes(name));
  if (applied.length === names.length) return applied;
  throw new StartError('This database was written by a newer Retail Merchant. Upgrade the program to open it.');
}

/** Applies all that is missing, or none of it. Of several processes that start together, one does the work. */
export function migrate(
  database: Database,
  migrations: Migration[],
  beforeUpgrade?: (first: Migration) => Promise<unknown>,
) {
  return database.write('migrations', async (db) => {
    const applied = await appliedMigrations(database, migrations, db);
    const missing = migrations.filter((migration) => !applied.includes(migration));
    if (!missing[0]) return;
    await database.allowPauses(db);
    if (applied.length > 0) await beforeUpgrade?.(missing[0]);
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    for (const { name, up } of missing) {
      await up(new Schema(db, database.name));
      database.afterMigration?.();
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
