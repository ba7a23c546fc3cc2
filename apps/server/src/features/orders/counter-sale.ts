import { conflict, type ParsedInput } from '@retail-merchant/core';
import { formatMoney } from '@retail-merchant/core/money';
import type { TenderAmount } from '@retail-merchant/core/orders';
import { requireAccess, type StoreWriting } from '../../platform/index';
import { loadSaleLines } from '../catalog/index';
import { loadCustomer, meetCustomer } from '../customers/index';
import { logActivity } from '../stores/index';
import { placeOrder } from './place';
import { ordersOf } from './records';

type Sale = ParsedInput<'orders.recordSale'> & { credit?: TenderAmount[] };

export async function requireNewSale(tx: StoreWriting, id: string | undefined) {
  const earlier = id && (await ordersOf(tx).where('o.id', '=', id).executeTakeFirst());
  if (earlier) throw conflict('ORDER_EXISTS', `This sale was already recorded, as order #${earlier.number}.`);
}

async function customerOf(tx: StoreWriting, { customerId, newCustomer }: Sale) {
  if (customerId) return loadCustomer(tx, customerId);
  return newCustomer ? meetCustomer(tx, newCustomer) : null;
}

export async function ringUp(tx: StoreWriting, sale: Sale) {
  if (sale.discount) requireAccess(tx.member, 'promotions');
  const order = await placeOrder(tx, {
    ...sale,
    channel: 'instore',
    status: 'completed',
    lines: await loadSaleLines(tx, sale.lines),
    customer: await customerOf(tx, sale),
  });
  if (sale.discount) {
    const change = `Manual discount of ${formatMoney(order.discountCents, tx.store.currency, 'en')}`;
    await logActivity(tx, { kind: 'price', subject: `Order #${order.number}`, change });
  }
  return order;
}
