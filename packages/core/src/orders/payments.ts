import { conflict, invalid } from '../calls/index';
import { sumOf } from '../collections/index';
import { scaleDown } from '../money/index';
import type { Order, OrderLine, PaymentState, Tender } from './contract';

export interface TenderAmount {
  tender: Tender;
  amountCents: number;
}

export type Balance = Pick<Order, 'status' | 'totalCents' | 'paidCents' | 'creditedCents' | 'refundedCents'>;

export function owedCents(order: Balance): number {
  return order.status === 'canceled' ? 0 : order.totalCents - order.paidCents - order.creditedCents;
}

export function paymentStateOf(order: Balance): PaymentState {
  if (order.refundedCents > 0) return order.refundedCents < order.paidCents ? 'partially_refunded' : 'refunded';
  return order.paidCents + order.creditedCents < order.totalCents ? 'unpaid' : 'paid';
}

/** Gives the payment that names no amount the rest, and refuses payments that do not come to the total. */
export function settleInFull(
  totalCents: number,
  offered: readonly { tender: Tender; amountCents?: number | undefined }[],
  showAmount: (cents: number) => string,
): TenderAmount[] {
  const open = offered.filter((payment) => payment.amountCents === undefined);
  if (open.length > 1) throw invalid('Only one payment can leave out its amount.', 'payments');
  const namedCents = sumOf(offered, (payment) => payment.amountCents ?? 0);
  const restCents = totalCents - namedCents;
  if (restCents < 0 || (restCents > 0 && open.length === 0)) {
    const message = `The payments come to ${showAmount(namedCents)}, but the total is ${showAmount(totalCents)}.`;
    throw conflict('PAYMENT_MISMATCH', message);
  }
  return offered
    .map(({ tender, amountCents = restCents }) => ({ tender, amountCents }))
    .filter((payment) => payment.amountCents > 0);
}

/** What so many of a line's units cost the shopper, rounded down, so that the last one back makes it exact. */
export const worthOfReturned = (line: Pick<OrderLine, 'totalCents' | 'qty'>, units: number) =>
  scaleDown(line.totalCents, units, line.qty);

/** What goods that come back are worth. That first goes to what is still owed, and only the rest is refunded. */
export function settleReturn(
  order: Balance & { lines: readonly OrderLine[] },
  returned: readonly { variantId: string; qty: number }[],
) {
  const unitsBack = new Map(returned.map(({ variantId, qty }) => [variantId, qty]));
  const worthCents = sumOf(
    order.lines,
    (line) =>
      worthOfReturned(line, line.returnedQty + (unitsBack.get(line.variantId) ?? 0)) -
      worthOfReturned(line, line.returnedQty),
  );
  const creditedCents = Math.min(worthCents, owedCents(order));
  return { creditedCents, refundCents: worthCents - creditedCents };
}
