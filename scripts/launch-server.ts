import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The built product, as `npm start` runs it, on a port and a data folder of its own. */
export async function launchServer(environment: Record<string, string> = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'retail-merchant-'));
  const child = spawn(process.execPath, ['dist/cli.js', 'serve'], {
    env: { PORT: '0', LOG_LEVEL: 'error', RATE_LIMITS: 'off', DATA_DIR: dataDir, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start')));
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('{')) console.error(line);
      else resolve(line.slice(line.indexOf('http')));
    });
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill();
      await once(child, 'exit');
      await rm(dataDir, { recursive: true });
    },
  };
}
