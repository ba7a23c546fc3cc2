import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './tables';

// PostgreSQL slows down past 64 savepoints in a transaction, and a longer batch would hold up SQLite's readers.
const MAX_BATCH = 32;

interface Write {
  /** Does the work, and gives what to do once it is committed. */
  run(db: Db): Promise<() => void>;
  fail(error: unknown): void;
}

const run = (db: Db, sql: string) => db.executeQuery(CompiledQuery.raw(sql));

/**
 * Runs the writes of a lock one at a time. Those that wait together are committed together, each in its own savepoint,
 * so a busy store pays for one disk sync a batch. Nobody is answered before the commit.
 */
export class CommitQueue {
  private readonly lanes = new Map<string, { waiting: Write[]; drained: Promise<void> }>();

  constructor(private readonly engine: Engine) {}

  write<Result>(lockKey: string, work: (db: Db) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.laneOf(lockKey).waiting.push({
        run: (db) => work(db).then((result) => () => resolve(result)),
        fail: reject,
      });
    });
  }

  async idle() {
    await Promise.all([...this.lanes.values()].map((lane) => lane.drained));
  }

  private laneOf(lockKey: string) {
    const name = this.engine.laneOf(lockKey);
    let lane = this.lanes.get(name);
    if (!lane) {
      const waiting: Write[] = [];
      lane = { waiting, drained: this.drain(name, lockKey, waiting) };
      this.lanes.set(name, lane);
    }
    return lane;
  }

  private async drain(name: string, lockKey: string, waiting: Write[]) {
    do {
      await gather(waiting);
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        await this.engine.withWriter((db) => this.commit(db, lockKey, batch));
      } catch (error) {
        for (const write of batch) write.fail(error);
      }
    } while (waiting.length > 0);
    this.lanes.delete(name);
  }

  private async commit(db: Db, lockKey: string, batch: Write[]) {
    const answers: (() => void)[] = [];
    try {
      await run(db, this.engine.beginSql(lockKey));
      for (const write of batch) answers.push(await (batch.length === 1 ? write.run(db) : inSavepoint(db, write)));
      await run(db, 'commit');
    } catch (error) {
      // A full disk or a lost connection has ended the transaction already, and then this fails too.
      await run(db, 'rollback').catch(() => undefined);
      throw error;
    }
    for (const answer of answers) answer();
  }
}

/** Lets the requests that have already arrived join the batch: it waits until a turn of the event loop brings none. */
async function gather(waiting: Write[]) {
  let before;
  do {
    before = waiting.length;
    await setImmediate();
  } while (waiting.length > before && waiting.length < MAX_BATCH);
}

async function inSavepoint(db: Db, write: Write): Promise<() => void> {
  await run(db, 'savepoint write');
  const answer = await write.run(db).catch(async (error: unknown) => {
    // A full disk may have ended the whole transaction. Then the batch fails, for that reason and not this one.
    await run(db, 'rollback to write').catch(() => Promise.reject(error));
    return () => write.fail(error);
  });
  await run(db, 'release write');
  return answer;
}
