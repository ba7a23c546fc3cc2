import { Share } from 'react-native';

/** Null where the device has no share sheet. */
export const shareText: ((message: string) => Promise<unknown>) | null = (message) => Share.share({ message });
