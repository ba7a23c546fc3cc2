import { rm } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { migrations } from '../migrations/index';
import { freshSettings } from '../testing/index';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { JobRunner } from './jobs';
import { createLog } from './log';

test('a job that outlasts its lease is not started again while its process lives', async () => {
  const settings = await freshSettings();
  const log = createLog(settings);
  const database = await openDatabase(settings, log);
  await migrate(database, migrations);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const work = vi.fn(() => finished);
  const runner = new JobRunner({ database, services: { log }, clock: () => new Date() }, work, ['slow']);
  onTestFinished(async () => {
    finish();
    await runner.stop();
    vi.useRealTimers();
    await database.close();
    await rm(settings.DATA_DIR, { recursive: true });
  });

  await runner.start();
  await database.write('jobs', (db) => db.updateTable('jobs').set({ runAt: '2000-01-01' }).execute());
  for (let seconds = 0; seconds < 300; seconds += 5) {
    vi.advanceTimersByTime(5000);
    // Waits for whatever those seconds have written.
    await database.write('jobs', async () => undefined);
  }
  expect(work).toHaveBeenCalledOnce();
});
