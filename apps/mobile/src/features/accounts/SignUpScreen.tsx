import { contract } from '@retail-merchant/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { callServer, startSession } from '@/data';
import { DEVICE_NAME } from '@/device/name';
import { Button, FormText, Notice, useSavingForm, VERBATIM } from '@/ui';
import { AppleSignIn } from './AppleSignIn';
import { Doorway } from './Doorway';

export function SignUpScreen() {
  return (
    <SignUpForm>
      <Button kind="quiet" label="Have an account? Sign in" onPress={() => router.replace('/sign-in')} />
    </SignUpForm>
  );
}

interface SignUpFormProps {
  invitation?: { inviteCode: string; email: string; summary: string };
  /** Other ways in. */
  children: ReactNode;
}

export function SignUpForm({ invitation, children }: SignUpFormProps) {
  // The invitation's screen stays open to signed-in people, so it has to be left by hand.
  const onDone = invitation && (() => router.replace('/sign-in'));
  const form = useSavingForm({
    schema: contract['auth.signUp'].input,
    initial: { name: '', email: invitation?.email ?? '', password: '', device: DEVICE_NAME },
    async save(details) {
      const account = await callServer('auth.signUp', { ...details, inviteCode: invitation?.inviteCode });
      onDone?.();
      startSession(account);
    },
  });
  const { control, submit } = form;
  const others = (
    <>
      <AppleSignIn inviteCode={invitation?.inviteCode} onDone={onDone} />
      {children}
    </>
  );
  return (
    <Doorway title="Sign up" form={form} others={others}>
      <Notice tone="accent">{invitation?.summary}</Notice>
      <FormText
        control={control}
        name="name"
        label="Your name"
        hint="Optional. It stands beside your sales and counts."
        autoComplete="name"
      />
      <FormText control={control} name="email" label="Email" inputMode="email" autoComplete="email" {...VERBATIM} />
      <FormText
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secureTextEntry
        autoComplete="new-password"
        {...VERBATIM}
        onSubmitEditing={submit}
      />
    </Doorway>
  );
}
