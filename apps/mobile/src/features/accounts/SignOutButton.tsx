import { countOf } from '@retail-merchant/core/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { use } from 'react';
import { CurrentDevice, endSession, useCommand } from '@/data';
import { Button, confirm } from '@/ui';

export function SignOutButton() {
  const signOut = useCommand('auth.signOut');
  const device = use(CurrentDevice);
  async function leave() {
    const unsent = device?.useEntries.getState().filter(({ state }) => state !== 'sent').length ?? 0;
    const kept = 'It stays on this device, and is sent when you sign in here again.';
    if (
      unsent > 0 &&
      !(await confirm({
        title: `Sign out with ${countOf(unsent, 'item')} unsent?`,
        message: kept,
        yes: 'Sign out anyway',
      }))
    )
      return;
    const isRevoked = await signOut.run({}).then(
      () => true,
      () => false,
    );
    const message = 'The server cannot be reached, so it will not know that this session has ended.';
    if (isRevoked || (await confirm({ title: 'Sign out on this device?', message, yes: 'Sign out' }))) endSession();
  }
  return <Button kind="quiet" icon={LogOut} label="Sign out" busy={signOut.isRunning} onPress={leave} />;
}
