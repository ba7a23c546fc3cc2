import { sumOf } from '@retail-merchant/core/collections';
import { pointsStillSpent, worthOfReturned } from '@retail-merchant/core/orders';
import { pointsFor } from '@retail-merchant/core/promotions';
import type { StoreWriting } from '../../platform/index';
import { addPoints } from '../customers/index';
import type { OrderRecord } from './tables';

/** What the goods that the shopper has kept earn, at the rate of the sale. */
function pointsEarned({ store }: StoreWriting, { status, lines, pointsPerUnit }: OrderRecord): number {
  if (status !== 'completed') return 0;
  const keptCents = sumOf(lines, (line) =>
    line.promoted ? line.totalCents - worthOfReturned(line, line.returnedQty) : 0,
  );
  return pointsFor(keptCents, pointsPerUnit, store.currency);
}

/** Gives or takes the difference between what an order earned and cost in points before a change and after it. */
export async function settlePoints(tx: StoreWriting, before: OrderRecord | null, after: OrderRecord) {
  if (!after.customerId) return;
  const balanceOf = (order: OrderRecord) => pointsEarned(tx, order) - pointsStillSpent(order);
  const points = balanceOf(after) - (before ? balanceOf(before) : 0);
  await addPoints(tx, { customerId: after.customerId, orderId: after.id, points });
}
