import Bell from 'lucide-react-native/icons/bell';
import { useClock, useCommand, useList } from '@/data';
import { Button, Empty, ListRow, PagedList, Pill, Screen, toastFailure } from '@/ui';
import { KINDS, openNotification } from './kinds';

export function AlertsScreen() {
  const { age } = useClock();
  const alerts = useList('notifications.list', {});
  const markRead = useCommand('notifications.markRead');
  const newest = alerts.data?.[0];
  const footer = newest && !newest.read && (
    <Button
      kind="secondary"
      label="Mark all as read"
      busy={markRead.isRunning}
      onPress={() => markRead.run({ throughId: newest.id }).catch(toastFailure)}
    />
  );
  return (
    <Screen title="Alerts" back="/" footer={footer}>
      <PagedList
        from={alerts}
        keyOf={(alert) => alert.id}
        empty={
          <Empty
            icon={Bell}
            title="No alerts"
            hint="Low stock, new orders, returns and messages show up here as they happen."
          />
        }
        row={(alert) => (
          <ListRow
            icon={KINDS[alert.kind].icon}
            title={alert.title}
            subtitle={`${alert.body} · ${age(alert.createdAt)}`}
            trailing={!alert.read && <Pill label="New" tone="accent" />}
            onPress={() => openNotification(alert)}
          />
        )}
      />
    </Screen>
  );
}
