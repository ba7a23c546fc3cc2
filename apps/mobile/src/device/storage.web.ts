import type { DeviceStorage } from '@retail-merchant/client';
import { del, get, keys, set } from 'idb-keyval';

// Asks the browser not to evict unsent sales when the disk runs low. It may decline.
void navigator.storage?.persist?.();

export const deviceStorage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
