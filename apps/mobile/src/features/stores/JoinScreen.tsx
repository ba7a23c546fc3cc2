import { contract } from '@retail-merchant/core';
import { router, useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { callServer, openNewStore, useAnswer, useCommand, useSession } from '@/data';
import { Button, Empty, FormText, Loading, Notice, Page, useSavingForm, VERBATIM, Welcome } from '@/ui';
import { SignInForm, SignUpForm } from '../accounts';

const leave = <Button kind="quiet" label="Not now" onPress={() => router.dismissTo('/')} />;

/** Where an invitation's link leads. Without a link, its code is typed. */
export function JoinScreen() {
  const { '#': inviteCode } = useLocalSearchParams<{ '#'?: string }>();
  const invitation = useAnswer('invitations.get', { inviteCode: inviteCode ?? '' }, { enabled: !!inviteCode });
  const isSignedIn = useSession((session) => !!session.account);
  const [hasAccount, setHasAccount] = useState(false);

  if (!inviteCode || (invitation.error && !invitation.data)) return <CodeForm failure={invitation.error?.message} />;
  if (!invitation.data) return <Loading />;
  const { storeName, roleName, email } = invitation.data;
  const summary = `You are invited to ${storeName} as ${roleName}.`;
  if (isSignedIn) return <Accept inviteCode={inviteCode} storeName={storeName} summary={summary} />;
  const toggle = (
    <Button
      kind="quiet"
      label={hasAccount ? 'New here? Create an account' : 'Have an account? Sign in'}
      onPress={() => setHasAccount(!hasAccount)}
    />
  );
  return hasAccount ? (
    <SignInForm>{toggle}</SignInForm>
  ) : (
    <SignUpForm invitation={{ inviteCode, email, summary }}>{toggle}</SignUpForm>
  );
}

function CodeForm({ failure: linkFailure }: { failure: string | undefined }) {
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['invitations.get'].input,
    initial: { inviteCode: '' },
    async save(typed) {
      // The whole link may have been pasted.
      const inviteCode = typed.inviteCode.slice(typed.inviteCode.indexOf('#') + 1).replace(/\s/g, '');
      await callServer('invitations.get', { inviteCode });
      router.setParams({ '#': inviteCode });
    },
  });
  return (
    <Welcome title="Join a store">
      <Page>
        <FormText
          control={control}
          name="inviteCode"
          label="Invitation code"
          {...VERBATIM}
          autoCapitalize="characters"
          onSubmitEditing={submit}
        />
        <Notice>{failure ?? linkFailure}</Notice>
        <Button label="Continue" busy={isSaving} onPress={submit} />
        {leave}
      </Page>
    </Welcome>
  );
}

function Accept({ inviteCode, storeName, summary }: { inviteCode: string; storeName: string; summary: string }) {
  const accept = useCommand('invitations.accept');
  async function join() {
    await openNewStore((await accept.run({ inviteCode })).storeId);
    router.dismissTo('/');
  }
  return (
    <Welcome title="Join a store">
      <Empty icon={Store} title={storeName} hint={summary}>
        <Notice>{accept.failure}</Notice>
        <Button label="Join" busy={accept.isRunning} onPress={() => join().catch(() => undefined)} />
        {leave}
      </Empty>
    </Welcome>
  );
}
