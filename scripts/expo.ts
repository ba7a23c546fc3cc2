import type { SpawnOptions } from 'node:child_process';
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { run } from './run';

const APP = 'apps/mobile';

/** Runs Expo's command line on the app, with no call to Expo's own servers. */
export async function expo(args: string[], options: SpawnOptions = {}) {
  // The web build serves its own barcode decoder, which would otherwise be fetched from a CDN.
  const decoder = createRequire(import.meta.resolve('barcode-detector')).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await mkdir(`${APP}/public`, { recursive: true });
  await copyFile(decoder, `${APP}/public/zxing_reader.wasm`);
  await run(['expo', ...args], {
    ...options,
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
