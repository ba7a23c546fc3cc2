import type { DeviceStorage } from '@retail-merchant/client';
import Storage from 'expo-sqlite/kv-store';

export const deviceStorage: DeviceStorage = Storage;
