import { contract } from '@retail-merchant/core';
import { router } from 'expo-router';
import { callServer, startSession } from '@/data';
import { FormText, useSavingForm, VERBATIM } from '@/ui';
import { Doorway } from './Doorway';

export function SignUpScreen() {
  const form = useSavingForm({
    schema: contract['auth.signUp'].input,
    initial: { name: '', email: '', password: '' },
    save: async (account) => startSession(await callServer('auth.signUp', account)),
  });
  const { control, submit } = form;
  return (
    <Doorway
      title="Sign up"
      form={form}
      other={{ label: 'Have an account? Sign in', onPress: () => router.replace('/sign-in') }}
    >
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
