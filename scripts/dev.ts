// `web`: the server and the app in a browser, both reloading. `phone`: the same, with Expo's QR code for a phone.
import { spawn } from 'node:child_process';
import { expo } from './expo';
import { fail } from './run';

const APP_PORT = '8081';
const forPhone = process.argv[2] === 'phone';
const PORT = process.env.PORT ?? '4000';

// A phone reaches the server over the local network. The app finds it on the machine that it was loaded from.
const server = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', '--import', 'tsx', 'apps/server/src/cli.ts', 'serve'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...(forPhone && { HOST: '0.0.0.0' }), CORS_ORIGIN: `http://localhost:${APP_PORT}`, ...process.env, PORT },
  },
);

const mode = forPhone ? ['--go'] : ['--web'];
await expo(['start', '--port', APP_PORT, ...mode], { env: { EXPO_PUBLIC_DEV_SERVER_PORT: PORT } }).catch(fail);
server.kill();
