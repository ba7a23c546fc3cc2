import { Stack } from 'expo-router';
import { use } from 'react';
import {
  CurrentDevice,
  CurrentMembership,
  useForgetOnRoleChange,
  useAnswer,
  useCan,
  useLiveUpdates,
  useMembership,
  useOpenDevice,
} from '@/data';
import { asLayer, Column, Row, ScreenExtras, SideBar, useIsWide, useStackOptions } from '@/ui';
import { ChatButton } from '../chat';
import { AlertsButton, LiveAlerts } from '../notifications';
import { ConnectionBanner } from '../offline';
import { useDestinations } from './destinations';

const EXTRAS = {
  banner: <ConnectionBanner />,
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
  const device = useOpenDevice(useMembership());
  return (
    <CurrentDevice value={device}>
      <ScreenExtras value={EXTRAS}>
        <LiveAlerts />
        <KeptOffers />
        <Row grow align="stretch">
          {useIsWide() && <StoreSideBar />}
          <Column grow role="main">
            <Stack screenOptions={useStackOptions()} screenLayout={asLayer} />
          </Column>
        </Row>
      </ScreenExtras>
    </CurrentDevice>
  );
}

/** The till must have its offers even if it is first opened with no connection. */
function KeptOffers() {
  useAnswer('promotions.forTill', {}, { enabled: useCan()('orders') });
  return null;
}

function StoreSideBar() {
  const { store, member } = useMembership();
  return <SideBar title={store.name} subtitle={member.name} tabs={useDestinations()} actions={EXTRAS.mainActions} />;
}
