import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The built product, as `npm start` runs it, on a port and a data folder of its own. */
export async function launchServer(environment = {}) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'retail-merchant-e2e-'));
  const child = spawn(process.execPath, ['dist/cli.js', 'serve'], {
    env: { PORT: '0', LOG_LEVEL: 'error', RATE_LIMITS: 'off', DATA_DIR, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(child.stdout, 'data');
  child.stdout.on('data', (output) => String(output).startsWith('{') && console.error(String(output)));
  return {
    url: /http:\S+/.exec(String(greeting))[0],
    async stop() {
      child.kill();
      await once(child, 'exit');
      await rm(DATA_DIR, { recursive: true });
    },
  };
}
