import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState } from 'react';
import { setAsksToUnlock, useAnswer, useCommand, useList, useSession } from '@/data';
import { deviceLocale } from '@/device/locale';
import { canUnlock } from '@/device/unlock';
import { Button, IconButton, ListRow, Loaded, Page, Pill, Screen, Section, toastFailure, Toggle } from '@/ui';
import { DeleteSheet, PasswordSheet } from './account-sheets';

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
