import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import type { Logger } from 'pino';
import { migrations } from '../../migrations/index';
import { copyToPostgres } from '../database/copy';
import { openDatabase, openSqliteFile, SQLITE_NAME, sqliteFileOf, withDatabase } from '../database/database';
import { lockFolder } from '../database/folder-lock';
import { migrate } from '../database/migrate';
import { openFileStore } from '../files/file-store';
import { folderFileStore, moveIntoPlace, unlessMissing } from '../files/folder';
import { outageBehind, reasonOf } from '../outage';
import { StartError, type Settings } from '../settings';
import { FILES, unpackArchive } from './archive';
import { inScratchFolder, keepBackup } from './backup';
import { holdsAccounts, requireNoServers } from './target';

interface Restore {
  settings: Settings;
  log: Logger;
  archive: string;
  force: boolean;
}

const refuseToOverwrite = (place: string) =>
  new StartError(`${place} already holds data. To replace it with the backup, add --force.`);

const stamp = () => new Date().toISOString().replace(/[:.]/g, '-');

/** Proves the backup whole and brings it up to date, then adds its files, which overwrite nothing but themselves. */
async function unpack({ archive, settings }: Restore, scratch: string) {
  const sqliteFile = path.join(scratch, SQLITE_NAME);
  const unusable = (reason: string) => new StartError(`${archive} is not a whole Retail Merchant backup: ${reason}.`);
  await unpackArchive(archive, scratch).catch((error: unknown) => {
    throw outageBehind(error) ?? unusable(reasonOf(error));
  });
  if (!existsSync(sqliteFile)) throw unusable('it holds no database');
  await withDatabase(openSqliteFile(sqliteFile), async (database) => {
    const [damage] = (await database.findDamage?.(database.reader)) ?? [];
    if (damage) throw unusable(damage);
    await migrate(database, migrations);
  });
  const [from, to] = [folderFileStore(path.join(scratch, FILES)), await openFileStore(settings)];
  for await (const { key } of from.list()) await to.put(key, await from.get(key));
  return sqliteFile;
}

async function restoreSqlite(restore: Restore, scratch: string) {
  const { settings, force } = restore;
  const file = sqliteFileOf(settings);
  // A file that cannot be read may still be somebody's only copy.
  const holdsData = existsSync(file) && (await withDatabase(openSqliteFile(file), holdsAccounts).catch(() => true));
  if (holdsData && !force) throw refuseToOverwrite(settings.DATA_DIR);
  const restored = await unpack(restore, scratch);
  const replaced = holdsData ? `${file}.replaced-${stamp()}` : path.join(scratch, 'empty');
  for (const part of ['', '-wal', '-shm']) await rename(file + part, replaced + part).catch(unlessMissing);
  await moveIntoPlace(restored, file);
  return holdsData ? replaced : undefined;
}

function restorePostgres(restore: Restore, scratch: string) {
  const { settings, log, force } = restore;
  return withDatabase(openDatabase(settings, log), async (postgres) => {
    await requireNoServers(postgres);
    const holdsData = await holdsAccounts(postgres);
    if (holdsData && !force) throw refuseToOverwrite('The database at DATABASE_URL');
    const replaced = holdsData ? await keepBackup(settings, postgres, `replaced-${stamp()}`) : undefined;
    const restored = await unpack(restore, scratch);
    await migrate(postgres, migrations);
    await withDatabase(openSqliteFile(restored), (sqlite) => copyToPostgres(sqlite, postgres));
    return replaced;
  });
}

/** A backup of either engine restores to either. Gives the path at which the data that it replaced is kept, if any. */
export async function restoreBackup(restore: Restore): Promise<string | undefined> {
  const { settings, archive } = restore;
  if (!existsSync(archive)) throw new StartError(`There is no file ${archive}.`);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  if (settings.DATABASE_URL) return inScratchFolder(settings.DATA_DIR, (scratch) => restorePostgres(restore, scratch));
  const unlock = lockFolder(settings);
  return inScratchFolder(settings.DATA_DIR, (scratch) => restoreSqlite(restore, scratch)).finally(unlock);
}
