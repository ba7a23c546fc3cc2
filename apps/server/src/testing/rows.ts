import { sql } from 'kysely';
import type { Db } from '../platform/index';

/** The server's own bookkeeping, which changes with no call. */
const RESTLESS = ['jobs', 'rateLimits'];

/** Every row of every table that the database has, as sorted text, alike on both engines. */
export async function everyRow(db: Db) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (RESTLESS.includes(name)) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}
