import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, vi } from 'vitest';
import { newId } from '../platform/ids';
import { readSettings } from '../platform/settings';
import { startServer, type ServerOptions } from '../server';

/** An empty database on the PostgreSQL that `npm run test:postgres` has started, if it has. */
async function freshDatabaseUrl(): Promise<string | undefined> {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const url = new URL(process.env.TEST_DATABASE_URL);
  const name = `test_${newId().replaceAll('-', '')}`;
  const admin = new pg.Client(url.href);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  url.pathname = name;
  return url.href;
}

/** The real server, on a port and a database of its own, for the tests of one file. Only its clock is ours. */
export function useServer(
  options: ServerOptions = {},
  environment: Record<string, string> | (() => Record<string, string>) = {},
) {
  let running: Awaited<ReturnType<typeof startServer>>;
  let settings: ReturnType<typeof readSettings>;
  let aheadMs = 0;
  const clock = () => new Date(Date.now() + aheadMs);

  beforeAll(async () => {
    settings = readSettings({
      PORT: '0',
      RATE_LIMITS: 'off',
      LOG_LEVEL: 'error',
      DATA_DIR: await mkdtemp(path.join(tmpdir(), 'retail-merchant-test-')),
      DATABASE_URL: await freshDatabaseUrl(),
      ...(typeof environment === 'function' ? environment() : environment),
    });
    running = await startServer(settings, { ...options, clock });
  });

  afterAll(async () => {
    await running.stop();
    await rm(settings.DATA_DIR, { recursive: true });
  });

  return {
    get url() {
      return running.url;
    },
    get database() {
      return running.database;
    },
    get settings() {
      return settings;
    },
    setTime: (instant: string) => void (aheadMs = Date.parse(instant) - Date.now()),
    passTime: (milliseconds: number) => void (aheadMs += milliseconds),
    services: () => running.pipeline.reading().services,
    /** As if the process had died right after the next commit that has jobs. */
    loseNextJobs: () => void vi.spyOn(running.pipeline.jobs, 'run').mockResolvedValueOnce(),
    async restart() {
      await running.stop();
      running = await startServer({ ...settings, PORT: Number(new URL(running.url).port) }, { ...options, clock });
    },
  };
}

export type TestServer = ReturnType<typeof useServer>;
