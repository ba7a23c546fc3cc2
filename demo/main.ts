// Usage: npm run demo
// Serves a made-up shop from ./demo-data, which is made on the first run. Delete that folder to start again.
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { readSettings } from '../apps/server/src/platform/settings';
import { startServer } from '../apps/server/src/server';
import { chanceFrom } from '../bench/chance';
import { fail } from '../scripts/run';
import { makeHistory } from './history';
import { emailOf, PASSWORD, ROLES, signInEveryone } from './people';
import { shoppersOf } from './shoppers';

const SHOPPER_EVERY_MS = 30_000;

async function keepShopping(serverUrl: string) {
  const chance = chanceFrom(1 + (Date.now() % 1_000_000));
  const shoppers = await shoppersOf(await signInEveryone(serverUrl), chance);
  for (;;) {
    await pause(SHOPPER_EVERY_MS, undefined, { ref: false });
    await (chance.below(3) ? shoppers.order() : shoppers.write()).catch(reportShopper);
  }
}

const reportShopper = (error: Error) => console.log(`A shopper was turned away: ${error.message}`);

async function main() {
  // No other setting is taken from the environment, so that the demo can never touch a real shop's database or mail.
  const settings = readSettings({
    PORT: process.env.PORT,
    HOST: process.env.HOST,
    DATA_DIR: 'demo-data',
    BACKUPS_KEPT: '0',
  });
  if (!existsSync(settings.DATA_DIR)) {
    console.log('Living through three months in the shop. This takes about a minute.');
    const unfinished = `${settings.DATA_DIR}-unfinished`;
    await rm(unfinished, { recursive: true, force: true });
    await makeHistory({ ...settings, DATA_DIR: unfinished });
    await rename(unfinished, settings.DATA_DIR);
  }
  const server = await startServer(settings, { webFolder: path.resolve('dist/web') });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  console.log(`The demo shop is open at ${server.url}`);
  console.log(`Sign in with the password ${PASSWORD} as ${ROLES.map(emailOf).join(', ')}`);
  void keepShopping(server.url).catch(reportShopper);
}

await main().catch(fail);
