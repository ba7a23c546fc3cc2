import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AlertTarget, Notifier } from './notifier-types';

// Loaded at first use, because in Expo Go on Android merely importing it complains about push.
const load = () => import('expo-notifications');

/** Android's, which app.json names for pushed alerts too. */
const CHANNEL = 'default';

export const notifier: Notifier = {
  async permission() {
    const { status, canAskAgain } = await (await load()).getPermissionsAsync();
    // From Android 13 on, a permission that was never asked for is reported as denied.
    return status !== 'granted' && canAskAgain ? 'undetermined' : status;
  },

  async ask() {
    const notifications = await load();
    // Android asks only once the app has a channel.
    await notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Alerts',
      importance: notifications.AndroidImportance.HIGH,
    });
    await notifications.requestPermissionsAsync();
  },

  async show({ title, body, target }) {
    const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
    await (await load()).scheduleNotificationAsync({ content: { title, body, data: { ...target } }, trigger });
  },

  onTap(open) {
    const listening = load().then((notifications) => {
      function take(response: ReturnType<typeof notifications.getLastNotificationResponse>) {
        if (!response) return;
        notifications.clearLastNotificationResponse();
        open(response.notification.request.content.data as unknown as AlertTarget);
      }
      // The tap that started the app came before anyone was listening.
      take(notifications.getLastNotificationResponse());
      return notifications.addNotificationResponseReceivedListener(take);
    });
    return () => void listening.then((subscription) => subscription.remove());
  },

  async pushToken() {
    const { projectId } = (Constants.expoConfig?.extra?.eas ?? {}) as { projectId?: string };
    if (!projectId || (Platform.OS === 'android' && isRunningInExpoGo())) return null;
    return (await (await load()).getExpoPushTokenAsync({ projectId })).data;
  },
};
