import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { openDatabase, withDatabase } from '../database/database';
import { createLog } from '../log';
import type { Settings } from '../settings';
import { keepBackup, pruneBackups } from './backup';

export default async function backUpTonight({ settings, now }: { settings: Settings; now: string }) {
  const file = await withDatabase(openDatabase(settings, createLog(settings)), (database) =>
    keepBackup(settings, database, `nightly-${now.slice(0, 10)}`),
  );
  await pruneBackups(settings, new Date(addMilliseconds(now, -DAY_MS)));
  return file;
}
