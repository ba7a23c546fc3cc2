import type Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHE_KIB = 32 * 1024;

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

/** Rows are fetched as arrays: the objects that better-sqlite3 makes are slow to make, to read and to write as JSON. */
function runnerOf(statement: Sqlite.Statement): (values: unknown[]) => QueryResult<unknown> {
  if (!statement.reader) return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
  const columns = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(columns.map((name) => [name, null]));
  function rowOf(cells: unknown) {
    const row: Record<string, unknown> = { ...blank };
    columns.forEach((name, at) => (row[name] = (cells as unknown[])[at]));
    return row;
  }
  statement.raw();
  return (values) => ({ rows: statement.all(values).map(rowOf) });
}

/** Runs statements on a connection, and keeps them prepared. */
export function statementsOn(sqlite: Sqlite.Database) {
  sqlite.pragma(`cache_size = -${CACHE_KIB}`);
  const runners = new LRUCache<string, ReturnType<typeof runnerOf>>({
    max: 1000,
    memoMethod: (sql) => runnerOf(sqlite.prepare(sql)),
  });
  return ({ sql, parameters }: Statement) =>
    runners.memo(sql)(parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)));
}
