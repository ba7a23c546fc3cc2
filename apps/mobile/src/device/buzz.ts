import * as Haptics from 'expo-haptics';

/** Felt, where the device can: a scan was counted, or something was refused. */
export function buzz(outcome: 'success' | 'error' = 'success') {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(outcome === 'success' ? Success : Error).catch(() => undefined);
}
