import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type BinaryOperationNode,
  type CompiledQuery,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { inListValues, kyselyOver, type Connection, type Engine } from './engine';
import { keepPlansFresh } from './postgres-plans';

const CHANNEL = 'retail_merchant';
const POOL_SIZE = 16;
const RELISTEN_MS = 1000;
// Each connection keeps a plan for every named statement, so rare and long ones go unnamed.
const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 200;

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode) {
    const values = inListValues(node);
    if (!values) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(values);
    this.append(')');
  }
}

/** pg hands over bigint columns, sums and counts as text. Ours all fit a JavaScript integer. */
function wholeNumberTypes() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

function connectionsFrom(pool: pg.Pool): () => Promise<Connection> {
  const names = new Map<string, string>();
  function nameOf({ sql, parameters }: CompiledQuery) {
    const worthNaming = parameters.length > 0 && parameters.length <= MAX_NAMED_PARAMETERS;
    if (worthNaming && !names.has(sql) && names.size < MAX_NAMED_STATEMENTS) names.set(sql, `s${names.size}`);
    return names.get(sql);
  }
  return async () => {
    const client = await pool.connect();
    return {
      async executeQuery<Row>(query: CompiledQuery) {
        const result = await client.query({ name: nameOf(query), text: query.sql, values: [...query.parameters] });
        return { rows: (result.rows ?? []) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
      },
      release: () => client.release(),
    };
  };
}

/** Holds one connection on LISTEN, and takes another when that one is lost. */
async function listen(url: string, log: Logger, onMessage: (message: string) => void) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const warn = (error: unknown) => log.warn({ err: error }, 'The connection for live updates was lost');
  async function connect() {
    client = new pg.Client(url);
    client.on('error', warn).on('notification', ({ payload }) => onMessage(payload ?? ''));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => connect().catch(warn), RELISTEN_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }
  await connect();
  return async function stop() {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

// An advisory lock needs no row, and as a plain number it travels with the BEGIN.
const lockSql = (lockKey: string) =>
  `select pg_advisory_xact_lock(${createHash('sha256').update(lockKey).digest().readBigInt64BE()})`;

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const broadcasts = new EventEmitter<{ message: [string] }>();
  const stopListening = await listen(url, log, (message) => broadcasts.emit('message', message));
  const pool = new pg.Pool({ connectionString: url, max: POOL_SIZE, types: wholeNumberTypes() });
  const warn = (error: unknown) => log.warn({ err: error }, 'A database connection failed');
  pool.on('error', warn).on('connect', (client) => client.on('error', warn));
  const plans = keepPlansFresh(pool, (error) => log.warn({ err: error }, 'The tables could not be analyzed'));
  const db = kyselyOver(
    {
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (kysely) => new PostgresIntrospector(kysely),
      createQueryCompiler: () => new Compiler(),
    },
    connectionsFrom(pool),
  );
  return {
    name: 'postgres',
    reader: db,
    longReader: db,
    laneOf: (lockKey) => lockKey,
    beginSql: (lockKey) => `begin; ${lockSql(lockKey)}`,
    alsoLock: async (writer, lockKey) => void (await sql.raw(lockSql(lockKey)).execute(writer)),
    withWriter: (use) => db.connection().execute(use).finally(plans.noteWrite),
    // Sent outside the command's transaction, where NOTIFY would make every store's commits take turns.
    broadcast: (message) => void pool.query('select pg_notify($1, $2)', [CHANNEL, message]).catch(warn),
    onBroadcast: (listener) => broadcasts.on('message', listener),
    async close() {
      await stopListening();
      await plans.stop();
      await pool.end();
    },
  };
}
