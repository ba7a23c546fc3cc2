import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf } from '../outage';
import { StartError, type Settings } from '../settings';

/**
 * Keeps a SQLite folder for this process, until the function that it gives is called. The lock is an open transaction on
 * an empty file, so the system frees it the moment that its holder dies, and none is ever left to clear by hand.
 */
export function lockFolder({ DATA_DIR }: Settings): () => void {
  const lock = new Sqlite(path.join(DATA_DIR, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new StartError(`Another Retail Merchant is already using ${DATA_DIR}. Stop it first.`);
  }
  return () => void lock.close();
}
