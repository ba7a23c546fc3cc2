import { ANY_FLAG } from '@retail-merchant/core/access';
import type { Notification } from '@retail-merchant/core/notifications';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useAnswer, useCan } from '@/data';
import { notifier } from '@/device/notifier';
import { IconButton, toast } from '@/ui';
import { openNotification } from './kinds';
import { useDeviceAlerts, useDeviceAlertsCheck } from './permission';

const useUnread = () => useAnswer('notifications.unread', {}, { enabled: useCan()(ANY_FLAG) }).data;

export function AlertsButton() {
  const unread = useUnread();
  if (!useCan()(ANY_FLAG)) return null;
  return <IconButton label="Alerts" icon={Bell} badge={unread?.count} onPress={() => router.navigate('/alerts')} />;
}

function announce({ title, body, storeId, kind, refId }: Notification) {
  const target = { storeId, kind, refId };
  if (AppState.currentState !== 'background')
    return toast({ tone: 'accent', title, body, onPress: () => openNotification(target) });
  // A phone that is pushed to would otherwise hear of it twice.
  const { permission, isPushedTo } = useDeviceAlerts.getState();
  if (permission === 'granted' && !isPushedTo) notifier.show({ title, body, target }).catch(() => undefined);
}

/** Shows each alert that arrives while the app is open. Those that were waiting already are only counted. */
export function LiveAlerts() {
  const unread = useUnread();
  useDeviceAlertsCheck();
  useEffect(() => notifier.onTap(openNotification), []);
  const seenThroughId = useRef<string>(undefined);
  useEffect(() => {
    if (!unread) return;
    const { newest } = unread;
    seenThroughId.current ??= newest?.id ?? '';
    if (!newest || newest.id <= seenThroughId.current) return;
    seenThroughId.current = newest.id;
    announce(newest);
  }, [unread]);
  return null;
}
