import { addMilliseconds } from '@retail-merchant/core/time';
import type { Database } from './database/database';
import type { Tables } from './database/tables';
import { newId } from './ids';
import type { Reading, Services } from './pipeline/context';

export type JobRow = Tables['jobs'];

/** How long a claim holds. After that the process is taken for dead, and any other may run the job. */
const LEASE_MS = 60_000;
const POLL_MS = 1000;
const CLAIMS_PER_POLL = 50;
const FIRST_RETRY_MS = 5000;
const MAX_ATTEMPTS = 12;
const LOCK = 'jobs';

/** Unless it is delayed, it is written already claimed, so the process that commits it starts it with no more ado. */
export async function insertJob(
  { db, now }: Reading,
  job: Pick<JobRow, 'storeId' | 'kind'> & { payload: unknown },
  delayMs?: number,
) {
  const row: JobRow = {
    ...job,
    id: newId(),
    payload: JSON.stringify(job.payload),
    attempts: delayMs === undefined ? 1 : 0,
    runAt: addMilliseconds(now, delayMs ?? LEASE_MS),
    lastError: null,
  };
  await db.insertInto('jobs').values(row).execute();
  return row;
}

/** Runs each job at least once: right after its commit, and again with backoff after a failure or a crash. */
export class JobRunner {
  private readonly running = new Set<Promise<void>>();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly parts: { database: Database; services: Services; clock: () => Date },
    private readonly work: (job: JobRow) => Promise<void>,
  ) {}

  start() {
    this.timer = setInterval(() => void this.runDue(), POLL_MS);
  }

  async stop() {
    clearInterval(this.timer);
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

  private async claimDue(): Promise<JobRow[]> {
    const { database, clock } = this.parts;
    const now = clock().toISOString();
    const due = await database.reader
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(CLAIMS_PER_POLL)
      .execute();
    if (due.length === 0) return [];
    const ids = due.map(({ id }) => id);
    return database.write(LOCK, (db) =>
      db
        .updateTable('jobs')
        .set((row) => ({ runAt: addMilliseconds(now, LEASE_MS), attempts: row('attempts', '+', 1) }))
        .where('id', 'in', ids)
        .where('runAt', '<=', now)
        .returningAll()
        .execute(),
    );
  }

  private async attempt(job: JobRow) {
    const { database, services, clock } = this.parts;
    try {
      await this.work(job);
    } catch (error) {
      services.log.warn({ err: error, kind: job.kind, attempts: job.attempts }, 'A job failed');
      const retryAt = addMilliseconds(clock().toISOString(), FIRST_RETRY_MS * 2 ** (job.attempts - 1));
      const outcome = { runAt: job.attempts < MAX_ATTEMPTS ? retryAt : null, lastError: String(error) };
      await database.write(LOCK, (db) => db.updateTable('jobs').set(outcome).where('id', '=', job.id).execute());
      return;
    }
    await database.write(LOCK, (db) => db.deleteFrom('jobs').where('id', '=', job.id).execute());
  }
}
