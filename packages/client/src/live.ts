import {
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_REFUSED,
  type LiveHello,
  type LiveMessage,
  type Topic,
} from '@retail-merchant/core';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
const SILENCE_LIMIT_MS = LIVE_HEARTBEAT_MS + 10_000;

export interface LiveListener {
  /** Anything may have changed while the socket was down. */
  onConnected(): void;
  onDisconnected(): void;
  onTopics(topics: Topic[]): void;
  /** The session has ended or the member was removed. */
  onRefused(): void;
}

/** Keeps a store's or a conversation's socket open, reconnecting with backoff, until the returned function is called. */
export function connectLive(
  { serverUrl, path = LIVE_PATH, ...hello }: LiveHello & { serverUrl: string; path?: string },
  listener: LiveListener,
  Socket: typeof WebSocket = WebSocket,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function after(milliseconds: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  }

  function hangUp() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    hangUp();
    // With jitter, so that a restarted server is not met by every till at once.
    after(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2), connect);
    listener.onDisconnected();
  }

  function connect() {
    let confirmed = false;
    socket = new Socket(serverUrl.replace(/^http/, 'ws') + path);
    // A link that has died quietly never closes, so silence counts as closing.
    after(SILENCE_LIMIT_MS, reconnect);
    socket.onerror = () => undefined;
    socket.onopen = () => socket.send(JSON.stringify(hello));
    socket.onmessage = ({ data }) => {
      after(SILENCE_LIMIT_MS, reconnect);
      if (!confirmed) {
        [confirmed, failures] = [true, 0];
        listener.onConnected();
      }
      const { topics } = JSON.parse(String(data)) as LiveMessage;
      if (topics.length > 0) listener.onTopics(topics);
    };
    socket.onclose = ({ code }) => {
      reconnect();
      if (code > LIVE_REFUSED) listener.onRefused();
    };
  }

  connect();
  return hangUp;
}
