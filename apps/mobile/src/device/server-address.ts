import Constants from 'expo-constants';

/** `npm run phone` starts the server on the machine that the app is loaded from. */
function developmentServer() {
  const [host, port] = [Constants.expoConfig?.hostUri?.split(':')[0], process.env.EXPO_PUBLIC_DEV_SERVER_PORT];
  return __DEV__ && host && port ? `http://${host}:${port}` : undefined;
}

/** Empty where the build names no server, and then the app asks for one. */
export const DEFAULT_SERVER_URL: string = developmentServer() ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const CAN_CHANGE_SERVER: boolean = true;
