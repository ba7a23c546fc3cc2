// Stand-ins for what only a phone has. Everything else, the server included, is real.
import { WebSocket } from 'ws';

globalThis.WebSocket = WebSocket;

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => void values.set(key, value) };
});

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.', regionCode: 'US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
}));

jest.mock('expo-camera', () => {
  const request = jest.fn(async () => ({ granted: true }));
  return { CameraView: 'CameraView', useCameraPermissions: () => [null, request] };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
}));

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: async () => ({ uri: 'file:///receipt.pdf' }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
});
