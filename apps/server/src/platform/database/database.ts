import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Logger } from 'pino';
import { StartError, type Settings } from '../settings';
import { CommitQueue } from './commit-queue';
import type { Engine } from './engine';
import type { Db } from './tables';

export interface Database extends Omit<Engine, 'laneOf' | 'beginSql' | 'withWriter'> {
  /** Runs `work` in a transaction that holds the lock. It may wait on the database and on nothing else. */
  write<Result>(lockKey: string, work: (db: Db) => Promise<Result>): Promise<Result>;
}

export const SQLITE_NAME = 'retail-merchant.sqlite';
export const sqliteFileOf = ({ DATA_DIR }: Settings) => path.join(DATA_DIR, SQLITE_NAME);

/** What the SQLite file is called once its rows are in PostgreSQL. */
export const movedFileOf = (settings: Settings) => `${sqliteFileOf(settings)}.moved`;

function databaseOn(engine: Engine): Database {
  const queue = new CommitQueue(engine);
  return {
    ...engine,
    write: (lockKey, work) => queue.write(lockKey, work),
    async close() {
      await queue.idle();
      await engine.close();
    },
  };
}

export const openSqliteFile = async (file: string) => databaseOn((await import('./sqlite')).openSqlite(file));

/** The installation's database, as it is: an empty one is made where there is none, and nothing is migrated. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (DATABASE_URL) return databaseOn(await (await import('./postgres')).openPostgres(DATABASE_URL, log));
  if (existsSync(movedFileOf(settings)) && !existsSync(sqliteFileOf(settings))) {
    throw new StartError(`The data in ${DATA_DIR} has been moved to PostgreSQL. Set DATABASE_URL.`);
  }
  return openSqliteFile(sqliteFileOf(settings));
}

/** Closes the database however `work` ends. */
export async function withDatabase<Result>(opening: Promise<Database>, work: (database: Database) => Promise<Result>) {
  const database = await opening;
  return work(database).finally(() => database.close());
}
