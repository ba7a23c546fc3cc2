import { nightly } from '../pipeline/feature';
import type { Settings } from '../settings';
import { workerPool } from '../workers';

const thread = workerPool<{ settings: Settings; now: string }, string>(import.meta.url, 'backup', { idleTimeout: 0 });

/** On a thread and connections of its own, so that no sale waits for it. */
export const nightlyBackup = nightly('platform.backup', async ({ services: { settings, log }, now }) => {
  if (settings.BACKUPS_KEPT > 0) log.info({ file: await thread.run({ settings, now }) }, 'The nightly backup is done');
});
