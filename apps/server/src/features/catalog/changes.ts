import { LIMITS } from '@retail-merchant/core';
import { cursorAfter, handle, paginate } from '../../platform/index';
import { listedVariants, presentListedVariant } from '../stock/index';

const BY_CHANGE = { by: { 'l.changeNumber': 'integer', 'l.variantId': 'text' } } as const;

/** Each change of a variant, of its price as much as of its stock, passes through the ledger and is numbered there. */
export const listChanges = handle('catalog.changes', async (context, { after }) => {
  const changed = listedVariants(context.db, context.store.id).select(['l.changeNumber', 'l.variantId']);
  const { items, nextCursor } = await paginate(changed, { limit: LIMITS.changesPerCall, cursor: after }, BY_CHANGE);
  const last = items.at(-1);
  return {
    // A device's copy outlives the member's role, so it never has costs.
    variants: items.map((row) => ({ ...presentListedVariant(context, row), costCents: null })),
    cursor: last ? cursorAfter(last, BY_CHANGE) : (after ?? null),
    through: last?.changeNumber ?? 0,
    hasMore: nextCursor !== null,
  };
});
