// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs neither platform's SDK.
import { rm } from 'node:fs/promises';
import { expo } from './expo';
import { fail } from './run';

const OUTPUT = '.expo/native-export';
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', OUTPUT, ...bytecode]).catch(fail);
await rm(`apps/mobile/${OUTPUT}`, { recursive: true, force: true });
