import {
  DummyDriver,
  Kysely,
  PrimitiveValueListNode,
  ValueNode,
  type BinaryOperationNode,
  type DatabaseConnection,
  type Dialect,
  type OperatorNode,
} from 'kysely';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Db } from './tables';

export interface Hearer {
  onMessage(message: string): void;
  /** The connection was down for a while, so messages may have been missed. */
  onGap(): void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  /** Sees committed rows only. */
  reader: Db;
  /** The same, off the main thread, for a read that a sale should not wait behind. */
  longReader: Db;
  /** Writes that must take turns share a lane. */
  laneOf(lockKey: string): string;
  /** The SQL that opens a transaction holding that lock. */
  beginSql(lockKey: string): string;
  /** Takes one more lock in an open transaction. */
  alsoLock(db: Db, lockKey: string): Promise<void>;
  /** Lets an open transaction wait on something slow, such as a backup, without being taken for dead. */
  allowPauses(db: Db): Promise<void>;
  withWriter(use: (db: Db) => Promise<void>): Promise<void>;
  /** Reads the whole database as it was at one instant, while writes go on. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  hasTable(db: Db, name: string): Promise<boolean>;
  /** Where the engine can write its own SQLite copy, which is quicker than going row by row. */
  copyTo?(file: string): void;
  /** Where the engine can check its own storage. */
  findDamage?(db: Db): Promise<string[]>;
  /** Where several servers can share the database: how many do, and a count of attempts that they all see. */
  countServers?(): Promise<number>;
  createLimiter?(options: { keyPrefix: string; points: number; duration: number }): RateLimiterAbstract;
  /** Called inside the migration's transaction. */
  afterMigration?(): void;
  /** Carries a short message to every process on this database, this one included. */
  broadcast(message: string): void;
  listen(hearer: Hearer): Promise<void>;
  close(): Promise<void>;
}

export interface Connection extends Pick<DatabaseConnection, 'executeQuery'> {
  release?(): void;
}

class ConnectionDriver extends DummyDriver {
  constructor(private readonly connect: () => Connection | Promise<Connection>) {
    super();
  }

  override async acquireConnection() {
    return (await this.connect()) as DatabaseConnection;
  }

  override async releaseConnection(connection?: Connection) {
    connection?.release?.();
  }

  override async beginTransaction(): Promise<never> {
    throw new Error('Transactions are opened by the commit queue only');
  }
}

/** Kysely's own drivers prepare every statement anew, so the engines bring connections that keep them. */
export function kyselyOver(
  dialect: Omit<Dialect, 'createDriver'>,
  connect: () => Connection | Promise<Connection>,
): Db {
  return new Kysely({ dialect: { ...dialect, createDriver: () => new ConnectionDriver(connect) } });
}

/**
 * The values of `column in (…)`. Both engines send them as one parameter, so that a list of any length,
 * an empty one too, is the same prepared statement.
 */
export function inListValues({ operator, rightOperand }: BinaryOperationNode): unknown {
  const isIn = (operator as OperatorNode).operator === 'in';
  if (!isIn) return undefined;
  if (PrimitiveValueListNode.is(rightOperand)) return rightOperand.values;
  // A prepared statement's stand-in for a list.
  return ValueNode.is(rightOperand) ? rightOperand.value : undefined;
}
