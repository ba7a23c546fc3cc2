import type { Db, FileStore } from '../../platform/index';
import { findMissingPhotos } from '../photos/index';
import { findWrongTotals } from '../reports/index';
import { findUnbalanced } from './balances';

/** Proves every store's kept figures against the records that they come from. `db` must be one snapshot. */
export async function findFaults(db: Db, files: FileStore) {
  const stores = await db.selectFrom('stores').select(['id', 'name']).orderBy('id').execute();
  const faults: string[] = [];
  for (const store of stores) {
    const found = [
      await findUnbalanced(db, store.id),
      await findWrongTotals({ db, store }),
      await findMissingPhotos(db, files, store.id),
    ];
    // Quoted, so that a name cannot send control codes to the terminal.
    for (const fault of found.flat()) faults.push(`${JSON.stringify(store.name)} (${store.id}): ${fault}`);
  }
  return { stores: stores.length, faults };
}
