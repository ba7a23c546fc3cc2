import { indexBy, sumOf } from '../collections/index';
import { owedCents, TENDER_NAMES, totalOf, type OrderDetail, type Payment, type TenderAmount } from '../orders/index';
import { handedBack, type Refund } from '../refunds/index';
import { countOf } from '../text/index';

export interface Amount {
  label: string;
  cents: number;
}

/** What a receipt says, whether it is then shown, printed or sent. */
export interface Receipt {
  title: string;
  /** Null for a sale that still waits on the device. */
  number: string | null;
  /** What its code holds. */
  orderId: string;
  refundId: string | null;
  at: string;
  sellerName: string | null;
  customerName: string | null;
  lines: { name: string; qty: number; unitPriceCents: number | null; cents: number }[];
  /** From the lines to the total. */
  steps: Amount[];
  totalCents: number;
  tenders: Amount[];
  taxes: { label: string; netCents: number; taxCents: number }[];
  note: string | null;
}

/** An order, or as much of one as a till knows before the server has answered. */
export type Receipted = Pick<
  OrderDetail,
  | 'id'
  | 'status'
  | 'createdAt'
  | 'voidedAt'
  | 'sellerName'
  | 'customerName'
  | 'note'
  | 'lines'
  | 'taxes'
  | 'pricesIncludeTax'
  | 'subtotalCents'
  | 'discountCents'
  | 'deliveryFeeCents'
  | 'totalCents'
  | 'promotionName'
  | 'pointsSpent'
  | 'paidCents'
  | 'creditedCents'
  | 'overpaidCents'
  | 'refundedCents'
  | 'changeCents'
> & { number: number | null; payments: readonly Pick<Payment, 'tender' | 'amountCents' | 'exchanged'>[] };

const notZero = (amounts: Amount[]) => amounts.filter(({ cents }) => cents !== 0);
const byTender = ({ tender, amountCents }: TenderAmount): Amount => ({
  label: TENDER_NAMES[tender],
  cents: amountCents,
});

export const nameOfDiscount = ({ promotionName, pointsSpent }: Pick<Receipted, 'promotionName' | 'pointsSpent'>) =>
  promotionName ?? (pointsSpent > 0 ? countOf(pointsSpent, 'point') : 'Discount');

function taxesOf(
  { taxes }: Receipted,
  taxed: readonly { taxRateId: string | null; totalCents: number; taxCents: number }[],
) {
  return taxes.flatMap(({ rateId, name, percent }) => {
    const atRate = taxed.filter((line) => line.taxRateId === rateId);
    const taxCents = sumOf(atRate, (line) => line.taxCents);
    const netCents = sumOf(atRate, (line) => line.totalCents) - taxCents;
    return atRate.length === 0 ? [] : { label: `${name} ${percent}%`, netCents, taxCents };
  });
}

function tendersOf(order: Receipted): Amount[] {
  const taken = order.payments.filter((payment) => !payment.exchanged);
  const cashCents = totalOf(taken, 'cash');
  // No change was given if the cash has since been corrected to another tender.
  const changeCents = cashCents > 0 ? order.changeCents : 0;
  return notZero([
    { label: 'Exchanged goods', cents: totalOf(order.payments) - totalOf(taken) },
    ...taken.filter(({ tender }) => tender !== 'cash').map(byTender),
    byTender({ tender: 'cash', amountCents: cashCents + changeCents }),
    { label: 'Change', cents: changeCents },
    { label: 'Refunded for the change of order', cents: -order.overpaidCents },
    { label: 'Returned before it was paid', cents: order.creditedCents },
    { label: 'Still owed', cents: owedCents(order) },
  ]);
}

export function receiptOfSale(order: Receipted): Receipt {
  const taxes = taxesOf(order, order.lines);
  const steps = notZero([
    { label: nameOfDiscount(order), cents: -order.discountCents },
    ...(order.pricesIncludeTax ? [] : taxes.map(({ label, taxCents }) => ({ label, cents: taxCents }))),
    { label: 'Delivery', cents: order.deliveryFeeCents },
  ]);
  return {
    title: order.voidedAt
      ? 'Voided sale'
      : { completed: 'Receipt', pending: 'Order', canceled: 'Canceled order' }[order.status],
    number: order.number === null ? null : `#${order.number}`,
    orderId: order.id,
    refundId: null,
    at: order.createdAt,
    sellerName: order.sellerName,
    customerName: order.customerName,
    lines: order.lines.map(({ name, qty, unitPriceCents }) => ({
      name,
      qty,
      unitPriceCents,
      cents: qty * unitPriceCents,
    })),
    steps: steps.length > 0 ? [{ label: 'Subtotal', cents: order.subtotalCents }, ...steps] : [],
    totalCents: order.totalCents,
    tenders: tendersOf(order),
    taxes,
    note: order.note,
  };
}

/** Its lines are what the goods had cost, after their discount and with their tax. */
export function receiptOfRefund(order: OrderDetail, refund: Refund): Receipt {
  const sold = indexBy(order.lines, (line) => line.variantId);
  const goods = refund.goods.map(({ variantId, qty, worthCents, taxCents }) => {
    const { name = '', taxRateId = null } = sold.get(variantId) ?? {};
    return { name, qty, taxRateId, totalCents: worthCents, taxCents };
  });
  const isWhole = goods.length > 0 && (order.voidedAt !== null || order.status === 'canceled');
  const feeCents = isWhole ? order.deliveryFeeCents : 0;
  const restCents = refund.amountCents - feeCents - sumOf(goods, (each) => each.totalCents);
  return {
    title: 'Refund',
    number: `#${order.number}-R${refund.number}`,
    orderId: order.id,
    refundId: refund.id,
    at: refund.createdAt,
    sellerName: null,
    customerName: order.customerName,
    lines: goods.map(({ name, qty, totalCents }) => ({ name, qty, unitPriceCents: null, cents: totalCents })),
    steps: notZero([
      { label: 'Delivery', cents: feeCents },
      { label: restCents > 0 ? 'Change of order' : 'Not yet paid', cents: restCents },
    ]),
    totalCents: refund.amountCents,
    tenders: notZero([
      { label: 'Exchanged for other goods', cents: totalOf(refund.exchanged) },
      ...handedBack(refund).map(byTender),
    ]),
    taxes: taxesOf(order, goods),
    note: null,
  };
}
