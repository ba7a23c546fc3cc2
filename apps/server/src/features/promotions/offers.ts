import { refuseCode, requireActive, type Promotion } from '@retail-merchant/core/promotions';
import { fold } from '@retail-merchant/core/text';
import { handle, prepared, wholeList, type StoreReading, type StoreWriting } from '../../platform/index';
import { presentPromotion, promotionsOf } from './records';

const withoutCode = prepared((db, { storeId, at }: { storeId: string; at: string }) =>
  promotionsOf(db, storeId).where('code', 'is', null).where('endsAt', '>', at).orderBy('endsAt').orderBy('id'),
);

/** The promotion with this code, or with no code given, those that need none and had not ended at that time. */
export async function promotionsFor(
  context: StoreReading,
  code: string | null | undefined,
  at: string,
): Promise<Promotion[]> {
  const { db, store } = context;
  const rows = await (code
    ? promotionsOf(db, store.id).where('codeKey', '=', fold(code)).execute()
    : withoutCode(db, { storeId: store.id, at }));
  if (code && rows.length === 0) throw refuseCode('PROMOTION_UNKNOWN', `The code ${code} is unknown.`);
  return rows.map((row) => presentPromotion(context, row));
}

/** In the order's own transaction, so the limit holds however many race for the last use. */
export async function countUse(tx: StoreWriting, id: string, uses: 1 | -1) {
  const update = tx.db.updateTable('promotions').set((row) => ({ usedCount: row('usedCount', '+', uses) }));
  await update.where('storeId', '=', tx.store.id).where('id', '=', id).execute();
  tx.announce('promotions');
}

export const forTill = handle('promotions.forTill', async (context, { code }) => {
  const found = await promotionsFor(context, code, context.now);
  if (code) for (const promotion of found) requireActive(promotion, context.now);
  return { ...wholeList(found), at: context.now };
});
