import pg from 'pg';
import type { Logger } from 'pino';
import type { Hearer } from './engine';

export const CHANNEL = 'retail_merchant';
/** Only servers listen, so the connection's name also tells who is serving. */
export const SERVER_NAME = 'retail-merchant server';
const RETRY_MS = 1000;

/** Holds one connection on LISTEN, and takes another when that one is lost. */
export async function listenOn(config: pg.ClientConfig, log: Logger, hearer: Hearer) {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;
  const warn = (error: unknown) => log.warn({ err: error }, 'The connection for live updates was lost');
  async function connect() {
    client = new pg.Client({ ...config, application_name: SERVER_NAME });
    client.on('error', warn).on('notification', ({ payload }) => hearer.onMessage(payload ?? ''));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => connect().then(hearer.onGap, warn), RETRY_MS).unref();
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }
  await connect();
  return async function stop() {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
