import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import { readSettings } from '../platform/settings';
import { startServer, type ServerOptions } from '../server';
import { createDatabase } from './postgres';

/** An empty data folder, which the caller removes. Under `npm run test:postgres`, an empty database too. */
export async function freshSettings(environment: Record<string, string> = {}) {
  return readSettings({
    PORT: '0',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    BACKUPS_KEPT: '0',
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'retail-merchant-test-')),
    DATABASE_URL: process.env.TEST_DATABASE_URL && (await createDatabase(process.env.TEST_DATABASE_URL)),
    ...environment,
  });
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
    settings = await freshSettings(typeof environment === 'function' ? environment() : environment);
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
    runDueJobs: () => running.pipeline.jobs.runDue(),
    /** As if the process had died right after the next commit that has jobs. */
    loseNextJobs: () => void vi.spyOn(running.pipeline.jobs, 'run').mockResolvedValueOnce(),
    async restart(whileDown?: () => unknown) {
      await running.stop();
      await whileDown?.();
      running = await startServer({ ...settings, PORT: Number(new URL(running.url).port) }, { ...options, clock });
    },
  };
}
