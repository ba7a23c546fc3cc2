import { contract } from '@retail-merchant/core';
import { router } from 'expo-router';
import { callServer, startSession } from '@/data';
import { FormText, useSavingForm, VERBATIM } from '@/ui';
import { Doorway } from './Doorway';

export function SignInScreen() {
  const form = useSavingForm({
    schema: contract['auth.signIn'].input,
    initial: { email: '', password: '' },
    save: async (credentials) => startSession(await callServer('auth.signIn', credentials)),
  });
  const { control, submit } = form;
  return (
    <Doorway
      title="Sign in"
      form={form}
      other={{ label: 'New here? Create an account', onPress: () => router.replace('/sign-up') }}
    >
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
