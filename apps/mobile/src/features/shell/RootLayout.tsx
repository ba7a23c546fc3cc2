import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { CurrentMembership, persistOptions, queryClient, refresh, useMemberships, useSession } from '@/data';
import { makeInstallable } from '@/device/installable';
import { asLayer, Backdrop, Cover, Loading, Overlays, toast, useStackOptions, useTypeface } from '@/ui';
import { UnreachableScreen } from '../accounts';

void SplashScreen.preventAutoHideAsync();
makeInstallable((restart) =>
  toast({ tone: 'accent', title: 'A new version is ready', body: 'Tap to restart with it', onPress: restart }),
);

export function RootLayout() {
  const hasTypeface = useTypeface();
  useEffect(() => {
    if (hasTypeface) SplashScreen.hide();
  }, [hasTypeface]);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => refresh('everything')}
    >
      <StatusBar style="light" />
      <Backdrop>
        <Overlays>{hasTypeface && <Entrance />}</Overlays>
      </Backdrop>
    </PersistQueryClientProvider>
  );
}

/** Leads to sign-in, to Create Store or into the store, by who is here. */
function Entrance() {
  const { query, current, isKnown } = useMemberships();
  const isSignedIn = useSession((session) => !!session.account) && isKnown;
  const screenOptions = useStackOptions();
  // The navigator starts only once it can tell which screens are open to this person, or it would drop their URL.
  const [hasStarted, setStarted] = useState(false);
  if (isKnown && !hasStarted) setStarted(true);
  // A failure is remembered while the retry runs, so that the screen does not flash.
  const waiting = !isKnown && (
    <Cover>
      {query.errorUpdateCount > 0 ? (
        <UnreachableScreen retry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <Loading />
      )}
    </Cover>
  );
  if (!hasStarted) return waiting;
  return (
    <CurrentMembership value={current}>
      <Stack screenOptions={screenOptions} screenLayout={asLayer}>
        <Stack.Protected guard={!!current}>
          <Stack.Screen name="(store)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="forgot" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !current}>
          <Stack.Screen name="create-store" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="account" />
        </Stack.Protected>
      </Stack>
      {waiting}
    </CurrentMembership>
  );
}
