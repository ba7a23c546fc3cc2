import * as SecureStore from 'expo-secure-store';

/** The keychain or keystore, for a few small values such as the session. */
export const privateStorage = {
  getItem: (key: string) => SecureStore.getItem(key),
  setItem: (key: string, value: string) => SecureStore.setItem(key, value),
  removeItem: (key: string) => SecureStore.deleteItemAsync(key),
};
