import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const canUnlock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** By face, finger or the device's passcode. */
export const unlock = async (promptMessage: string) => (await authenticateAsync({ promptMessage })).success;
