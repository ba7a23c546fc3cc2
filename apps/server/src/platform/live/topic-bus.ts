import { EventEmitter } from 'node:events';
import { TOPIC_ACCESS, type Topic } from '@retail-merchant/core';
import type { Database } from '../database/database';

const QUIET_MS = 50;

interface Announcement {
  ownerId: string;
  topics: Topic[];
}

/** Carries changed topics to the sockets of every process. The first change goes at once, and a burst goes as one. */
export class TopicBus {
  private readonly subscribers = new EventEmitter<Record<string, [Topic[]]>>().setMaxListeners(0);
  private readonly held = new Map<string, Set<Topic>>();
  private closed = false;

  constructor(private readonly database: Database) {}

  listen() {
    return this.database.listen({
      onMessage: (message) => {
        const { ownerId, topics } = JSON.parse(message) as Announcement;
        this.subscribers.emit(ownerId, topics);
      },
      onGap: () => {
        const everything = Object.keys(TOPIC_ACCESS) as Topic[];
        for (const ownerId of this.subscribers.eventNames()) this.subscribers.emit(ownerId, everything);
      },
    });
  }

  publish(ownerId: string, topics: ReadonlySet<Topic>) {
    if (topics.size === 0 || this.closed) return;
    const waiting = this.held.get(ownerId);
    if (waiting) return topics.forEach((topic) => waiting.add(topic));

    this.database.broadcast(JSON.stringify({ ownerId, topics: [...topics] } satisfies Announcement));
    const later = new Set<Topic>();
    this.held.set(ownerId, later);
    setTimeout(() => {
      this.held.delete(ownerId);
      this.publish(ownerId, later);
    }, QUIET_MS).unref();
  }

  subscribe(ownerId: string, listener: (topics: Topic[]) => void) {
    this.subscribers.on(ownerId, listener);
    return () => void this.subscribers.off(ownerId, listener);
  }

  close() {
    this.closed = true;
  }
}
