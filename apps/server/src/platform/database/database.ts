import path from 'node:path';
import type { Logger } from 'pino';
import { StartError, type Settings } from '../settings';
import { CommitQueue } from './commit-queue';
import type { Engine } from './engine';
import { Schema, type Migration } from './schema';
import type { Db } from './tables';

export interface Database extends Pick<
  Engine,
  'reader' | 'longReader' | 'alsoLock' | 'broadcast' | 'onBroadcast' | 'close'
> {
  /** Runs `work` in a transaction that holds the lock. It may wait on the database and on nothing else. */
  write<Result>(lockKey: string, work: (db: Db) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(settings: Settings, migrations: Migration[], log: Logger): Promise<Database> {
  const engine = settings.DATABASE_URL
    ? await (await import('./postgres')).openPostgres(settings.DATABASE_URL, log)
    : (await import('./sqlite')).openSqlite(path.join(settings.DATA_DIR, 'retail-merchant.sqlite'));
  const queue = new CommitQueue(engine);
  try {
    await queue.write('migrations', (db) => migrate(engine, db, migrations));
  } catch (error) {
    await engine.close();
    throw error;
  }
  return {
    reader: engine.reader,
    longReader: engine.longReader,
    alsoLock: engine.alsoLock,
    broadcast: engine.broadcast,
    onBroadcast: engine.onBroadcast,
    write: (lockKey, work) => queue.write(lockKey, work),
    async close() {
      await queue.idle();
      await engine.close();
    },
  };
}

async function migrate(engine: Engine, db: Db, migrations: Migration[]) {
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  if (applied.some((name) => !migrations.some((known) => known.name === name))) {
    throw new StartError('This database was written by a newer Retail Merchant. Upgrade the program to open it.');
  }
  for (const { name, up } of migrations.filter((migration) => !applied.includes(migration.name))) {
    await up(new Schema(db, engine.name));
    engine.afterMigration?.();
    await db.insertInto('migrations').values({ name }).execute();
  }
}
