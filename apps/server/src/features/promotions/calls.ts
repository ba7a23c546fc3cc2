import { conflict, notFound } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import { describeReward, type Promotion, type PromotionDraft } from '@retail-merchant/core/promotions';
import { fold } from '@retail-merchant/core/text';
import {
  flag,
  handle,
  insertRows,
  newId,
  paginate,
  toJson,
  type StoreReading,
  type StoreWriting,
} from '../../platform/index';
import { logActivity } from '../stores/index';
import { loadPromotion, presentPromotion, promotionsOf } from './records';
import type { PromotionRow } from './tables';

const productsAmong = ({ db, store }: StoreReading, ids: string[]) =>
  db.selectFrom('products').select(['id', 'name']).where('storeId', '=', store.id).where('id', 'in', ids).execute();

async function checkedColumns(tx: StoreWriting, draft: PromotionDraft, ownId?: string) {
  const { type, scope, startsAt, endsAt } = draft;
  const codeKey = draft.code ? fold(draft.code) : null;
  const holder = codeKey && (await promotionsOf(tx.db, tx.store.id).where('codeKey', '=', codeKey).executeTakeFirst());
  if (holder && holder.id !== ownId) {
    const message = `The promotion “${holder.name}” has this code already.`;
    throw conflict('CODE_TAKEN', message, { fields: { code: message } });
  }
  const targetIds = scope === 'all' ? [] : [...new Set(draft.targetIds)];
  if (scope === 'products' && (await productsAmong(tx, targetIds)).length < targetIds.length) throw notFound('product');
  const offer = describeReward(draft, (cents) => formatMoney(cents, tx.store.currency, 'en'));
  const name = draft.name || offer;
  await logActivity(tx, {
    kind: 'price',
    subject: `Promotion ${name}`,
    change: `${ownId ? 'Saved as' : 'Made as'} ${offer}`,
  });
  tx.announce('promotions');
  return {
    name,
    type,
    scope,
    startsAt,
    endsAt,
    codeKey,
    code: draft.code || null,
    targetIds: toJson(targetIds),
    usageLimit: draft.usageLimit ?? null,
    value: type === 'loyalty' ? 0 : draft.value,
    pointsPerUnit: type === 'loyalty' ? (draft.pointsPerUnit ?? null) : null,
  };
}

async function change(tx: StoreWriting, id: string, changes: Partial<PromotionRow>): Promise<Promotion> {
  await tx.db.updateTable('promotions').set(changes).where('storeId', '=', tx.store.id).where('id', '=', id).execute();
  tx.announce('promotions');
  return loadPromotion(tx, id);
}

export const createPromotion = handle('promotions.create', async (tx, draft) => {
  const row: PromotionRow = {
    storeId: tx.store.id,
    id: newId(),
    usedCount: 0,
    paused: 0,
    ...(await checkedColumns(tx, draft)),
  };
  await insertRows(tx.db, 'promotions', [row]);
  return presentPromotion(tx, row);
});

export const updatePromotion = handle('promotions.update', async (tx, { id, ...draft }) => {
  await loadPromotion(tx, id);
  return change(tx, id, await checkedColumns(tx, draft, id));
});

export const pausePromotion = handle('promotions.pause', (tx, { id, paused }) =>
  change(tx, id, { paused: flag(paused) }),
);

export const endPromotion = handle('promotions.end', async (tx, { id }) => {
  const promotion = await loadPromotion(tx, id);
  if (promotion.status === 'ended') return promotion;
  return change(tx, id, { endsAt: tx.now, ...(promotion.startsAt > tx.now && { startsAt: tx.now }) });
});

export const listPromotions = handle('promotions.list', async (context, input) => {
  const page = await paginate(promotionsOf(context.db, context.store.id), input, {
    by: { 'p.endsAt': 'text', 'p.id': 'text' },
    descending: true,
  });
  return { ...page, items: page.items.map((row) => presentPromotion(context, row)) };
});

export const getPromotion = handle('promotions.get', async (context, { id }) => {
  const promotion = await loadPromotion(context, id);
  const products = promotion.scope === 'products' ? await productsAmong(context, promotion.targetIds) : [];
  const targetNames = promotion.targetIds.map(
    (target) => products.find((product) => product.id === target)?.name ?? target,
  );
  return { ...promotion, targetNames };
});
