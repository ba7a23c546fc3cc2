import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { openDatabase, withDatabase } from '../../apps/server/src/platform/database/database';
import type { Db } from '../../apps/server/src/platform/index';
import { createLog } from '../../apps/server/src/platform/log';
import { readSettings } from '../../apps/server/src/platform/settings';
import { createDatabase } from '../../apps/server/src/testing/postgres';
import { BUILT_COMMAND, QUIET_SETTINGS, spawnServer } from '../../scripts/launch-server';
import { startPostgres } from '../../scripts/postgres';

type Environment = Record<string, string>;

export const isLong = process.env.FAULTS === 'long';

export async function emptyFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'retail-merchant-faults-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The built product with data of its own, driven as an operator would. All of it is cleared away after the test. */
export async function install(settings: Environment = {}, command = BUILT_COMMAND) {
  const env = { PATH: process.env.PATH ?? '', ...QUIET_SETTINGS, DATA_DIR: await emptyFolder(), ...settings };
  const [program = '', ...args] = command;
  const open = () => openDatabase(readSettings(env), createLog(readSettings(env)));

  const run = (words: string[], more: Environment = {}) =>
    new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) => {
      execFile(program, [...args, ...words], { env: { ...env, ...more } }, (error, stdout, stderr) =>
        resolve({ code: error ? error.code : 0, stdout, stderr }),
      );
    });

  return {
    env,
    run,
    async succeed(words: string[], more: Environment = {}) {
      const outcome = await run(words, more);
      expect(outcome.code, outcome.stdout + outcome.stderr).toBe(0);
      return outcome.stdout;
    },
    async serve(more: Environment = {}) {
      const server = await spawnServer({ ...env, ...more }, command);
      onTestFinished(async () => void (await server.stop()));
      return server;
    },
    /** In the database itself, not through the server that is under test. */
    read: <Result>(look: (db: Db) => Promise<Result>) => withDatabase(open(), ({ reader }) => look(reader)),
    write: (change: (db: Db) => Promise<unknown>) => withDatabase(open(), ({ write }) => write('test', change)),
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;

/** A PostgreSQL for the tests of one file, which they may crash. */
export function usePostgres() {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.discard());
  const emptyDatabase = async () => ({ DATABASE_URL: await createDatabase(postgres.url) });
  return {
    crash: () => postgres.crash(),
    start: () => postgres.start(),
    emptyDatabase,
    settingsFor: async (engine: 'SQLite' | 'PostgreSQL') => (engine === 'SQLite' ? {} : emptyDatabase()),
  };
}
