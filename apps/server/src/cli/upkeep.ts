import { existsSync } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '@retail-merchant/core/text';
import { createResetLink } from '../features/accounts/index';
import { findFaults } from '../features/integrity/index';
import { migrations } from '../migrations/index';
import { backUp } from '../platform/backups/backup';
import { moveToPostgres } from '../platform/backups/move';
import { restoreBackup } from '../platform/backups/restore';
import { movedFileOf, openDatabase, sqliteFileOf, withDatabase, type Database } from '../platform/database/database';
import { appliedMigrations } from '../platform/database/migrate';
import { openFileStore } from '../platform/files/file-store';
import { createLog } from '../platform/log';
import { localUrl, StartError, type Settings } from '../platform/settings';
import type { Invocation } from './invocation';

const FAULTS_SHOWN = 100;

/** For a command that may run beside the server, and so neither makes a database nor migrates one. */
function withData<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
  { anyVersion = false } = {},
) {
  const place = settings.DATABASE_URL ? 'at DATABASE_URL' : `in ${settings.DATA_DIR}`;
  const nothing = new StartError(`There is no data ${place}. Give this command the server’s own settings.`);
  if (!settings.DATABASE_URL && ![sqliteFileOf(settings), movedFileOf(settings)].some(existsSync)) throw nothing;
  return withDatabase(openDatabase(settings, createLog(settings)), async (database) => {
    const applied = await appliedMigrations(database, migrations);
    if (applied.length === 0) throw nothing;
    if (anyVersion || applied.length === migrations.length) return work(database);
    throw new StartError('This database is from an older Retail Merchant. Start the server once to upgrade it.');
  });
}

/** An empty file or an earlier backup may be replaced, so that a slip of the hand cannot take anything else. */
async function isReplaceable(file: string) {
  if (!(await stat(file)).isFile()) return false;
  const handle = await open(file);
  const { bytesRead, buffer } = await handle.read(Buffer.alloc(2)).finally(() => handle.close());
  return bytesRead === 0 || buffer.toString('hex') === '1f8b';
}

export async function backup({ settings, argument }: Invocation) {
  const file = path.resolve(argument);
  if (!existsSync(path.dirname(file))) throw new StartError(`There is no folder ${path.dirname(file)}.`);
  if (existsSync(file) && !(await isReplaceable(file))) {
    throw new StartError(`${file} is there already, and is not a backup. Choose another name.`);
  }
  await withData(settings, (database) => backUp(settings, database, file), { anyVersion: true });
  console.log(
    `Saved ${file} (${((await stat(file)).size / 1e6).toFixed(1)} MB). It holds secrets, so keep it private.`,
  );
}

export async function restore({ settings, argument, force }: Invocation) {
  const replaced = await restoreBackup({ settings, log: createLog(settings), archive: argument, force });
  console.log(`Restored ${argument}.`);
  if (replaced) console.log(`What was there before is kept in ${replaced}.`);
}

export async function check({ settings }: Invocation) {
  const { stores, faults } = await withData(settings, (database) =>
    database.snapshot(async (db) => {
      const damage = (await database.findDamage?.(db)) ?? [];
      const found = await findFaults(db, await openFileStore(settings));
      return { ...found, faults: [...damage.map((line) => `The database is damaged: ${line}.`), ...found.faults] };
    }),
  );
  for (const fault of faults.slice(0, FAULTS_SHOWN)) console.log(fault);
  if (faults.length > 0) throw new StartError(`Found ${countOf(faults.length, 'fault')}.`);
  console.log(`Stock, orders, payments, refunds, totals and photos all add up, in ${countOf(stores, 'store')}.`);
}

export async function move({ settings }: Invocation) {
  await moveToPostgres(settings, createLog(settings));
  console.log('Moved. From now on, start the server with this DATABASE_URL and the same DATA_DIR.');
}

export async function resetPassword({ settings, argument: email }: Invocation) {
  const publicUrl = settings.PUBLIC_URL ?? localUrl(settings.HOST, settings.PORT);
  const link = await withData(settings, (database) =>
    database.write('public', (db) =>
      createResetLink(db, email.trim().toLowerCase(), new Date().toISOString(), publicUrl),
    ),
  );
  if (!link) throw new StartError(`No account has the address ${email}.`);
  console.log(`This link works once, for an hour:\n${link}`);
}
