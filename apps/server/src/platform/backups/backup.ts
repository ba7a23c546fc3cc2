import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { migrations as knownMigrations } from '../../migrations/index';
import { copyToSqlite } from '../database/copy';
import { SQLITE_NAME, type Database } from '../database/database';
import { openFileStore } from '../files/file-store';
import { moveIntoPlace } from '../files/folder';
import type { Settings } from '../settings';
import { writeArchive } from './archive';

const SCRATCH = '.retail-merchant-partial-';

/** Gives `work` an empty folder inside `parent`, from where a finished file can be renamed into place. */
export async function inScratchFolder<Result>(parent: string, work: (scratch: string) => Promise<Result>) {
  const scratch = await mkdtemp(path.join(parent, SCRATCH));
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }));
}

/**
 * Safe while the shop sells. The database is copied first and the files after it, and since a file is written before
 * any row names it, none that the copy needs can be missed. A backup that fails leaves `file` as it was.
 */
export function backUp(settings: Settings, database: Database, file: string, migrations = knownMigrations) {
  return inScratchFolder(path.dirname(file), async (scratch) => {
    const [copy, archive] = [path.join(scratch, SQLITE_NAME), path.join(scratch, 'archive')];
    await copyToSqlite(database, migrations, copy);
    await writeArchive(archive, copy, await openFileStore(settings));
    await moveIntoPlace(archive, file);
  });
}

/** A backup that the program takes by itself, in `BACKUP_DIR`. Gives its path. */
export async function keepBackup(settings: Settings, database: Database, name: string, migrations = knownMigrations) {
  await mkdir(settings.BACKUP_DIR, { recursive: true, mode: 0o700 });
  const file = path.join(settings.BACKUP_DIR, `${name}.tar.gz`);
  await backUp(settings, database, file, migrations);
  return file;
}

/** Removes all but the newest nightly backups, and what a backup left when its process was killed. */
export async function pruneBackups({ BACKUP_DIR, BACKUPS_KEPT }: Settings, before: Date) {
  const names = (await readdir(BACKUP_DIR)).sort();
  const nightly = names.filter((name) => /^nightly-[\d-]+\.tar\.gz$/.test(name));
  for (const name of nightly.slice(0, -BACKUPS_KEPT)) await rm(path.join(BACKUP_DIR, name));
  for (const scratch of names.filter((name) => name.startsWith(SCRATCH)).map((name) => path.join(BACKUP_DIR, name))) {
    if ((await stat(scratch)).mtime < before) await rm(scratch, { recursive: true });
  }
}
