import { handle, insertRows, newId, paginate, type StoreWriting } from '../../platform/index';
import type { ActivityRow } from './tables';

/** Tells the Owner who did what. It is written in words, as things were named then. */
export async function logActivity(
  tx: StoreWriting,
  ...entries: (Pick<ActivityRow, 'kind' | 'subject' | 'change'> & { contents?: string })[]
) {
  if (entries.length === 0) return;
  const common = { contents: null, storeId: tx.store.id, memberId: tx.member?.id ?? null, at: tx.now };
  await insertRows(
    tx.db,
    'activity',
    entries.map((entry) => ({ id: newId(), ...common, ...entry })),
  );
  tx.announce('activity');
}

export const listActivity = handle('activity.list', async ({ db, store }, input) => {
  let entries = db
    .selectFrom('activity as a')
    .leftJoin('members as m', (join) => join.onRef('m.storeId', '=', 'a.storeId').onRef('m.id', '=', 'a.memberId'))
    .select(['a.id', 'a.kind', 'a.subject', 'a.change', 'a.contents', 'a.at', 'm.name as memberName'])
    .where('a.storeId', '=', store.id);
  if (input.kind) entries = entries.where('a.kind', '=', input.kind);
  return paginate(entries, input, { by: { 'a.id': 'text' }, descending: true });
});
