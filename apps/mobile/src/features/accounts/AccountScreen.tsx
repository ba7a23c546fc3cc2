import { contract } from '@retail-merchant/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState } from 'react';
import { endSession, setAsksToUnlock, useAnswer, useCommand, useList, useSession } from '@/data';
import { deviceLocale } from '@/device/locale';
import { canUnlock } from '@/device/unlock';
import {
  Button,
  FormText,
  IconButton,
  ListRow,
  Loaded,
  Notice,
  Page,
  Pill,
  Screen,
  Section,
  Sheet,
  Text,
  toast,
  toastFailure,
  Toggle,
  useSavingForm,
  VERBATIM,
} from '@/ui';

export function AccountScreen() {
  const account = useAnswer('account.get', {});
  const [sheet, setSheet] = useState<'password' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <Screen title="Your account" subtitle={account.data?.email} back="/more">
      <Loaded from={account}>
        {({ hasPassword }) => (
          <Page>
            <Section rows>
              <ListRow
                icon={KeyRound}
                title={hasPassword ? 'Change password' : 'Set a password'}
                onPress={() => setSheet('password')}
              />
            </Section>
            <UnlockSetting />
            <Devices />
            <Button kind="quietDanger" label="Delete account" onPress={() => setSheet('delete')} />
            {sheet === 'password' && <PasswordSheet hasPassword={hasPassword} onClose={close} />}
            {sheet === 'delete' && <DeleteSheet hasPassword={hasPassword} onClose={close} />}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

function UnlockSetting() {
  const asksToUnlock = useSession((session) => session.asksToUnlock ?? false);
  const [isPossible, setPossible] = useState(false);
  useEffect(() => void canUnlock().then(setPossible), []);
  if (!isPossible) return null;
  return (
    <Section title="This device">
      <Toggle
        label="Unlock for refunds and staff"
        hint="Asks for your face, finger or passcode first."
        value={asksToUnlock}
        onChange={(asks) => void setAsksToUnlock(asks)}
      />
    </Section>
  );
}

function Devices() {
  const devices = useList('account.devices', {});
  const signOut = useCommand('account.signOutDevice');
  return (
    <Section title="Signed in on" rows>
      <Loaded from={devices}>
        {(all) =>
          all.map(({ id, device, createdAt, isCurrent }) => (
            <ListRow
              key={id}
              title={device || 'Unnamed device'}
              subtitle={`Since ${new Date(createdAt).toLocaleDateString(deviceLocale.tag, { dateStyle: 'medium' })}`}
              trailing={
                isCurrent ? (
                  <Pill tone="accent" label="This device" />
                ) : (
                  <IconButton
                    label={`Sign out ${device || 'this one'}`}
                    icon={LogOut}
                    ink="danger"
                    onPress={() => signOut.run({ id }).catch(toastFailure)}
                  />
                )
              }
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

interface AccountSheetProps {
  hasPassword: boolean;
  onClose(): void;
}

const CURRENT_PASSWORD = {
  name: 'currentPassword',
  label: 'Current password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  ...VERBATIM,
} as const;

function PasswordSheet({ hasPassword, onClose }: AccountSheetProps) {
  const change = useCommand('account.changePassword');
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['account.changePassword'].input,
    initial: { currentPassword: '', password: '' },
    async save(passwords) {
      await change.run(passwords);
      toast({ title: 'Your password is changed' });
      onClose();
    },
  });
  return (
    <Sheet
      title="Password"
      onClose={onClose}
      footer={<Button label="Save password" busy={isSaving} onPress={submit} />}
    >
      {hasPassword && <FormText control={control} {...CURRENT_PASSWORD} />}
      <FormText
        control={control}
        name="password"
        label="New password"
        hint="Your other devices will be signed out."
        secureTextEntry
        autoComplete="new-password"
        {...VERBATIM}
      />
      <Notice>{failure}</Notice>
    </Sheet>
  );
}

function DeleteSheet({ hasPassword, onClose }: AccountSheetProps) {
  const remove = useCommand('account.delete');
  const { control, submit, isSaving, failure } = useSavingForm({
    schema: contract['account.delete'].input,
    initial: { currentPassword: '' },
    save: (confirmation) => remove.run(confirmation).then(endSession),
  });
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={<Button kind="danger" label="Delete for good" busy={isSaving} onPress={submit} />}
    >
      <Text ink="muted">
        You leave every store, and your sales there are shown under “Former member”. A store that has only you is
        closed, and nobody can open it again.
      </Text>
      {hasPassword && <FormText control={control} {...CURRENT_PASSWORD} />}
      <Notice>{failure}</Notice>
    </Sheet>
  );
}
