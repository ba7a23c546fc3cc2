import { conflict, invalid, LIMITS } from '@retail-merchant/core';
import { formatCount } from '@retail-merchant/core/text';
import { handle } from '../../platform/index';
import { logStockChange } from './activity';
import { StockLedger } from './ledger';
import { loadVariant, nameOf, presentListedVariant, requireStock } from './variants';

export const adjustStock = handle('stock.adjust', {
  recall: {
    keep: (variant) => variant.id,
    answer: async (context, id) => presentListedVariant(context, await loadVariant(context, id)),
  },
  async run(tx, { variantId, delta, reason, note }) {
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
    await ledger.save();
    await logStockChange(tx, variant, reason, delta);
    return presentListedVariant(tx, variant);
  },
});
