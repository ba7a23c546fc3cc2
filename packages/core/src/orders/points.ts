import { conflict } from '../calls/index';
import { sumOf } from '../collections/index';
import { scaleDown } from '../money/index';
import { countOf } from '../text/index';
import type { Order, OrderLine } from './contract';
import type { BasketLine, DiscountTerms } from './pricing';

type Lines = readonly Pick<BasketLine, 'unitPriceCents' | 'qty'>[];

/** No point is spent for less than it is worth. */
export const pointsThatFit = (lines: Lines, pointValueCents: number) =>
  Math.floor(sumOf(lines, (line) => line.unitPriceCents * line.qty) / pointValueCents);

export function discountForPoints(
  points: number,
  lines: Lines,
  customer: { name: string; loyaltyPoints: number } | null,
  { pointValueCents }: { pointValueCents: number },
): DiscountTerms {
  const refusal = (code: string, message: string) => conflict(code, message, { fields: { spendPoints: message } });
  if (pointValueCents === 0) throw refusal('POINTS_OFF', 'Points cannot be spent until an Owner sets their value.');
  if (!customer) throw refusal('POINTS_NEED_CUSTOMER', 'Spending points needs a customer.');
  if (points > customer.loyaltyPoints)
    throw refusal('NOT_ENOUGH_POINTS', `${customer.name} has ${countOf(customer.loyaltyPoints, 'point')}.`);
  const most = pointsThatFit(lines, pointValueCents);
  if (points > most) throw refusal('TOO_MANY_POINTS', `This order can take ${countOf(most, 'point')} at most.`);
  return { kind: 'fixed', value: points * pointValueCents };
}

/** Goods that come back give back the points behind their share of the discount. */
export function pointsStillSpent(
  order: Pick<Order, 'status' | 'pointsSpent' | 'discountCents'> & { lines: readonly OrderLine[] },
): number {
  if (order.pointsSpent === 0 || order.status === 'canceled') return 0;
  const returnedCents = sumOf(order.lines, (line) => scaleDown(line.discountCents, line.returnedQty, line.qty));
  return order.pointsSpent - scaleDown(order.pointsSpent, returnedCents, Math.max(1, order.discountCents));
}
