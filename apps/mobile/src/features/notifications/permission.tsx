import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { callServer } from '@/data';
import { openSettings } from '@/device/links';
import { notifier } from '@/device/notifier';
import type { Notifier } from '@/device/notifier-types';
import { Button, Column, ListRow, Notice, Section } from '@/ui';

export const useDeviceAlerts = create<{
  permission?: Awaited<ReturnType<Notifier['permission']>>;
  isPushedTo?: boolean;
}>(() => ({}));

async function checkDevice() {
  const permission = await notifier.permission();
  useDeviceAlerts.setState({ permission });
  const token = permission === 'granted' && (await notifier.pushToken());
  if (!token) return;
  await callServer('notifications.registerPhone', { token });
  useDeviceAlerts.setState({ isPushedTo: true });
}

/** Looks again whenever the app comes back, since the permission is changed outside it. A failure waits for then too. */
export function useDeviceAlertsCheck() {
  useEffect(() => {
    const check = () => void checkDevice().catch(() => undefined);
    check();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => subscription.remove();
  }, []);
}

export function AlertPermissionBanner() {
  const { permission } = useDeviceAlerts();
  if (permission === 'undetermined') {
    return (
      <Section rows>
        <ListRow
          icon={Bell}
          title="Turn on notifications"
          subtitle="Hear of orders and messages while the app is out of sight"
          onPress={() =>
            notifier
              .ask()
              .then(checkDevice)
              .catch(() => undefined)
          }
        />
      </Section>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Column>
      <Notice tone="warning" icon={BellOff}>
        {`Notifications are off, so alerts show only in the app. Allow them in ${openSettings ? 'Settings' : 'your browser’s site settings'}.`}
      </Notice>
      {openSettings && <Button kind="quiet" label="Open Settings" onPress={openSettings} />}
    </Column>
  );
}
