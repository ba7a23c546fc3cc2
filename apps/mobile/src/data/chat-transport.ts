import { connectLive } from '@retail-merchant/client';
import { chatPath } from '@retail-merchant/core/chat';
import { useEffect, useState } from 'react';
import { refresh } from './cache';
import { currentConnection } from './session';

/** Says when a conversation has changed. Its history always comes from the server's database. */
export interface ChatTransport {
  /** Gives a function to hang up. */
  open(conversationId: string, listener: { onChange(): void; onConnection(isConnected: boolean): void }): () => void;
}

const socketTransport: ChatTransport = {
  open(conversationId, { onChange, onConnection }) {
    const { serverUrl, token = '', storeId = '' } = currentConnection();
    return connectLive(
      { serverUrl, token, storeId, path: chatPath(conversationId) },
      {
        onTopics: onChange,
        onRefused: onChange,
        onConnected: () => onConnection(true),
        onDisconnected: () => onConnection(false),
      },
    );
  },
};

/** Keeps an open thread current. Undefined until the first try at connecting has ended one way or the other. */
export function useThreadConnection(conversationId: string, transport = socketTransport): boolean | undefined {
  const [isConnected, setConnected] = useState<boolean>();
  useEffect(
    () =>
      transport.open(conversationId, {
        onChange: () => refresh('thread'),
        // Each failed try reloads the history too, which stands in for the socket while it is down.
        onConnection(isUp) {
          setConnected(isUp);
          refresh('thread');
        },
      }),
    [conversationId, transport],
  );
  return isConnected;
}
