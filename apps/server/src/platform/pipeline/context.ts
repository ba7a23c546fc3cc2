import type { Topic } from '@retail-merchant/core';
import type { ActingMember, Store } from '@retail-merchant/core/stores';
import type { Logger } from 'pino';
import type { Db } from '../database/tables';
import type { FileStore } from '../files/file-store';
import type { Mailer } from '../mail';
import type { RateLimits } from '../rate-limits';
import type { Sealer } from '../sealing';
import type { Settings } from '../settings';

/* eslint-disable @typescript-eslint/no-empty-object-type -- Features fill these in, so that the platform imports none. */
/** News for later features, by name. */
export interface Events {}
/** The payload of each kind of job. */
export interface Jobs {}
/* eslint-enable @typescript-eslint/no-empty-object-type */

export interface Services {
  settings: Settings;
  /** For a read that a sale should not wait behind. It sees committed rows only. */
  longReader: Db;
  files: FileStore;
  rateLimits: RateLimits;
  mailer: Mailer | null;
  sealer: Sealer;
  /** Where links lead. It comes from the settings, never from a request's Host header. */
  publicUrl(): string;
  /** Signs session tokens. */
  sessionSecret: string;
  log: Logger;
}

export interface User {
  id: string;
  sessionId: string;
}

/** Who is calling, for each scope of the contract. */
export interface Callers {
  public: { clientAddress: string };
  user: { user: User };
  store: { user: User; store: Store; member: ActingMember };
  channel: { store: Store; member: null };
}

export interface Reading {
  db: Db;
  /** One instant for the whole call. */
  now: string;
  services: Services;
}

export interface Writing extends Reading {
  /** Runs the event's listeners now, in this transaction. One of them may refuse the command. */
  emit<Name extends keyof Events>(name: Name, event: Events[Name]): Promise<void>;
  /** Tells the open sockets, once this is committed, that these topics changed. */
  announce(...topics: Topic[]): void;
  /** The same, for the sockets of one person, or of one conversation. */
  announceTo(subjectId: string, ...topics: Topic[]): void;
  /** Takes a store's lock too, for a command that starts outside any store, such as accepting an invitation. */
  enterStore(storeId: string): Promise<StoreWriting>;
  /** Has outside work done once this is committed. */
  enqueue<Kind extends keyof Jobs>(kind: Kind, payload: Jobs[Kind], options?: { delayMs: number }): Promise<void>;
}

/** The member is null where a shopper's channel or a job is acting. */
interface InStore {
  store: Store;
  member: ActingMember | null;
}
export type StoreReading = Reading & InStore;
export type StoreWriting = Writing & InStore;

/** A job runs outside any transaction, and may run again after a crash, so what it does must bear repeating. */
export interface JobContext extends Reading {
  /** From 1, this one included. */
  attempts: number;
  inStore(): Promise<StoreReading>;
  /** Like `transact`, but ends the job in the same transaction, for a change that would not bear repeating. */
  transactOnce(work: (tx: StoreWriting) => Promise<void>): Promise<void>;
  /** A plain transaction, for work that belongs to no store. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs a change in the job's store as any command would: in its turn, with events, topics and jobs. */
  transact<Result>(work: (tx: StoreWriting) => Promise<Result>): Promise<Result>;
}

/** How the platform learns who is calling. Each function throws a refusal where it finds nobody. */
export interface Gate {
  /** Checks the token's signature, which needs no database. */
  readToken(context: Reading, token: string): Promise<User>;
  user(context: Reading, user: User): Promise<Callers['user']>;
  member(context: Reading, user: User, storeId: string): Promise<Callers['store']>;
  channel(context: Reading, key: string): Promise<Callers['channel']>;
  store(context: Reading, storeId: string): Promise<Store>;
}
