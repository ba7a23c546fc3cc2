import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import { migrations } from '../../migrations/index';
import { copyToPostgres } from '../database/copy';
import {
  movedFileOf,
  openDatabase,
  openSqliteFile,
  sqliteFileOf,
  withDatabase,
  type Database,
} from '../database/database';
import { lockFolder } from '../database/folder-lock';
import { migrate } from '../database/migrate';
import { moveIntoPlace } from '../files/folder';
import { StartError, type Settings } from '../settings';
import { keepBackup } from './backup';
import { holdsAccounts, requireNoServers } from './target';

/** The SQLite file is kept under another name, so that a server started without `DATABASE_URL` cannot sell from it. */
export async function moveToPostgres(settings: Settings, log: Logger) {
  const file = sqliteFileOf(settings);
  if (!settings.DATABASE_URL) throw new StartError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  if (!existsSync(file)) throw new StartError(`There is no SQLite database in ${settings.DATA_DIR}.`);

  async function move(sqlite: Database, postgres: Database) {
    await requireNoServers(postgres);
    if (await holdsAccounts(postgres)) throw new StartError('The database at DATABASE_URL already holds data.');
    await migrate(sqlite, migrations, ({ name }) => keepBackup(settings, sqlite, `before-${name}`));
    await migrate(postgres, migrations);
    await copyToPostgres(sqlite, postgres);
  }

  const unlock = lockFolder(settings);
  try {
    await withDatabase(openDatabase(settings, log), (postgres) =>
      withDatabase(openSqliteFile(file), (sqlite) => move(sqlite, postgres)),
    );
    await moveIntoPlace(file, movedFileOf(settings));
  } finally {
    unlock();
  }
}
