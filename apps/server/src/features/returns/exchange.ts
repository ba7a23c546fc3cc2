import { spendCredit } from '@retail-merchant/core/orders';
import { handle, newId, requireAccess } from '../../platform/index';
import { loadOrder, presentOrder, recallOrder, requireNewSale, ringUp } from '../orders/index';
import { returnAtOnce } from './lifecycle';

/** The goods come back first, so the last one in stock can be swapped for itself. */
export const exchange = handle('returns.exchange', {
  recall: recallOrder,
  awaitsJobs: true,
  async run(tx, { orderId, sale, ...returned }) {
    requireAccess(tx.member, 'orders');
    await requireNewSale(tx, sale.id);
    const original = await loadOrder(tx, orderId);
    const id = sale.id ?? newId();
    const customerId = sale.customerId ?? (sale.newCustomer ? null : original.customerId);
    await returnAtOnce(tx, original, { ...returned, exchangeOrderId: id }, async (credit) =>
      spendCredit(credit, (await ringUp(tx, { ...sale, id, customerId, credit })).totalCents),
    );
    return presentOrder(await loadOrder(tx, id));
  },
});
