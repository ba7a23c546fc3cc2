import { sql, type Insertable, type InsertObject, type SqlBool } from 'kysely';
import type { Db, Tables } from './tables';

// Far below both engines' limits on parameters, and small enough that the statements are worth keeping prepared.
const ROWS_PER_STATEMENT = 100;

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Columns<Table extends keyof Tables> = readonly (keyof Tables[Table] & string)[];

function* inserts<Table extends keyof Tables>(db: Db, table: Table, rows: readonly Row<Table>[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield db.insertInto(table).values(rows.slice(start, start + ROWS_PER_STATEMENT) as InsertObject<Tables, Table>[]);
  }
}

/** Inserts any number of rows, none included. */
export async function insertRows<Table extends keyof Tables>(db: Db, table: Table, rows: readonly Row<Table>[]) {
  for (const insert of inserts(db, table, rows)) await insert.execute();
}

/** Inserts the rows. Where the key is taken, the `replace` columns are overwritten and the `add` columns added to. */
export async function upsertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Row<Table>[],
  { key, replace = [], add = [] }: { key: Columns<Table>; replace?: Columns<Table>; add?: Columns<Table> },
) {
  const changes = [
    ...replace.map((column) => `"${column}" = excluded."${column}"`),
    ...add.map((column) => `"${column}" = "${table}"."${column}" + excluded."${column}"`),
  ];
  const onConflict = sql.raw(`on conflict ("${key.join('", "')}") do update set ${changes.join(', ')}`);
  for (const insert of inserts(db, table, rows)) await insert.modifyEnd(onConflict).execute();
}

/** Takes the text literally. Both sides must be folded already, since the engines disagree on letter case. */
export function containsText(column: string, text: string) {
  return sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}
