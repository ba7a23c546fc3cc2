import { connectLive } from '@retail-merchant/client';
import { useEffect, useRef } from 'react';
import { refresh } from './cache';
import { useToday } from './clock';
import { useServerUrl, useSession } from './session';

const POLL_MS = 5000;

/** Keeps the open store's screens current: by its socket, and by polling while that is down. */
export function useLiveUpdates() {
  const serverUrl = useServerUrl();
  const { account, storeId } = useSession();
  const token = account?.token;

  // No event says that "today" has moved on, and a till stays open overnight.
  const today = useToday();
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current !== today) refresh('everything');
    shownDay.current = today;
  }, [today]);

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
