import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createResetLink } from './features/accounts/index';
import { migrations } from './migrations/index';
import { openDatabase } from './platform/database/database';
import { localUrl, readSettings, StartError } from './platform/settings';
import { startServer } from './server';

const USAGE = `Usage: retail-merchant <command>

Commands:
  serve                 Serve the API and the web app
  reset-password EMAIL  Print a link at which that person can choose a new password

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

async function resetPassword(email: string) {
  const settings = readSettings(process.env);
  if (!existsSync(settings.DATA_DIR))
    throw new StartError(`There is no data in ${settings.DATA_DIR}. Set DATA_DIR as the server has it.`);
  const database = await openDatabase(settings, migrations, pino({ level: settings.LOG_LEVEL }));
  const publicUrl = settings.PUBLIC_URL ?? localUrl(settings.HOST, settings.PORT);
  const link = await database.write('public', (db) =>
    createResetLink(db, email.trim().toLowerCase(), new Date().toISOString(), publicUrl),
  );
  await database.close();
  if (!link) throw new StartError(`No account has the address ${email}.`);
  console.log(`This link works once, for an hour:\n${link}`);
}

async function main([command, argument]: string[]) {
  if (command === 'reset-password' && argument) return resetPassword(argument);
  if (command === 'serve') return serve();
  if (command === '--help') return console.log(USAGE);
  throw new StartError(USAGE);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
}
