import { notFound } from '@retail-merchant/core';
import { statusAt, type Promotion } from '@retail-merchant/core/promotions';
import { fromJson, type Db, type Reading, type StoreReading } from '../../platform/index';
import type { PromotionRow } from './tables';

export const promotionsOf = (db: Db, storeId: string) =>
  db.selectFrom('promotions as p').selectAll().where('storeId', '=', storeId);

export function presentPromotion({ now }: Reading, { codeKey, ...row }: PromotionRow): Promotion {
  const terms = { ...row, targetIds: fromJson(row.targetIds), paused: row.paused === 1 };
  return { ...terms, status: statusAt(terms, now) };
}

export async function loadPromotion(context: StoreReading, id: string): Promise<Promotion> {
  const found = promotionsOf(context.db, context.store.id).where('id', '=', id);
  return presentPromotion(context, await found.executeTakeFirstOrThrow(() => notFound('promotion')));
}
