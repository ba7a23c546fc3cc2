/** The machine has failed, not the request or the program, so the same request may work later. */
export class Outage extends Error {
  constructor(
    readonly status: 503 | 507,
    readonly code: string,
    message: string,
    cause: unknown,
  ) {
    super(message, { cause });
  }
}

export const databaseLost = (cause: unknown) =>
  new Outage(503, 'DATABASE_UNAVAILABLE', 'The server cannot reach its database. Try again in a moment.', cause);

export const storageLost = (cause: unknown) =>
  new Outage(503, 'STORAGE_UNAVAILABLE', 'The server cannot reach its photo storage. Try again in a moment.', cause);

// As the file system, SQLite and PostgreSQL say it.
const NO_ROOM = new Set<unknown>(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100']);

export const codeOf = (error: unknown) => (error instanceof Object && 'code' in error ? error.code : undefined);

export function outageBehind(error: unknown): Outage | undefined {
  if (error instanceof Outage) return error;
  if (!NO_ROOM.has(codeOf(error))) return undefined;
  const message = 'The server’s disk is full, so nothing was saved. Free some space on it, then try again.';
  return new Outage(507, 'DISK_FULL', message, error);
}

/** The deepest cause, in a line, for the person at the terminal. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message || String(codeOf(error));
}
