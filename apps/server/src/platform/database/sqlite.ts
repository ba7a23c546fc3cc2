import Sqlite from 'better-sqlite3';
import {
  LimitNode,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  ValueNode,
  type BinaryOperationNode,
  type CompiledQuery,
  type QueryResult,
} from 'kysely';
import { mapInTurns } from '../turns';
import { workerPool } from '../workers';
import { inListValues, kyselyOver, type Engine, type Hearer } from './engine';
import { planForLargeStores } from './sqlite-plans';
import { statementsOn, type Statement } from './sqlite-statements';
import type { Db } from './tables';

class Compiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode) {
    const values = inListValues(node);
    if (!values) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(values);
    this.append('))');
  }

  /** SQLite plans a statement anew at every run if its limit is a parameter. */
  protected override visitLimit(node: LimitNode) {
    super.visitLimit(ValueNode.is(node.limit) ? LimitNode.create(ValueNode.createImmediate(node.limit.value)) : node);
  }
}

function kyselyOn(run: (statement: Statement) => QueryResult<unknown> | Promise<QueryResult<unknown>>): Db {
  const connection = { executeQuery: async <Row>(query: CompiledQuery) => run(query) as Promise<QueryResult<Row>> };
  return kyselyOver(
    {
      createAdapter: () => new SqliteAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
    () => connection,
  );
}

async function findDamage(db: Db) {
  const { rows } = await sql<{ damage: string }>`
    select integrity_check as damage from pragma_integrity_check where integrity_check != 'ok'
    union all
    select distinct 'a row of ' || "table" || ' names a missing row of ' || parent from pragma_foreign_key_check`.execute(
    db,
  );
  return rows.map(({ damage }) => damage);
}

export function openSqlite(file: string): Engine {
  const writing = new Sqlite(file);
  writing.pragma('journal_mode = WAL');
  // Neither setting is kept in the file, and without them a power cut can take acknowledged sales.
  writing.pragma('synchronous = FULL');
  writing.pragma('fullfsync = ON');
  // Sales touch the same pages again and again, so copying them back less often saves much of the writing.
  writing.pragma('wal_autocheckpoint = 4000');
  // The log grows while a backup reads, and would otherwise keep that size for good.
  writing.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  writing.pragma('foreign_keys = ON');
  // Savepoints keep their undo pages in a temporary journal, which durability does not depend on.
  writing.pragma('temp_store = MEMORY');
  const reading = new Sqlite(file, { readonly: true });
  const threads = workerPool<Statement, string[]>(import.meta.url, 'sqlite-reader', { workerData: file });

  const writer = kyselyOn(statementsOn(writing));
  let hearer: Hearer | undefined;
  return {
    name: 'sqlite',
    reader: kyselyOn(statementsOn(reading)),
    longReader: kyselyOn(async ({ sql, parameters }) => {
      const chunks = await threads.run({ sql, parameters });
      return { rows: (await mapInTurns(chunks, (json) => JSON.parse(json) as unknown[])).flat() };
    }),
    laneOf: () => 'the one writer',
    beginSql: () => 'begin immediate',
    // The one writer holds every lock.
    alsoLock: async () => undefined,
    allowPauses: async () => undefined,
    withWriter: (use) => use(writer),
    async snapshot(read) {
      const frozen = new Sqlite(file, { readonly: true }).exec('begin');
      return read(kyselyOn(statementsOn(frozen))).finally(() => frozen.close());
    },
    hasTable: async (db, name) =>
      (await sql`select 1 from sqlite_schema where name = ${name}`.execute(db)).rows.length > 0,
    copyTo: (copy) => void reading.prepare('vacuum into ?').run(copy),
    findDamage,
    afterMigration: () => planForLargeStores(writing),
    broadcast: (message) => hearer?.onMessage(message),
    listen: async (given) => void (hearer = given),
    async close() {
      await threads.close();
      reading.close();
      writing.close();
    },
  };
}
