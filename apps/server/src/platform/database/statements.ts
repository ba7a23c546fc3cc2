import { chunksOf } from '@retail-merchant/core/collections';
import { sql, type Insertable, type SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepared } from './prepared';
import type { Db, Tables } from './tables';

// Far below both engines' limits on parameters, and small enough that the statements are worth keeping prepared.
const ROWS_PER_STATEMENT = 50;

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Columns<Table extends keyof Tables> = readonly (keyof Tables[Table] & string)[];

const templates = new LRUCache<string, (db: Db, values: unknown[]) => Promise<unknown>>({ max: 1000 });

/** Every sale makes several of these, so each shape of statement is built once. All rows must have the same columns. */
async function insertAll(db: Db, table: keyof Tables, rows: readonly object[], onConflict = '') {
  const columns = Object.keys(rows[0] ?? {});
  for (const chunk of chunksOf(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const shape = `${table} ${chunk.length} ${columns.join()} ${onConflict}`;
    const insert = templates.get(shape) ?? insertOf(table, columns, chunk.length, onConflict);
    templates.set(shape, insert);
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await insert(db, values);
  }
}

function insertOf(table: keyof Tables, columns: string[], rowCount: number, onConflict: string) {
  return prepared((db, values: unknown[]) => {
    const rowAt = (row: number) =>
      Object.fromEntries(columns.map((column, at) => [column, values[row * columns.length + at]]));
    return db
      .insertInto(table)
      .values(Array.from({ length: rowCount }, (_, row) => rowAt(row)))
      .modifyEnd(sql.raw(onConflict));
  });
}

/** Inserts any number of rows, none included. */
export function insertRows<Table extends keyof Tables>(db: Db, table: Table, rows: readonly Row<Table>[]) {
  return insertAll(db, table, rows);
}

/** Inserts the rows. Where the key is taken, the `replace` columns are overwritten and the `add` columns added to. */
export function upsertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Row<Table>[],
  { key, replace = [], add = [] }: { key: Columns<Table>; replace?: Columns<Table>; add?: Columns<Table> },
) {
  const changes = [
    ...replace.map((column) => `"${column}" = excluded."${column}"`),
    ...add.map((column) => `"${column}" = "${table}"."${column}" + excluded."${column}"`),
  ];
  return insertAll(db, table, rows, `on conflict ("${key.join('", "')}") do update set ${changes.join(', ')}`);
}

/** Takes the text literally. Both sides must be folded already, since the engines disagree on letter case. */
export function containsText(column: string, text: string) {
  // SQLite plans a statement anew at every run if the whole pattern is a parameter.
  return sql<SqlBool>`${sql.ref(column)} like ('%' || ${text.replace(/[\\%_]/g, '\\$&')} || '%') escape '\\'`;
}

/**
 * Always true of a text column. SQLite takes it for a narrow range, and so starts a join from the index that has the
 * column, and reads in its order. For reads of a whole catalog, where it would otherwise jump about.
 */
export const startingFrom = (column: string) => sql<SqlBool>`${sql.ref(column)} >= ''`;
