import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CurrentMembership, queryClient, useMemberships, useSession } from '@/data';
import { Backdrop, DialogHost, Loading, ToastHost, useStackOptions, useTypeface } from '@/ui';
import { UnreachableScreen } from '../accounts';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const hasTypeface = useTypeface();
  useEffect(() => {
    if (hasTypeface) SplashScreen.hide();
  }, [hasTypeface]);
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="light" />
      <Backdrop>
        {hasTypeface && <Entrance />}
        <DialogHost />
        <ToastHost />
      </Backdrop>
    </QueryClientProvider>
  );
}

/** Leads to sign-in, to Create Store or into the store, by who is here. */
function Entrance() {
  const isSignedIn = useSession((session) => !!session.account);
  const { query, current, isKnown } = useMemberships();
  const screenOptions = useStackOptions();
  // A failure is remembered while the retry runs, so that the screen does not flash.
  if (!isKnown)
    return query.errorUpdateCount > 0 ? (
      <UnreachableScreen retry={query.refetch} isRetrying={query.isFetching} />
    ) : (
      <Loading />
    );
  return (
    <CurrentMembership value={current}>
      <Stack screenOptions={screenOptions}>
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
    </CurrentMembership>
  );
}
