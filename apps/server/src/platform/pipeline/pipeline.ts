import { setTimeout as sleep } from 'node:timers/promises';
import { contract, parseOrRefuse, Refusal, type CallName, type CallSpec, type Topic } from '@retail-merchant/core';
import { groupBy, indexBy } from '@retail-merchant/core/collections';
import type { Database } from '../database/database';
import { insertJob, JobRunner, type JobRow } from '../jobs';
import type { TopicBus } from '../live/topic-bus';
import type { Callers, Gate, JobContext, Reading, Services, StoreWriting, Writing } from './context';
import { partsOf, type AnyHandler, type Feature } from './feature';
import { admission, type Admit, type Credentials } from './gate';
import { commandKey, runOnce } from './idempotency';

const JOB_PATIENCE_MS = 2000;
export const SHOPPER_CALLS_PER_STORE = { name: 'shopper', attempts: 6000, perMinutes: 1 };

export interface CallRequest extends Credentials {
  commandId: string | undefined;
  /** Called only once the caller is admitted, so a stranger's upload is never read. */
  readInput(): unknown;
}

export interface PipelineParts {
  database: Database;
  topics: TopicBus;
  gate: Gate;
  features: readonly Feature[];
  services: Services;
  clock: () => Date;
}

type Caller = Callers[keyof Callers];

/** What a transaction leaves to be done once it is committed. */
interface Effects {
  topics: Map<string, Set<Topic>>;
  jobs: JobRow[];
}

/** The store, or else the person, whose turn a command waits for and whose sockets hear of it. */
const ownerOf = (caller: Caller) =>
  'store' in caller ? caller.store.id : 'user' in caller ? caller.user.id : 'public';

/** The one way in: every call, from a member, a channel or a job, is admitted, checked and committed here. */
export class Pipeline {
  readonly jobs: JobRunner;
  private readonly handlers;
  private readonly listeners;

  constructor(private readonly parts: PipelineParts) {
    this.handlers = indexBy(partsOf(parts.features, 'handler'), ({ name }) => name);
    this.listeners = groupBy(partsOf(parts.features, 'listener'), ({ name }) => name);
    const nightly = partsOf(parts.features, 'nightly');
    const jobs = indexBy([...partsOf(parts.features, 'job'), ...nightly], ({ name }) => name);
    const work = async (row: JobRow) => {
      const known = jobs.get(row.kind);
      if (!known) throw new Error(`No feature runs the job ${row.kind}`);
      await known.work(this.jobContext(row), JSON.parse(row.payload));
    };
    this.jobs = new JobRunner(
      parts,
      work,
      nightly.map(({ name }) => name),
    );
  }

  private jobContext({ id, kind, storeId, attempts }: JobRow): JobContext {
    const reading = this.reading();
    const transact: JobContext['transact'] = (work) => this.transact(storeId ?? '', work);
    return {
      ...reading,
      attempts,
      transact,
      write: (work) => this.parts.database.write(kind, work),
      inStore: async () => ({ ...reading, store: await this.parts.gate.store(reading, storeId ?? ''), member: null }),
      transactOnce: (work) =>
        transact(async (tx) => {
          if (await tx.db.deleteFrom('jobs').where('id', '=', id).returning('id').executeTakeFirst()) await work(tx);
        }),
    };
  }

  reading(db = this.parts.database.reader): Reading {
    return { db, now: this.parts.clock().toISOString(), services: this.parts.services };
  }

  /** Throws at start, rather than at the first request, if no feature handles the call. */
  endpoint(name: CallName): (request: CallRequest) => Promise<unknown> {
    const spec: CallSpec = contract[name];
    const handler = this.handlers.get(name)?.handler;
    if (!handler) throw new Error(`No feature handles ${name}`);
    return async (request) => {
      const reading = this.reading();
      const admit = await admission(this.parts.gate, reading, spec, request);
      const caller = await admit(reading);
      if (spec.scope === 'channel') await reading.services.rateLimits.attempt(SHOPPER_CALLS_PER_STORE, ownerOf(caller));
      const input = parseOrRefuse(spec.input, await request.readInput());
      if (spec.scope === 'channel' && (input as { storeId: string }).storeId !== ownerOf(caller)) {
        throw new Refusal(401, 'BAD_CHANNEL_KEY', 'This channel key does not belong to that store.');
      }
      const context = Object.assign({}, reading, caller);
      const prepared = await handler.prepare?.(context, input);
      if (spec.kind === 'query') return handler.run(context, input, prepared);

      // A public command answers with a token, which is never kept.
      const { commandId } = request;
      const isKept = spec.scope !== 'public' && !handler.takesSecret;
      const key = commandId && isKept && commandKey(ownerOf(caller), commandId, name, input);
      const { answer, jobsDone } = await this.commit(ownerOf(caller), admit, (tx) => {
        const run = () => handler.run(tx, input, prepared);
        return key ? runOnce(tx, key, run, handler.recall) : run();
      });
      return jobsDone && handler.awaitsJobs ? answerAfter(jobsDone, context, handler, answer) : answer;
    };
  }

  /** A change that the store makes by itself, such as the outcome of a job. */
  async transact<Result>(storeId: string, work: (tx: StoreWriting) => Promise<Result>): Promise<Result> {
    const admit: Admit = async (context) => ({ store: await this.parts.gate.store(context, storeId), member: null });
    return (await this.commit(storeId, admit, (tx) => work(tx as StoreWriting))).answer;
  }

  private async commit<Result>(ownerId: string, admit: Admit, work: (tx: Writing) => Promise<Result>) {
    const effects: Effects = { topics: new Map(), jobs: [] };
    const answer = await this.parts.database.write(ownerId, async (db) => {
      const reading = this.reading(db);
      // Admitted again under the lock: the member may have been removed while the command waited its turn.
      return work(this.writing(reading, await admit(reading), effects));
    });
    for (const [listenerId, topics] of effects.topics) this.parts.topics.publish(listenerId, topics);
    return { answer, jobsDone: effects.jobs.length > 0 ? this.jobs.run(effects.jobs) : undefined };
  }

  private writing<Acting extends Caller>(reading: Reading, caller: Acting, effects: Effects): Writing & Acting {
    const announceTo = (listenerId: string, ...changed: Topic[]) => {
      const topics = effects.topics.get(listenerId) ?? new Set();
      effects.topics.set(listenerId, topics);
      for (const topic of changed) topics.add(topic);
    };
    const writing: Writing = {
      announceTo,
      announce: (...changed) => announceTo(ownerOf(caller), ...changed),
      emit: async (name, event) => {
        for (const { listener } of this.listeners.get(name) ?? []) await listener(tx, event);
      },
      enqueue: async (kind, payload, options) => {
        const row = await insertJob(
          reading,
          { storeId: 'store' in caller ? ownerOf(caller) : null, kind, payload },
          options?.delayMs,
        );
        if (!options) effects.jobs.push(row);
      },
      enterStore: async (storeId) => {
        await this.parts.database.alsoLock(reading.db, storeId);
        return this.writing(reading, { store: await this.parts.gate.store(reading, storeId), member: null }, effects);
      },
      ...reading,
    };
    const tx = Object.assign(writing, caller);
    return tx;
  }
}

async function answerAfter(jobsDone: Promise<void>, context: Reading, { recall }: AnyHandler, answer: unknown) {
  await Promise.race([jobsDone, sleep(JOB_PATIENCE_MS, undefined, { ref: false })]);
  return recall ? recall.answer(context, recall.keep(answer)) : answer;
}
