import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startServer } from '../server';
import type { Invocation } from './invocation';

/** Within the 30 seconds that supervisors commonly allow. Nothing that was answered is lost by leaving early. */
const LAST_RESORT_MS = 25_000;

export async function serve({ settings }: Invocation) {
  // The build puts this file in dist/chunks, and the web app in dist/web. Run from source, there is none.
  const webFolder = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startServer(settings, { webFolder: existsSync(webFolder) ? webFolder : undefined });

  let stopping: Promise<never> | undefined;
  function stop() {
    setTimeout(() => process.exit(1), LAST_RESORT_MS);
    // Ctrl+C under npm arrives twice. Exiting also ends a thread that is still at a backup.
    stopping ??= server.stop().then(() => process.exit(0));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);

  console.log(`Retail Merchant is running at ${server.url}`);
  if (!settings.DATABASE_URL) console.log(`Its data is in ${settings.DATA_DIR}`);
}
