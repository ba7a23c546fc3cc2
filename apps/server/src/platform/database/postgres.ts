import { createHash } from 'node:crypto';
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
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { databaseLost, reasonOf } from '../outage';
import { StartError } from '../settings';
import { inListValues, kyselyOver, type Connection, type Engine } from './engine';
import { CHANNEL, listenOn, SERVER_NAME } from './postgres-listener';
import { keepPlansFresh } from './postgres-plans';
import type { Db } from './tables';

const POOL_SIZE = 16;
// Each connection keeps a plan for every named statement, so rare and long ones go unnamed.
const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 200;

const PATIENCE = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A machine that vanishes in the middle of a sale must not keep the store's lock.
  idle_in_transaction_session_timeout: 30_000,
} satisfies pg.ClientConfig;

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

/** Tells a statement that PostgreSQL refused from one that never got its verdict. */
function rethrow(error: unknown): never {
  const wasRefused = error instanceof pg.DatabaseError && !/^(08|57P|53300)/.test(error.code ?? '');
  throw wasRefused ? error : databaseLost(error);
}

function connectionsFrom(pool: pg.Pool): () => Promise<Connection> {
  const names = new Map<string, string>();
  function nameOf({ sql, parameters }: CompiledQuery) {
    const worthNaming = parameters.length > 0 && parameters.length <= MAX_NAMED_PARAMETERS;
    if (worthNaming && !names.has(sql) && names.size < MAX_NAMED_STATEMENTS) names.set(sql, `s${names.size}`);
    return names.get(sql);
  }
  return async () => {
    const client = await pool.connect().catch(rethrow);
    return {
      async executeQuery<Row>(query: CompiledQuery) {
        const statement = { name: nameOf(query), text: query.sql, values: [...query.parameters] };
        const result = await client.query(statement).catch(rethrow);
        // After an error that somebody caught, PostgreSQL answers COMMIT with a rollback, and calls that success.
        if (query.sql === 'commit' && result.command === 'ROLLBACK') throw new Error('The transaction was aborted');
        return { rows: (result.rows ?? []) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
      },
      release: () => client.release(),
    };
  };
}

// An advisory lock needs no row, and as a plain number it travels with the BEGIN.
const lockSql = (lockKey: string) =>
  `select pg_advisory_xact_lock(${createHash('sha256').update(lockKey).digest().readBigInt64BE()})`;

const run = async (db: Db, statement: string) => void (await sql.raw(statement).execute(db));
const allowPauses = (db: Db) => run(db, 'set local idle_in_transaction_session_timeout = 0');

export async function openPostgres(url: string, log: Logger): Promise<Engine> {
  const config = { connectionString: url, ...PATIENCE };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, types: wholeNumberTypes() });
  const warn = (error: Error) => log.warn({ reason: reasonOf(error) }, 'A database connection failed');
  pool.on('error', warn).on('connect', (client) => client.on('error', warn));
  try {
    await pool.query('select 1');
  } catch (error) {
    throw new StartError(`DATABASE_URL could not be used: ${reasonOf(error)}.`);
  }
  const plans = keepPlansFresh(pool, (error) => log.warn({ err: error }, 'The tables could not be analyzed'));
  const db = kyselyOver(
    {
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (kysely) => new PostgresIntrospector(kysely),
      createQueryCompiler: () => new Compiler(),
    },
    connectionsFrom(pool),
  );
  let stopListening: (() => Promise<void>) | undefined;
  return {
    name: 'postgres',
    reader: db,
    longReader: db,
    laneOf: (lockKey) => lockKey,
    beginSql: (lockKey) => `begin; ${lockSql(lockKey)}`,
    alsoLock: (writer, lockKey) => run(writer, lockSql(lockKey)),
    allowPauses,
    withWriter: (use) => db.connection().execute(use).finally(plans.noteWrite),
    snapshot: (read) =>
      db.connection().execute(async (frozen) => {
        await run(frozen, 'begin isolation level repeatable read read only');
        await allowPauses(frozen);
        return read(frozen).finally(() => run(frozen, 'rollback'));
      }),
    hasTable: async (within, name) =>
      (await sql`select 1 where to_regclass(${name}) is not null`.execute(within)).rows.length > 0,
    async countServers() {
      const named = sql`select 1 from pg_stat_activity where datname = current_database() and application_name = ${SERVER_NAME}`;
      return (await named.execute(db)).rows.length;
    },
    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: { query: (statement: pg.QueryConfig) => pool.query(statement).catch(rethrow) },
        storeType: 'pool',
        tableName: 'rateLimits',
        tableCreated: true,
      }),
    // Sent outside the command's transaction, where NOTIFY would make every store's commits take turns.
    broadcast: (message) => void pool.query('select pg_notify($1, $2)', [CHANNEL, message]).catch(warn),
    listen: async (hearer) => void (stopListening = await listenOn(config, log, hearer)),
    async close() {
      await stopListening?.();
      await plans.stop();
      await pool.end();
    },
  };
}
