import type { Connection } from '@retail-merchant/client';
import type { SignedIn } from '@retail-merchant/core/accounts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { privateStorage } from '@/device/private-storage';
import { DEFAULT_SERVER_URL } from '@/device/server-address';

interface Session {
  /** Set only where the person has picked another server than the build's own. */
  chosenServerUrl?: string | undefined;
  account?: SignedIn | undefined;
  storeId?: string | undefined;
  /** This device asks for a face, finger or passcode before refunds and staff. */
  asksToUnlock?: boolean;
}

export const useSession = create<Session>()(
  persist(() => ({}), { name: 'session', version: 1, storage: createJSONStorage(() => privateStorage) }),
);

const serverUrlOf = (session: Session) => session.chosenServerUrl ?? DEFAULT_SERVER_URL;
export const useServerUrl = () => useSession(serverUrlOf);

export function currentConnection(): Connection {
  const session = useSession.getState();
  return { serverUrl: serverUrlOf(session), token: session.account?.token, storeId: session.storeId };
}

export const startSession = (account: SignedIn) => useSession.setState({ account, storeId: undefined });
export const endSession = () => useSession.setState({ account: undefined, storeId: undefined });
export const chooseStore = (storeId: string) => useSession.setState({ storeId });

/** A token is never sent to another server than the one that issued it. */
export const chooseServer = (chosenServerUrl: string) =>
  useSession.setState({ chosenServerUrl, account: undefined, storeId: undefined });

// With no server to say so, a sign-in that is kept on the device still ends when it expires.
if (Date.parse(useSession.getState().account?.expiresAt ?? '') < Date.now()) endSession();
