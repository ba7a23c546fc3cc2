import { conflict, invalid, LIMITS } from '@retail-merchant/core';
import { formatCount } from '@retail-merchant/core/text';
import { handle, type StoreWriting } from '../../platform/index';
import { logStockChange } from './activity';
import { StockLedger } from './ledger';
import { loadVariant, nameOf, presentListedVariant, requireStock } from './variants';

/** Only the latest movements are read, since a change waits on a device for hours, not months. */
async function othersCountedSince({ db, store, member }: StoreWriting, variantId: string, since: string) {
  const latest = await db
    .selectFrom('stockMovements')
    .select(['reason', 'memberId', 'at'])
    .where('storeId', '=', store.id)
    .where('variantId', '=', variantId)
    .orderBy('number', 'desc')
    .limit(LIMITS.pageRows)
    .execute();
  return latest.some(({ reason, memberId, at }) => reason === 'count' && memberId !== member?.id && at > since);
}

export const adjustStock = handle('stock.adjust', {
  recall: {
    keep: (variant) => variant.id,
    answer: async (context, id) => presentListedVariant(context, await loadVariant(context, id)),
  },
  async run(tx, { variantId, delta, reason, note, madeAt }) {
    const variant = await loadVariant(tx, variantId);
    if (!variant.tracked) {
      throw conflict('NOT_TRACKED', `Stock is not tracked for ${nameOf(variant)}. Turn it on in the product first.`);
    }
    requireStock([{ variant, qty: -delta }]);
    if (variant.stock + delta > LIMITS.stockUnits) {
      throw invalid(`Stock can be at most ${formatCount(LIMITS.stockUnits)}.`, 'delta');
    }
    const ledger = new StockLedger(tx);
    ledger.move(variant, { delta, reason, note });
    // That count may or may not have seen this change already, and only the shelf can say.
    if (madeAt && (await othersCountedSince(tx, variantId, madeAt))) ledger.askForRecount(variant);
    await ledger.save();
    await logStockChange(tx, variant, reason, delta);
    return presentListedVariant(tx, variant);
  },
});
