import { sql, type Kysely } from 'kysely';
import { openSqliteFile, withDatabase, type Database } from './database';
import { appliedMigrations, migrate } from './migrate';
import { everyPage, paginate } from './paging';
import type { Migration } from './schema';
import { insertRows } from './statements';
import type { Db, Tables } from './tables';

const ROWS_PER_READ = 200;

interface Table {
  name: keyof Tables;
  key: Record<string, 'text' | 'integer'>;
}

/** One side of a copy is always SQLite, so it alone is asked what tables there are. Parents come before children. */
async function tablesOf(sqlite: Db): Promise<Table[]> {
  const { rows } = await sql<{ name: keyof Tables; key: string }>`
    select t.name,
      (select json_group_object(name, lower(type) order by pk) from pragma_table_info(t.name) where pk > 0) as key
    from sqlite_schema t where t.type = 'table' and t.name not like 'sqlite%' and t.name != 'migrations'
    order by t.rowid`.execute(sqlite);
  return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) as Table['key'] }));
}

async function copyRows(tables: Table[], from: Db, to: Db) {
  for (const { name, key } of tables) {
    const rows = (from as unknown as Kysely<Record<string, object>>).selectFrom<string>(name).selectAll();
    const pages = everyPage((cursor) => paginate(rows, { limit: ROWS_PER_READ, cursor }, { by: key }));
    for await (const page of pages) await insertRows(to, name, page as never[]);
  }
}

/** Writes the database as it is at one instant to a new SQLite file, whichever engine it is on. */
export async function copyToSqlite(database: Database, migrations: Migration[], file: string) {
  if (database.copyTo) return database.copyTo(file);
  await database.snapshot((source) =>
    withDatabase(openSqliteFile(file), async (copy) => {
      await migrate(copy, await appliedMigrations(database, migrations, source));
      await copy.write('copy', async (target) => {
        await sql`pragma defer_foreign_keys = on`.execute(target);
        await copyRows(await tablesOf(target), source, target);
      });
    }),
  );
}

/** Replaces all rows in one transaction, so a failure leaves what was there. Both must have the same migrations. */
export async function copyToPostgres(sqlite: Database, postgres: Database) {
  const tables = await tablesOf(sqlite.reader);
  const names = sql.join(tables.map(({ name }) => sql.table(name)));
  await postgres.write('migrations', async (target) => {
    await sql`truncate ${names}; set constraints all deferred`.execute(target);
    await copyRows(tables, sqlite.reader, target);
    await sql`analyze ${names}`.execute(target);
  });
}
