import { callServer, startSession, useAnswer, useServerUrl } from '@/data';
import { AppleButton } from '@/device/AppleButton';
import { DEVICE_NAME } from '@/device/name';
import { toastFailure } from '@/ui';

export const useAuthOptions = () => useAnswer('auth.options', {}, { enabled: useServerUrl() !== '' }).data;

export function AppleSignIn({
  inviteCode,
  onDone,
}: {
  inviteCode?: string | undefined;
  onDone?: (() => void) | undefined;
}) {
  if (!useAuthOptions()?.appleSignIn) return null;
  return (
    <AppleButton
      onFailure={toastFailure}
      onIdentity={async (identity) => {
        const account = await callServer('auth.signInWithApple', { ...identity, inviteCode, device: DEVICE_NAME });
        onDone?.();
        startSession(account);
      }}
    />
  );
}
