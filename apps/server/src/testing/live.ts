import { connectLive, type Connection } from '@retail-merchant/client';
import type { Topic } from '@retail-merchant/core';
import { expect, onTestFinished } from 'vitest';
import { WebSocket as NodeWebSocket } from 'ws';

/** Opens the app's own live connection, and records what it hears. Resolves once it is confirmed or refused. */
export async function overhear({ serverUrl, token = '', storeId = '' }: Connection, path?: string) {
  const heard = { topics: new Set<Topic>(), messages: 0, connections: 0, refused: false };
  const hangUp = connectLive(
    { serverUrl, token, storeId, path },
    {
      onConnected: () => void (heard.connections += 1),
      onDisconnected: () => undefined,
      onRefused: () => void (heard.refused = true),
      onTopics(topics) {
        heard.messages += 1;
        for (const topic of topics) heard.topics.add(topic);
      },
    },
    NodeWebSocket as unknown as typeof WebSocket,
  );
  onTestFinished(hangUp);
  await expect.poll(() => heard.connections > 0 || heard.refused).toBe(true);
  return heard;
}
