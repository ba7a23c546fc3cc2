import { conflict, type CallName, type Contract, type Output, type ParsedInput } from '@retail-merchant/core';
import type { Callers, Events, JobContext, Jobs, Reading, StoreReading, StoreWriting, Writing } from './context';

type Caller<Name extends CallName> = Callers[Contract[Name]['scope']];
type Context<Name extends CallName> = Caller<Name> & (Contract[Name]['kind'] extends 'command' ? Writing : Reading);

/** How to answer a repeated command without keeping its whole answer for good. */
export interface Recall<In, Answer> {
  keep(answer: Answer): string;
  answer(context: In, kept: string): Promise<Answer>;
}

export interface Handler<Name extends CallName, Prepared> {
  /** Slow work, such as hashing or reading a file. It runs before the transaction, so no sale waits for it. */
  prepare?(context: Reading & Caller<Name>, input: ParsedInput<Name>): Promise<Prepared>;
  run(context: Context<Name>, input: ParsedInput<Name>, prepared: Prepared): Promise<Output<Name>>;
  recall?: Recall<Reading & Caller<Name>, Output<Name>>;
  /** Gives the command's jobs a moment to finish, and then answers through `recall` with their outcome. */
  awaitsJobs?: boolean;
  /** Its input holds a password, so not even a hash of it is kept, and its id is ignored. */
  takesSecret?: boolean;
}

/** A handler as the pipeline sees it, once `handle` has checked it against the contract. */
export interface AnyHandler {
  prepare?(context: Reading, input: unknown): Promise<unknown>;
  run(context: Reading, input: unknown, prepared: unknown): Promise<unknown>;
  recall?: Recall<Reading, unknown>;
  awaitsJobs?: boolean;
  takesSecret?: boolean;
}

type WebhookContext = Reading & Pick<JobContext, 'transact'>;

type NightlyContext = Reading & Pick<JobContext, 'write'>;

interface WebhookRequest {
  storeId: string;
  headers: Record<string, unknown>;
  form: Record<string, unknown>;
}

type Part =
  | { part: 'handler'; name: CallName; handler: AnyHandler }
  | { part: 'listener'; name: string; listener(tx: Writing, event: unknown): Promise<void> }
  | { part: 'job'; name: string; work(context: JobContext, payload: unknown): Promise<void> }
  | { part: 'nightly'; name: string; work(context: JobContext): Promise<void> }
  | { part: 'socket'; path: string; admit(context: StoreReading, id: string): Promise<void> }
  | {
      part: 'webhook';
      path: string;
      receive(context: WebhookContext, request: WebhookRequest): Promise<{ type: string; body: string }>;
    };

/** What a feature adds to the server: handlers for its calls, listeners for earlier features' events, and jobs. */
export type Feature = readonly Part[];

export function handle<Name extends CallName, Prepared = undefined>(
  name: Name,
  handler: Handler<Name, Prepared> | Handler<Name, Prepared>['run'],
): Part {
  return { part: 'handler', name, handler: (typeof handler === 'function' ? { run: handler } : handler) as AnyHandler };
}

export function listen<Name extends keyof Events>(
  name: Name,
  listener: (tx: Name extends `account.${string}` ? Writing : StoreWriting, event: Events[Name]) => Promise<void>,
): Part {
  return { part: 'listener', name, listener };
}

export function job<Kind extends keyof Jobs>(
  name: Kind,
  work: (context: JobContext, payload: Jobs[Kind]) => Promise<void>,
): Part {
  return { part: 'job', name, work };
}

/** Upkeep for the whole installation, which one of its processes does each night. */
export function nightly(name: string, work: (context: NightlyContext) => Promise<void>): Part {
  return { part: 'nightly', name, work };
}

/** A live socket for one thing, whose id is the path's `:id`. It hears what is announced to that id. */
export function socket(path: string, admit: Extract<Part, { part: 'socket' }>['admit']): Part {
  return { part: 'socket', path, admit };
}

/** A form that another company posts to a path with a `:storeId`. `receive` must check who sent it. */
export function webhook(path: string, receive: Extract<Part, { part: 'webhook' }>['receive']): Part {
  return { part: 'webhook', path, receive };
}

/** For a command whose answer is a secret: a repeat does nothing, and cannot learn it. */
export const answeredOnce = {
  keep: () => '',
  answer: () => Promise.reject(conflict('ALREADY_DONE', 'This was done already, and its answer is shown only once.')),
};

export function partsOf<Kind extends Part['part']>(features: readonly Feature[], kind: Kind) {
  return features.flat().filter((part): part is Extract<Part, { part: Kind }> => part.part === kind);
}
