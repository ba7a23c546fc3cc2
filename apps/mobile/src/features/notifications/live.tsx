import { ANY_FLAG } from '@retail-merchant/core/access';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useRef } from 'react';
import { useAnswer, useCan } from '@/data';
import { IconButton, toast } from '@/ui';
import { openNotification } from './kinds';

const useUnread = () => useAnswer('notifications.unread', {}, { enabled: useCan()(ANY_FLAG) }).data;

export function AlertsButton() {
  const unread = useUnread();
  if (!useCan()(ANY_FLAG)) return null;
  return <IconButton label="Alerts" icon={Bell} badge={unread?.count} onPress={() => router.navigate('/alerts')} />;
}

/** Shows each alert that arrives while the app is open. Those that were waiting already are only counted. */
export function LiveAlerts() {
  const unread = useUnread();
  const seenThroughId = useRef<string>(undefined);
  useEffect(() => {
    if (!unread) return;
    const { newest } = unread;
    seenThroughId.current ??= newest?.id ?? '';
    if (!newest || newest.id <= seenThroughId.current) return;
    seenThroughId.current = newest.id;
    toast({ tone: 'accent', title: newest.title, body: newest.body, onPress: () => openNotification(newest) });
  }, [unread]);
  return null;
}
