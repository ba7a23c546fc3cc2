import { conflict, invalid } from '../calls/index';
import { sumOf } from '../collections/index';
import { allocate, scaleDown } from '../money/index';
import type { Order, OrderLine, PaymentState, Tender } from './contract';

export interface TenderAmount {
  tender: Tender;
  amountCents: number;
}

export const totalOf = (amounts: readonly TenderAmount[], tender?: Tender) =>
  sumOf(amounts, (one) => (!tender || one.tender === tender ? one.amountCents : 0));

export type Balance = Pick<
  Order,
  'status' | 'totalCents' | 'paidCents' | 'creditedCents' | 'overpaidCents' | 'refundedCents'
>;

/** What has been paid for the order as it now stands. */
export const paidTowards = (order: Balance) => order.paidCents - order.overpaidCents;

export function owedCents(order: Balance): number {
  return order.status === 'canceled' ? 0 : order.totalCents - paidTowards(order) - order.creditedCents;
}

export function paymentStateOf(order: Balance): PaymentState {
  if (order.refundedCents > 0) return order.refundedCents < order.paidCents ? 'partially_refunded' : 'refunded';
  return paidTowards(order) + order.creditedCents < order.totalCents ? 'unpaid' : 'paid';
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

/** As much of a credit as a total uses up, taken from its tenders in proportion. */
export function spendCredit(credit: readonly TenderAmount[], totalCents: number): TenderAmount[] {
  const shares = allocate(
    Math.min(totalCents, totalOf(credit)),
    credit.map(({ amountCents }) => amountCents),
  );
  return credit
    .map(({ tender }, at) => ({ tender, amountCents: shares[at] ?? 0 }))
    .filter((share) => share.amountCents > 0);
}

/** Units that come back, with their share of what their line cost the shopper and of its tax. */
export interface Goods {
  variantId: string;
  qty: number;
  worthCents: number;
  taxCents: number;
}

type Units = readonly { variantId: string; qty: number }[];

export function goodsOf<Line extends OrderLine>(lines: readonly Line[], returned: Units): (Goods & { line: Line })[] {
  const unitsBack = new Map(returned.map(({ variantId, qty }) => [variantId, qty]));
  return lines.flatMap((line) => {
    const qty = unitsBack.get(line.variantId);
    if (!qty) return [];
    const shareOf = (cents: number) =>
      scaleDown(cents, line.returnedQty + qty, line.qty) - scaleDown(cents, line.returnedQty, line.qty);
    return {
      line,
      variantId: line.variantId,
      qty,
      worthCents: shareOf(line.totalCents),
      taxCents: shareOf(line.taxCents),
    };
  });
}

/**
 * What goods that come back are worth, with the delivery fee where the order is voided. That first goes to what is still
 * owed, and only the rest is refunded.
 */
export function settleReturn(
  order: Balance & Pick<Order, 'voidedAt' | 'deliveryFeeCents'> & { lines: readonly OrderLine[] },
  returned: Units,
) {
  const feeCents = order.voidedAt ? order.deliveryFeeCents : 0;
  const worthCents = feeCents + sumOf(goodsOf(order.lines, returned), (goods) => goods.worthCents);
  const creditedCents = Math.min(worthCents, owedCents(order));
  return { creditedCents, refundCents: worthCents - creditedCents };
}
