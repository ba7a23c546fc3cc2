import type { Kysely } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  migrations: { name: string };
  secrets: { name: string; value: string };
  /** The owner is the store, or the user for a command outside any store. */
  commands: { ownerId: string; id: string; inputHash: string; kept: string };
  jobs: {
    id: string;
    storeId: string | null;
    kind: string;
    payload: string;
    attempts: number;
    /** When a process may next claim it. Null once it has been given up. */
    runAt: string | null;
    lastError: string | null;
    givenUpAt: string | null;
  };
  /** In the shape that rate-limiter-flexible writes. Empty on SQLite, whose one process counts in memory. */
  rateLimits: { key: string; points: number; expire: number | null };
}

export type Db = Kysely<Tables>;

// SQLite and PostgreSQL agree on text and integers only, so booleans are stored as 0 or 1, and lists as JSON text.
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(json: Json<Value>) => JSON.parse(json) as Value;
