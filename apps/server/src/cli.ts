import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSettings, StartError } from './platform/settings';
import { startServer } from './server';

const USAGE = `Usage: retail-merchant <command>

Commands:
  serve   Serve the API and the web app

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL.`;

async function serve() {
  const settings = readSettings(process.env);
  // The build puts the web app beside this file. Run from source, there is none.
  const webFolder = fileURLToPath(new URL('web', import.meta.url));
  const server = await startServer(settings, { webFolder: existsSync(webFolder) ? webFolder : undefined });
  console.log(`Retail Merchant is running at ${server.url}`);
  console.log(`Its ${settings.DATABASE_URL ? 'photos are' : 'data is'} in ${settings.DATA_DIR}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

async function main(command: string | undefined) {
  if (command === 'serve') return serve();
  if (command === '--help') return console.log(USAGE);
  throw new StartError(USAGE);
}

try {
  await main(process.argv[2]);
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
