import { indexBy } from '@retail-merchant/core/collections';
import { addMilliseconds } from '@retail-merchant/core/time';
import { listen } from '../../platform/index';
import { loadVariants, StockLedger } from '../stock/index';
import { stocktakesOf } from './queries';

/** A sale that comes this soon was not waiting on a device, and so need not look for a stocktake. */
const PROMPT_MS = 30_000;

/** A count made after a sale found its goods gone. Once that count is applied, the sale must not take them again. */
export const allowForLateSale = listen('order.placed', async (tx, order) => {
  if (addMilliseconds(order.createdAt, PROMPT_MS) > order.receivedAt) return;
  const sold = order.lines.filter((line) => line.tracked);
  const counts = await stocktakesOf(tx)
    .innerJoin('stocktakeCounts as c', (join) =>
      join.onRef('c.storeId', '=', 's.storeId').onRef('c.stocktakeId', '=', 's.id'),
    )
    .clearSelect()
    .select('c.variantId')
    .where(
      'c.variantId',
      'in',
      sold.map((line) => line.variantId),
    )
    .where('c.applied', '=', 1)
    .where('c.countedAt', '>', order.createdAt)
    .execute();
  if (counts.length === 0) return;

  const counted = indexBy(counts, (count) => count.variantId);
  const ledger = new StockLedger(tx);
  for (const { variant, qty } of await loadVariants(tx, sold)) {
    if (!counted.has(variant.id)) continue;
    // "Correct count and sell" has put back some already, in the movement before the sale's.
    const corrected = await tx.db
      .selectFrom('stockMovements')
      .select('delta')
      .where('storeId', '=', tx.store.id)
      .where('variantId', '=', variant.id)
      .where('number', '=', variant.movementCount - 1)
      .where('orderId', '=', order.id)
      .executeTakeFirst();
    const delta = qty - (corrected?.delta ?? 0);
    if (delta > 0)
      ledger.move(variant, { delta, reason: 'count', orderId: order.id, note: 'Sold before the stocktake' });
  }
  await ledger.save();
});
