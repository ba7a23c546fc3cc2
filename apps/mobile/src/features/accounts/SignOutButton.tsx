import LogOut from 'lucide-react-native/icons/log-out';
import { endSession, useCommand } from '@/data';
import { Button, confirm } from '@/ui';

export function SignOutButton() {
  const signOut = useCommand('auth.signOut');
  async function leave() {
    const isRevoked = await signOut.run({}).then(
      () => true,
      () => false,
    );
    const message = 'The server cannot be reached, so it will not know that this session has ended.';
    if (isRevoked || (await confirm({ title: 'Sign out on this device?', message, yes: 'Sign out' }))) endSession();
  }
  return <Button kind="quiet" icon={LogOut} label="Sign out" busy={signOut.isRunning} onPress={leave} />;
}
