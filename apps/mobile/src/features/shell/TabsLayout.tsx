import { Tabs } from 'expo-router/js-tabs';
import { asLayer, TabBar, useIsWide } from '@/ui';
import { useDestinations } from './destinations';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={asLayer}
      backBehavior="history"
      tabBar={() => <PhoneTabBar />}
    />
  );
}

function PhoneTabBar() {
  const tabs = useDestinations();
  return useIsWide() ? null : <TabBar tabs={tabs} />;
}
