// Bundles the app for iOS and Android, which catches imports that only the web accepts, and writes both native projects,
// which catches a wrong app.json. It needs neither platform's SDK.
import { cp, rm } from 'node:fs/promises';
import { expo } from './expo';
import { fail } from './run';

const APP = 'apps/mobile';
const OUTPUT = '.expo/native-export';
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** In a copy, because prebuild also rewrites package.json. */
async function writeProjects() {
  const copy = `${OUTPUT}/project`;
  for (const name of ['app.json', 'package.json', 'assets'])
    await cp(`${APP}/${name}`, `${APP}/${copy}/${name}`, { recursive: true });
  await expo(['prebuild', copy, '--no-install'], { env: { CI: '1', EXPO_NO_GIT_STATUS: '1' } });
}

await expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT, ...bytecode])
  .then(writeProjects)
  .catch(fail);
await rm(`${APP}/${OUTPUT}`, { recursive: true, force: true });
