import { connectLive } from '@retail-merchant/client';
import { useEffect } from 'react';
import { refresh } from './cache';
import { useServerUrl, useSession } from './session';

const POLL_MS = 5000;

/** Keeps the open store's screens current: by its socket, and by polling while that is down. */
export function useLiveUpdates() {
  const serverUrl = useServerUrl();
  const { account, storeId } = useSession();
  const token = account?.token;

  useEffect(() => {
    if (!token || !storeId) return;
    let isConnected = false;
    const poll = setInterval(() => isConnected || refresh('everything'), POLL_MS);
    const hangUp = connectLive(
      { serverUrl, token, storeId },
      {
        onTopics: (topics) => refresh(...topics),
        onRefused: () => refresh('access'),
        onConnected() {
          isConnected = true;
          refresh('everything');
        },
        onDisconnected() {
          if (isConnected) refresh('everything');
          isConnected = false;
        },
      },
    );
    return () => {
      clearInterval(poll);
      hangUp();
    };
  }, [serverUrl, token, storeId]);
}
