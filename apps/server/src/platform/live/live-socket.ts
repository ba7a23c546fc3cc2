import type { WebSocket } from '@fastify/websocket';
import {
  invalid,
  LIVE_HEARTBEAT_MS,
  LIVE_REFUSED,
  liveHello,
  parseOrRefuse,
  Refusal,
  TOPIC_ACCESS,
  type LiveMessage,
  type Topic,
} from '@retail-merchant/core';
import { can } from '@retail-merchant/core/access';
import type { Gate, Reading, StoreReading } from '../pipeline/context';
import type { TopicBus } from './topic-bus';

const HELLO_TIMEOUT_MS = 10_000;
const INTERNAL_ERROR = 1011;
const MAX_UNSENT_BYTES = 64 * 1024;

export interface LiveParts {
  gate: Gate;
  topics: TopicBus;
  reading(): Reading;
}

/** One thing in a store to listen to, in place of the whole store. */
interface Subject {
  id: string;
  admit(context: StoreReading, id: string): Promise<void>;
}

/** Tells one member which topics changed. It carries no data, so permissions stay in the queries. */
export function serveLiveSocket(socket: WebSocket, { gate, topics, reading }: LiveParts, subject?: Subject) {
  const closeFor = (error: unknown) => {
    if (error instanceof Refusal) return socket.close(LIVE_REFUSED + error.status, error.code);
    reading().services.log.error({ err: error }, 'A live socket failed');
    socket.close(INTERNAL_ERROR);
  };
  // A phone that has stopped reading is dropped. It loses nothing, since it refetches when it connects again.
  const dropIfBehind = () => socket.bufferedAmount > MAX_UNSENT_BYTES && socket.terminate();
  // Each ping has been answered with a pong, which waits in the same buffer.
  socket.on('ping', dropIfBehind);
  const impatience = setTimeout(() => closeFor(invalid('No hello arrived.')), HELLO_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(impatience));
  socket.once('message', (hello: Buffer) => {
    clearTimeout(impatience);
    subscribe(hello.toString()).catch(closeFor);
  });

  async function subscribe(hello: string) {
    const { token, storeId } = parseOrRefuse(liveHello, readJson(hello));
    const user = await gate.readToken(reading(), token);
    if (socket.readyState !== socket.OPEN) return;
    async function admit() {
      const caller = await gate.member(reading(), user, storeId);
      await subject?.admit({ ...reading(), ...caller }, subject.id);
      return caller;
    }
    let admitted = admit();

    function tell(changed: Topic[], { recheck }: { recheck: boolean }) {
      if (recheck) admitted = admit();
      admitted.then(({ member }) => {
        const audible = changed.filter((topic) => can(member, TOPIC_ACCESS[topic]));
        if (changed.length > 0 && audible.length === 0) return;
        socket.send(JSON.stringify({ topics: audible } satisfies LiveMessage));
        dropIfBehind();
      }, closeFor);
    }

    const hear = (changed: Topic[]) => tell(changed, { recheck: changed.includes('access') });
    const hearAccess = (changed: Topic[]) => changed.includes('access') && hear(['access']);
    const subscriptions = [storeId, user.id].map((id) => topics.subscribe(id, subject ? hearAccess : hear));
    if (subject) subscriptions.push(topics.subscribe(subject.id, hear));
    // The heartbeat also notices a session that has simply expired.
    const heartbeat = setInterval(() => tell([], { recheck: true }), LIVE_HEARTBEAT_MS);
    socket.once('close', () => {
      clearInterval(heartbeat);
      for (const unsubscribe of subscriptions) unsubscribe();
    });
    tell([], { recheck: false });
  }
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('The first message must be JSON.');
  }
}
