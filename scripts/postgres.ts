import { execFileSync, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { globSync } from 'tinyglobby';
import { run } from './run';

function findBinaries(): string {
  const debian = globSync('*/bin', { cwd: '/usr/lib/postgresql', onlyDirectories: true, absolute: true })
    .sort()
    .reverse();
  const folders = [process.env.PG_BIN ?? '', ...(process.env.PATH ?? '').split(path.delimiter), ...debian];
  const found = folders.find((folder) => folder && existsSync(path.join(folder, 'initdb')));
  if (!found)
    throw new Error('PostgreSQL’s initdb was not found. Install PostgreSQL, or set PG_BIN to its bin folder.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL on loopback, from the installed binaries. */
export async function startPostgres() {
  const bin = findBinaries();
  const data = await mkdtemp(path.join(tmpdir(), 'retail-merchant-postgres-'));
  const user = account();
  if (user) await chown(data, user.uid, user.gid);
  const options: SpawnOptions = { ...user, cwd: data, stdio: ['ignore', 'ignore', 'inherit'] };
  const postgres = (program: string, ...args: string[]) => run([path.join(bin, program), '-D', data, ...args], options);
  const port = await getPort({ host: '127.0.0.1' });
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const start = () => postgres('pg_ctl', '-l', path.join(data, 'log'), '-o', settings, '-w', 'start');
  /** With no checkpoint, so the next start recovers as it would from a crash. */
  const crash = () => postgres('pg_ctl', '-m', 'immediate', 'stop');
  const erase = () => rm(data, { recursive: true });
  try {
    await postgres('initdb', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-sync');
    await start();
  } catch (error) {
    await erase();
    throw error;
  }
  return { url: `postgres://test@127.0.0.1:${port}/postgres`, start, crash, discard: () => crash().finally(erase) };
}
