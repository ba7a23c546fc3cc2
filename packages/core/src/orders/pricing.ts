import { sumOf } from '../collections/index';
import { allocate, scaleHalfUp } from '../money/index';
import type { TaxSettings } from '../stores/index';

export interface BasketLine {
  unitPriceCents: number;
  qty: number;
  /** Null, or a rate that is gone, means the store's first rate. */
  taxRateId: string | null;
}

export interface DiscountTerms {
  kind: 'percent' | 'fixed';
  /** A whole percent, or minor units. */
  value: number;
}

export interface Discount<Line> extends DiscountTerms {
  /** Left out, it covers every line. */
  covers?: (line: Line) => boolean;
}

export interface Basket<Line> {
  lines: readonly Line[];
  tax: TaxSettings;
  discount?: Discount<Line> | null | undefined;
  deliveryFeeCents?: number;
}

export interface LinePrice {
  subtotalCents: number;
  discountCents: number;
  taxCents: number;
  /** What the line costs the shopper. Refunds are worked out from this. */
  totalCents: number;
}

export interface TaxCharge {
  rateId: string;
  name: string;
  percent: number;
  taxCents: number;
}

export interface PricedBasket<Line> extends LinePrice {
  lines: (Line & LinePrice)[];
  taxes: TaxCharge[];
  deliveryFeeCents: number;
}

const MILLION = 1_000_000;

/** The one place where a basket gets its price, on the till and on the server alike. */
export function priceBasket<Line extends BasketLine>(basket: Basket<Line>): PricedBasket<Line> {
  const { tax, discount, deliveryFeeCents = 0 } = basket;
  const lines = basket.lines.map((line) => {
    const subtotalCents = line.unitPriceCents * line.qty;
    return Object.assign({}, line, { subtotalCents, discountCents: 0, taxCents: 0, totalCents: subtotalCents });
  });
  if (discount) applyDiscount(discount.covers ? lines.filter(discount.covers) : lines, discount);

  const taxes = tax.rates.flatMap(({ id: rateId, name, percent }): TaxCharge[] => {
    const taxed = lines.filter((line) => rateOf(line, tax)?.id === rateId);
    return taxed.length === 0 ? [] : [{ rateId, name, percent, taxCents: applyTax(taxed, percent, tax) }];
  });

  return {
    lines,
    taxes,
    subtotalCents: sumOf(lines, (line) => line.subtotalCents),
    discountCents: sumOf(lines, (line) => line.discountCents),
    taxCents: sumOf(lines, (line) => line.taxCents),
    deliveryFeeCents,
    totalCents: sumOf(lines, (line) => line.totalCents) + deliveryFeeCents,
  };
}

export function rateOf(line: Pick<BasketLine, 'taxRateId'>, { rates }: TaxSettings) {
  return rates.find((rate) => rate.id === line.taxRateId) ?? rates[0];
}

function applyDiscount(lines: LinePrice[], { kind, value }: DiscountTerms) {
  const coveredCents = sumOf(lines, (line) => line.totalCents);
  const offeredCents = kind === 'percent' ? scaleHalfUp(coveredCents, value, 100) : value;
  spread(Math.min(offeredCents, coveredCents), lines, (line, shareCents) => {
    line.discountCents = shareCents;
    line.totalCents -= shareCents;
  });
}

function applyTax(lines: LinePrice[], percent: number, { pricesIncludeTax }: TaxSettings): number {
  const perMillion = Math.round((percent * MILLION) / 100);
  const taxedCents = sumOf(lines, (line) => line.totalCents);
  const taxCents = scaleHalfUp(taxedCents, perMillion, pricesIncludeTax ? MILLION + perMillion : MILLION);
  spread(taxCents, lines, (line, shareCents) => {
    line.taxCents = shareCents;
    if (!pricesIncludeTax) line.totalCents += shareCents;
  });
  return taxCents;
}

function spread(amountCents: number, lines: LinePrice[], give: (line: LinePrice, shareCents: number) => void) {
  const shares = allocate(
    amountCents,
    lines.map((line) => line.totalCents),
  );
  lines.forEach((line, position) => give(line, shares[position] ?? 0));
}
