const developmentPort = __DEV__ && process.env.EXPO_PUBLIC_DEV_SERVER_PORT;

export const DEFAULT_SERVER_URL = developmentPort ? `http://${location.hostname}:${developmentPort}` : location.origin;
/** The web app belongs to the server that served it. */
export const CAN_CHANGE_SERVER = false;
