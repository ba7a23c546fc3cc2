import { addMilliseconds, HOUR_MS } from '@retail-merchant/core/time';
import type { Database } from './database/database';
import type { Db, Tables } from './database/tables';
import { newId } from './ids';
import type { Reading, Services } from './pipeline/context';

export type JobRow = Tables['jobs'];

/** How long a claim holds unless it is renewed. After that the process is taken for dead, and any other may run the job. */
const LEASE_MS = 60_000;
const POLL_MS = 1000;
const CLAIMS_PER_POLL = 50;
const MAX_UNDER_WAY = 200;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 3 * HOUR_MS;
const MAX_ATTEMPTS = 12;
const NIGHT_HOUR = 3;
const LOCK = 'jobs';

const UNTRIED = { attempts: 0, lastError: null, givenUpAt: null };

/** Unless it is delayed, it is written already claimed, so the process that commits it starts it with no more ado. */
export async function insertJob(
  { db, now }: Reading,
  job: Pick<JobRow, 'storeId' | 'kind'> & { payload: unknown },
  delayMs?: number,
) {
  const row: JobRow = {
    ...job,
    ...UNTRIED,
    id: newId(),
    payload: JSON.stringify(job.payload),
    attempts: delayMs === undefined ? 1 : 0,
    runAt: addMilliseconds(now, delayMs ?? LEASE_MS),
  };
  await db.insertInto('jobs').values(row).execute();
  return row;
}

/** In the server's own time zone. */
function nextNight(now: Date): string {
  const day = now.getDate() + (now.getHours() < NIGHT_HOUR ? 0 : 1);
  return new Date(now.getFullYear(), now.getMonth(), day, NIGHT_HOUR).toISOString();
}

/** A nightly job has one row for good, named after it. So one process runs it, and a missed night is made up at start. */
const isNightly = ({ id, kind }: JobRow) => id === kind;

/** Runs each job at least once: right after its commit, and again with backoff after a failure or a crash. */
export class JobRunner {
  private readonly running = new Set<Promise<void>>();
  private readonly claimed = new Set<string>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly parts: { database: Database; services: Services; clock: () => Date },
    private readonly work: (job: JobRow) => Promise<void>,
    private readonly nightlyKinds: readonly string[],
  ) {}

  async start() {
    const runAt = nextNight(this.parts.clock());
    const rows = this.nightlyKinds.map((kind) => ({ ...UNTRIED, id: kind, kind, storeId: null, payload: '{}', runAt }));
    await this.write((db) =>
      db
        .insertInto('jobs')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing()),
    );
    this.timers = [
      setInterval(() => void this.runDue(), POLL_MS),
      setInterval(() => void this.track(this.renewClaims()), LEASE_MS / 3),
    ];
    void this.runDue();
  }

  async stop() {
    this.timers.forEach(clearInterval);
    while (this.running.size > 0) await Promise.all(this.running);
  }

  /** Never rejects: a job's failure is written to its row. */
  async run(jobs: readonly JobRow[]) {
    await Promise.all(jobs.map((job) => this.track(this.attempt(job))));
  }

  runDue() {
    return this.track(this.claimDue().then((jobs) => this.run(jobs)));
  }

  private track(task: Promise<void>) {
    const tracked = task
      .catch((error: unknown) => this.parts.services.log.error({ err: error }, 'The job queue could not be updated'))
      .finally(() => this.running.delete(tracked));
    this.running.add(tracked);
    return tracked;
  }

  private write<Result>(statement: (db: Db) => { execute(): Promise<Result> }) {
    return this.parts.database.write(LOCK, (db) => statement(db).execute());
  }

  private fromNow(milliseconds: number) {
    return addMilliseconds(this.parts.clock().toISOString(), milliseconds);
  }

  private async claimDue(): Promise<JobRow[]> {
    if (this.claimed.size >= MAX_UNDER_WAY) return [];
    const now = this.fromNow(0);
    const due = await this.parts.database.reader
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(CLAIMS_PER_POLL)
      .execute();
    if (due.length === 0) return [];
    const ids = due.map(({ id }) => id);
    return this.write((db) =>
      db
        .updateTable('jobs')
        .set((row) => ({ runAt: this.fromNow(LEASE_MS), attempts: row('attempts', '+', 1) }))
        .where('id', 'in', ids)
        .where('runAt', '<=', now)
        .returningAll(),
    );
  }

  private async renewClaims() {
    if (this.claimed.size === 0) return;
    await this.write((db) =>
      db
        .updateTable('jobs')
        .set({ runAt: this.fromNow(LEASE_MS) })
        .where('id', 'in', [...this.claimed]),
    );
  }

  private async attempt(job: JobRow) {
    this.claimed.add(job.id);
    const next = await this.work(job).then(
      () => (isNightly(job) ? { ...UNTRIED, runAt: nextNight(this.parts.clock()) } : null),
      (error: unknown) => this.afterFailure(job, error),
    );
    this.claimed.delete(job.id);
    if (next) await this.write((db) => db.updateTable('jobs').set(next).where('id', '=', job.id));
    else await this.write((db) => db.deleteFrom('jobs').where('id', '=', job.id));
  }

  private afterFailure(job: JobRow, error: unknown): Partial<JobRow> {
    const { id: jobId, kind, attempts } = job;
    this.parts.services.log.warn({ err: error, jobId, kind, attempts }, 'A job failed');
    const lastError = String(error);
    if (attempts >= MAX_ATTEMPTS && !isNightly(job)) return { lastError, runAt: null, givenUpAt: this.fromNow(0) };
    return { lastError, runAt: this.fromNow(Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS)) };
  }
}
