import { paidTowards } from '@retail-merchant/core/orders';
import type { Receipted } from '@retail-merchant/core/receipts';
import { requireUnlock, useCan, useCommand, useFormat } from '@/data';
import { confirm, toastFailure } from '@/ui';

/** Gives a function that asks, voids, and says whether it did. Null where this order or this member cannot. */
export function useVoid(order: Receipted) {
  const { money } = useFormat();
  const command = useCommand('orders.void');
  const isWhole = order.status === 'completed' && order.lines.every((line) => line.returnedQty === 0);
  if (!useCan()('refunds') || !isWhole || order.number === null) return null;

  return async function voidOrder() {
    const isSure = await confirm({
      title: `Void order #${order.number}?`,
      message: 'Its items go back into stock. This cannot be undone.',
      yes: paidTowards(order) > 0 ? `Void and refund ${money(paidTowards(order))}` : 'Void it',
      danger: true,
    });
    if (!isSure) return false;
    try {
      await requireUnlock('Unlock to give a refund');
      await command.run({ id: order.id });
      return true;
    } catch (error) {
      toastFailure(error);
      return false;
    }
  };
}
