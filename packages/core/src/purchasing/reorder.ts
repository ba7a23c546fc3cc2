import { countOf, formatCount } from '../text/index';
import type { Forecast } from './forecast';
import type { ReorderPlan, StockLevelChoice } from './suggestions';

export const FORMULA_DAYS = 28;
const COVER_DAYS = 14;

/** The plain formula's stock to hold: so many days at the mean of the last 28. */
export const formulaLevel = (units: number, coverDays = COVER_DAYS) => Math.ceil((units * coverDays) / FORMULA_DAYS);

/** More than 60 days at that mean. */
export const isOverstock = (stock: number, units: number) => units > 0 && 7 * stock > 15 * units;

/** Safety stock, in standard deviations of demand until the delivery after next. */
export const SAFETY: Record<StockLevelChoice, number> = { lean: 0.8, balanced: 1.8, safe: 2.8 };

export type Rhythm = Pick<ReorderPlan, 'leadDays' | 'everyDays'>;

function safetyStock({ perDay, lumpiness, drift }: Forecast, { leadDays, everyDays }: Rhythm, safety: number) {
  const expected = perDay * (leadDays + everyDays);
  return safety * Math.sqrt(expected * lumpiness + (expected * drift) ** 2);
}

/** An order made today has to last until the next one has arrived. */
export const plannedLevel = (forecast: Forecast, rhythm: Rhythm, safety: number) =>
  Math.ceil(forecast.perDay * (rhythm.leadDays + rhythm.everyDays) + safetyStock(forecast, rhythm, safety));

export const averageStock = (forecast: Forecast, rhythm: Rhythm, safety: number) =>
  (forecast.perDay * rhythm.everyDays) / 2 + safetyStock(forecast, rhythm, safety);

export interface Planned {
  level: number;
  perDay: number;
  daysToDelivery: number;
}

/** Sales that will be missed before the next delivery are gone, so they are not ordered for. */
export function plannedQuantity({ level, perDay, daysToDelivery }: Planned, stock: number) {
  return Math.max(0, level - Math.max(stock, Math.floor(perDay * daysToDelivery)));
}

interface Position {
  stock: number;
  /** Sold in the last 28 days. */
  units: number;
  planned: (Planned & Rhythm) | null;
}

function paceOf(perDay: number) {
  const [rate, span] = perDay >= 1 ? [perDay, 'day'] : perDay >= 1 / 7 ? [7 * perDay, 'week'] : [30 * perDay, 'month'];
  return rate < 0.5
    ? 'less than 1 a month'
    : `about ${rate < 10 ? Number(rate.toFixed(1)) : formatCount(Math.round(rate))} a ${span}`;
}

/** What to order, and why in a sentence. */
export function suggest({ stock, units, planned }: Position) {
  if (!planned && units === 0)
    return {
      reorderQty: null,
      overstock: false,
      reason: `Not enough data: none sold in the last ${FORMULA_DAYS} days.`,
    };
  const level = planned?.level ?? formulaLevel(units);
  const reorderQty = planned ? plannedQuantity(planned, stock) : Math.max(0, level - stock);
  const overstock = stock >= level && isOverstock(stock, units);
  const sold = `Sold ${formatCount(units)} in the last ${FORMULA_DAYS} days`;
  const have = `you have ${stock === 0 ? 'none' : formatCount(stock)}`;
  if (overstock) return { reorderQty, overstock, reason: `${sold} and ${have}, which is over 60 days’ worth.` };
  if (!planned)
    return { reorderQty, overstock, reason: `${sold}, so ${COVER_DAYS} days need ${formatCount(level)}, and ${have}.` };
  const missed = reorderQty > 0 ? level - stock - reorderQty : 0;
  const span = countOf(planned.leadDays + planned.everyDays, 'day');
  const less = missed > 0 ? `, less ${formatCount(missed)} that you will miss before a delivery` : '';
  const reason = `Sells ${paceOf(planned.perDay)} when in stock, so ${span} with a margin need ${formatCount(level)}${less}, and ${have}.`;
  return { reorderQty, overstock, reason };
}
