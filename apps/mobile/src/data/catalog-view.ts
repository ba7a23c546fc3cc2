import { stockAfter, type DeviceCatalog, type QueueEntry } from '@retail-merchant/client';
import { memoize } from '@retail-merchant/core/collections';
import type { ListedVariant } from '@retail-merchant/core/stock';

/** The same object where nothing is queued for it, so that what shows it is not drawn again. */
export function afterQueued<Variant extends { id: string; stock: number }>(
  entries: readonly QueueEntry[],
  variant: Variant,
): Variant {
  const stock = stockAfter(entries, variant);
  return stock === variant.stock ? variant : { ...variant, stock };
}

/** The device's own catalog, with stock as it will be once the queue is through. Each change makes a new view. */
export function viewOf(catalog: DeviceCatalog, entries: readonly QueueEntry[], failure: Error | null) {
  const pending = entries.filter(({ state }) => state !== 'refused');
  const settle = (variant: ListedVariant) => afterQueued(pending, variant);
  return {
    failure,
    isComplete: catalog.isComplete,
    get: memoize((id: string) => {
      const variant = catalog.get(id);
      return variant && settle(variant);
    }),
    search: (typed: string, limit: number) => catalog.search(typed, limit).map(settle),
    lookUp: (code: string) => catalog.lookUp(code).map(settle),
  };
}

export type CatalogView = ReturnType<typeof viewOf>;
