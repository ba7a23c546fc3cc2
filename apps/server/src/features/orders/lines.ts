import { conflict, invalid, LIMITS } from '@retail-merchant/core';
import { groupBy, sumOf } from '@retail-merchant/core/collections';
import { rateOf, type BasketLine, type PricedBasket } from '@retail-merchant/core/orders';
import type { TaxSettings } from '@retail-merchant/core/stores';
import { formatCount } from '@retail-merchant/core/text';
import { flag, toJson } from '../../platform/index';
import { nameOf } from '../stock/index';
import type { Wanted } from './price';
import type { OrderLineRow, OrderRow } from './tables';

/** Stock is checked on the sum for each variant, however the request spread it over lines. */
export function oneLinePerVariant(lines: readonly Wanted[]): Wanted[] {
  return [...groupBy(lines, (line) => line.variant)].map(([variant, sameVariant]) => {
    const qty = sumOf(sameVariant, (line) => line.qty);
    if (qty > LIMITS.unitsPerLine) {
      throw invalid(`An order can have at most ${formatCount(LIMITS.unitsPerLine)} of ${variant.sku}.`, 'lines');
    }
    return { variant, qty };
  });
}

export function requireOnSale(wanted: readonly Wanted[]) {
  const gone = wanted.find(({ variant }) => !variant.onSale);
  if (gone) throw conflict('ARCHIVED', `${nameOf(gone.variant)} is no longer on sale.`);
}

type Priced = PricedBasket<Wanted & BasketLine & { promoted: boolean }>;

export function totalsOf({ subtotalCents, discountCents, taxCents, taxes, deliveryFeeCents, totalCents }: Priced) {
  return { subtotalCents, discountCents, taxCents, taxes: toJson(taxes), deliveryFeeCents, totalCents };
}

export const lineRowsOf = ({ storeId, id: orderId }: OrderRow, lines: Priced['lines'], tax: TaxSettings) =>
  lines.map(({ variant, ...line }, position): OrderLineRow => ({
    storeId,
    orderId,
    position,
    productId: variant.productId,
    variantId: variant.id,
    name: nameOf(variant),
    sku: variant.sku,
    category: variant.category,
    qty: line.qty,
    unitPriceCents: line.unitPriceCents,
    unitCostCents: variant.costCents,
    discountCents: line.discountCents,
    taxRateId: rateOf(line, tax)?.id ?? null,
    taxCents: line.taxCents,
    totalCents: line.totalCents,
    tracked: variant.tracked,
    promoted: flag(line.promoted),
    returnedQty: 0,
  }));
