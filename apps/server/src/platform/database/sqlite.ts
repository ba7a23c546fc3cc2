import { EventEmitter } from 'node:events';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type CompiledQuery,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { inListValues, kyselyOver, type Engine } from './engine';
import { planForLargeStores } from './sqlite-plans';
import type { Db } from './tables';

const CACHE_KIB = 32 * 1024;

class Compiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode) {
    const values = inListValues(node);
    if (!values) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(values);
    this.append('))');
  }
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

function kyselyOn(sqlite: Sqlite.Database): Db {
  const runners = new LRUCache<string, ReturnType<typeof runnerOf>>({
    max: 1000,
    memoMethod: (sql) => runnerOf(sqlite.prepare(sql)),
  });
  const connection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const values = parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
      return runners.memo(sql)(values) as QueryResult<Row>;
    },
  };
  return kyselyOver(
    {
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
    () => connection,
  );
}

export function openSqlite(file: string): Engine {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  // Neither setting is kept in the file, and without them a power cut can take acknowledged sales.
  writing.pragma('synchronous = FULL');
  writing.pragma('fullfsync = ON');
  // Sales touch the same pages again and again, so copying them back less often saves much of the writing.
  writing.pragma('wal_autocheckpoint = 4000');
  writing.pragma('foreign_keys = ON');
  // Savepoints keep their undo pages in a temporary journal, which durability does not depend on.
  writing.pragma('temp_store = MEMORY');
  const reading = new Sqlite(file, { readonly: true });
  for (const connection of [writing, reading]) connection.pragma(`cache_size = -${CACHE_KIB}`);

  const writer = kyselyOn(writing);
  const broadcasts = new EventEmitter<{ message: [string] }>();
  return {
    name: 'sqlite',
    reader: kyselyOn(reading),
    laneOf: () => 'the one writer',
    beginSql: () => 'begin immediate',
    // The one writer holds every lock.
    alsoLock: async () => undefined,
    withWriter: (use) => use(writer),
    afterMigration: () => planForLargeStores(writing),
    broadcast: (message) => broadcasts.emit('message', message),
    onBroadcast: (listener) => broadcasts.on('message', listener),
    async close() {
      reading.close();
      writing.close();
    },
  };
}
