import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const BUILT_COMMAND = [process.execPath, path.resolve('dist/cli.js')];
export const QUIET_SETTINGS = { PORT: '0', LOG_LEVEL: 'error', RATE_LIMITS: 'off' };

/** Runs `serve` with exactly this environment, and resolves once it listens. */
export async function spawnServer(env: Record<string, string>, [program = '', ...args] = BUILT_COMMAND) {
  const child = spawn(program, [...args, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error('The server did not start')), reject);
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('{')) console.error(line);
      else resolve(line.slice(line.indexOf('http')));
    });
  });
  return {
    url,
    pid: child.pid,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** The built product, as `npm start` runs it, on a port and a data folder of its own, which may start as a copy. */
export async function launchServer(environment: Record<string, string> = {}, copyOf?: string) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'retail-merchant-'));
  if (copyOf) await cp(copyOf, dataDir, { recursive: true });
  const server = await spawnServer({ ...QUIET_SETTINGS, DATA_DIR: dataDir, ...environment });
  return { ...server, dataDir, stop: () => server.stop().then(() => rm(dataDir, { recursive: true })) };
}
