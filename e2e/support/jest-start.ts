import { launchServer } from '../../scripts/launch-server';

export default async function start() {
  globalThis.server ??= await launchServer();
  process.env.TEST_SERVER_URL = globalThis.server.url;
  // Leaves Node's own fetch in place of Expo's, which needs native code.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
