import { contract } from '@retail-merchant/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { callServer, startSession, useMemberships } from '@/data';
import { DEVICE_NAME } from '@/device/name';
import { Button, Empty, FormText, Notice, toast, useSavingForm, VERBATIM, Welcome } from '@/ui';
import { useAuthOptions } from './AppleSignIn';
import { Doorway } from './Doorway';

const backToSignIn = <Button kind="quiet" label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />;

export function ForgotScreen() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useSavingForm({
    schema: contract['auth.requestReset'].input,
    initial: { email: '' },
    async save(request) {
      await callServer('auth.requestReset', request);
      setSentTo(request.email);
    },
  });
  if (useAuthOptions()?.sendsEmail === false) {
    return (
      <Welcome title="Reset password">
        <Empty
          icon={KeyRound}
          title="This server sends no email"
          hint="Ask whoever runs it for a link. They make one with “retail-merchant reset-password” and your email address."
        >
          {backToSignIn}
        </Empty>
      </Welcome>
    );
  }
  return (
    <Doorway title="Reset password" action="Email me a link" form={form} others={backToSignIn}>
      <FormText
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        {...VERBATIM}
        onSubmitEditing={form.submit}
      />
      <Notice tone="success">
        {sentTo && `If ${sentTo} has an account, a link is on its way. It works for an hour.`}
      </Notice>
    </Doorway>
  );
}

export function ResetScreen() {
  const { '#': code = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [isDone, setDone] = useState(false);
  const { isKnown, current } = useMemberships();
  const form = useSavingForm({
    schema: contract['auth.resetPassword'].input.pick({ password: true }),
    initial: { password: '' },
    async save({ password }) {
      const account = await callServer('auth.resetPassword', { code, password, device: DEVICE_NAME });
      toast({ title: 'Your password is changed' });
      startSession(account);
      setDone(true);
    },
  });
  if (isDone && isKnown) return <Redirect href={current ? '/' : '/create-store'} />;
  return (
    <Doorway title="New password" action="Save and sign in" form={form} others={backToSignIn}>
      <FormText
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        secureTextEntry
        autoComplete="new-password"
        {...VERBATIM}
        onSubmitEditing={form.submit}
      />
    </Doorway>
  );
}
