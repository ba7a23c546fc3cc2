import { scaleHalfUp } from '../money/index';

export type PriceChange = { kind: 'priceByAmount'; cents: number } | { kind: 'priceByPercent'; percent: number };

const HUNDREDTHS = 100;

/** A percent has at most two decimals, and the new price is rounded half up. An amount can take it below zero. */
export function changedPrice(priceCents: number, change: PriceChange): number {
  if (change.kind === 'priceByAmount') return priceCents + change.cents;
  return scaleHalfUp(priceCents, Math.round((100 + change.percent) * HUNDREDTHS), 100 * HUNDREDTHS);
}
