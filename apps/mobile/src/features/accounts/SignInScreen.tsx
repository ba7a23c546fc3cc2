import { contract } from '@retail-merchant/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { callServer, startSession } from '@/data';
import { DEVICE_NAME } from '@/device/name';
import { Button, FormText, useSavingForm, VERBATIM } from '@/ui';
import { AppleSignIn, useAuthOptions } from './AppleSignIn';
import { Doorway } from './Doorway';

export function SignInScreen() {
  return (
    <SignInForm>
      {!useAuthOptions()?.needsInvitation && (
        <Button kind="quiet" label="New here? Create an account" onPress={() => router.replace('/sign-up')} />
      )}
      <Button kind="quiet" label="I have an invitation" onPress={() => router.push('/join')} />
    </SignInForm>
  );
}

/** The children are other ways in. */
export function SignInForm({ children }: { children: ReactNode }) {
  const form = useSavingForm({
    schema: contract['auth.signIn'].input,
    initial: { email: '', password: '', device: DEVICE_NAME },
    save: async (credentials) => startSession(await callServer('auth.signIn', credentials)),
  });
  const { control, submit } = form;
  const others = (
    <>
      <AppleSignIn />
      <Button kind="quiet" label="Forgot your password?" onPress={() => router.push('/forgot')} />
      {children}
    </>
  );
  return (
    <Doorway title="Sign in" form={form} others={others}>
      <FormText
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        {...VERBATIM}
        onSubmitEditing={() => form.form.setFocus('password')}
      />
      <FormText
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        {...VERBATIM}
        onSubmitEditing={submit}
      />
    </Doorway>
  );
}
