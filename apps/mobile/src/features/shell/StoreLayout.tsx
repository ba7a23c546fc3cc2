import { Stack } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use } from 'react';
import { CurrentMembership, useForgetOnRoleChange, useIsOnline, useLiveUpdates, useMembership } from '@/data';
import { Column, Notice, Row, ScreenExtras, SideBar, useIsWide, useStackOptions } from '@/ui';
import { ChatButton } from '../chat';
import { AlertsButton, LiveAlerts } from '../notifications';
import { useDestinations } from './destinations';

const EXTRAS = {
  banner: <OfflineBanner />,
  mainActions: (
    <>
      <ChatButton />
      <AlertsButton />
    </>
  ),
};

export function StoreLayout() {
  const membership = use(CurrentMembership);
  // Keyed, so that nothing of one store's screens lives on in another's.
  return membership ? <OpenStore key={membership.store.id} /> : null;
}

function OpenStore() {
  useLiveUpdates();
  useForgetOnRoleChange();
  return (
    <ScreenExtras value={EXTRAS}>
      <LiveAlerts />
      <Row grow align="stretch">
        {useIsWide() && <StoreSideBar />}
        <Column grow role="main">
          <Stack screenOptions={useStackOptions()} />
        </Column>
      </Row>
    </ScreenExtras>
  );
}

function StoreSideBar() {
  const { store, member } = useMembership();
  return <SideBar title={store.name} subtitle={member.name} tabs={useDestinations()} actions={EXTRAS.mainActions} />;
}

function OfflineBanner() {
  return (
    <Notice banner tone="warning" icon={CloudOff}>
      {!useIsOnline() && 'Offline. What you see may be out of date.'}
    </Notice>
  );
}
