import { isCustom, rateOf, totalOf, type Charged, type Tender, type TenderAmount } from '@retail-merchant/core/orders';
import { covers, discountOf } from '@retail-merchant/core/promotions';
import type { Receipted } from '@retail-merchant/core/receipts';
import { variantName } from '@retail-merchant/core/stock';
import type { TaxSettings } from '@retail-merchant/core/stores';
import type { PricedSale, Sale } from './usePricing';

export interface Paying {
  /** Pays whatever `parts` leave. */
  tender: Tender;
  parts?: TenderAmount[];
  cashGivenCents?: number | undefined;
}

/** Every payment names its amount, so the server refuses a total other than the one that was shown. */
export function requestOf({ customer, entered, discount, note }: Sale, priced: PricedSale, paying: Paying) {
  const { tender, parts = [], cashGivenCents } = paying;
  return {
    lines: priced.lines.map(({ variant: { id, productName: name, priceCents, taxRateId }, qty }) => ({
      variantId: id,
      qty,
      custom: isCustom(id) ? { name, priceCents, taxRateId } : undefined,
    })),
    payments: [...parts, { tender, amountCents: Math.max(0, priced.dueCents - totalOf(parts)) }],
    cashGivenCents,
    promotionCode: entered?.code,
    discount,
    spendPoints: priced.pointsSpent || undefined,
    note,
    ...(customer && ('id' in customer ? { customerId: customer.id } : { newCustomer: customer })),
  };
}

export const chargedOf = ({ lines, promotion }: PricedSale, tax: TaxSettings): Charged => ({
  lines: lines.map((line) => ({
    variantId: line.variant.id,
    unitPriceCents: line.unitPriceCents,
    taxRateId: line.taxRateId,
    promoted: !!promotion && covers(promotion, line),
  })),
  tax,
  promotion: promotion && { id: promotion.id, ...discountOf(promotion) },
});

/** From what the till knows, so that there is a receipt with no connection too. */
export function receiptedOf(
  { customer, note }: Sale,
  priced: PricedSale,
  { payments, cashGivenCents }: ReturnType<typeof requestOf>,
  tax: TaxSettings,
): Omit<Receipted, 'id' | 'number' | 'createdAt' | 'sellerName'> {
  return {
    ...priced,
    status: 'completed',
    voidedAt: null,
    customerName: customer?.name ?? null,
    note: note ?? null,
    lines: priced.lines.map(({ variant, ...line }) => ({
      ...line,
      variantId: variant.id,
      name: variantName(variant),
      sku: variant.sku,
      taxRateId: rateOf(line, tax)?.id ?? null,
      returnedQty: 0,
    })),
    pricesIncludeTax: tax.pricesIncludeTax,
    payments: payments.map((payment) => ({ ...payment, exchanged: false })),
    paidCents: priced.totalCents,
    changeCents: cashGivenCents === undefined ? 0 : cashGivenCents - totalOf(payments, 'cash'),
    creditedCents: 0,
    overpaidCents: 0,
    refundedCents: 0,
  };
}
