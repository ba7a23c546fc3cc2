// Learns how fast each variant sells from the days that it was in stock, so that selling out does not read as
// selling less. Each variant has a recent rate and a long-run one, and the shop's own past says how to mix them.

const keptEachDay = (halfLifeDays: number) => 0.5 ** (1 / halfLifeDays);
const RECENT = keptEachDay(14);
const LONG_RUN = keptEachDay(200);
/** While a variant is out of stock its recent rate ages too, though more slowly. */
const WHILE_OUT = keptEachDay(21);

/** A day's sales count for at most this many usual ones, so that one bulk buyer does not set the rate. */
const OUTLIER = 6;
/** A day that ended sold out would have sold somewhat more. */
const SOLD_OUT = 1.3;
/** The two rates are put to the test once a variant has been watched this long, against sales up to a week on. */
const WATCHED_DAYS = 14;
const AHEAD_DAYS = 7;
/** How far a long-run rate may be from the truth, as a share of it. */
const DRIFT = 0.4;
/** Imagined days of sale that agree with the long run, so that a quiet shop's few real ones cannot swing it. */
const STEADYING = 10;

export const HISTORY_DAYS = 365;
const FEWEST_DAYS = 7;

export const newShopHistory = () => ({
  /** The two sums of a least-squares fit of what happened to the gap between the two rates. */
  agreement: 0,
  evidence: STEADYING,
  /** By day: how many variants sold, and how many their recent rates expected to. */
  sold: [] as number[],
  expected: [] as number[],
});
export type ShopHistory = ReturnType<typeof newShopHistory>;

/** Sums that fade with age. A "sale day" is one on which any sold. */
export const newHistory = () => ({
  watchedDays: 0,
  recent: { days: 1, saleDays: 0, units: 0 },
  longRun: { days: 1, saleDays: 0 },
  size: { saleDays: 0, units: 0, squares: 0 },
  /** The chance of a sale day by each rate, as it stood up to a week ago. */
  foreseen: { recent: 0, longRun: 0 },
});
export type History = ReturnType<typeof newHistory>;

export interface Day {
  /** Counted from any fixed day, the same for all of a shop's variants. */
  number: number;
  units: number;
  wasInStock: boolean;
  soldOut: boolean;
}

/** Takes a variant's days in order. */
export function learnDay(history: History, shop: ShopHistory, day: Day) {
  const { recent, longRun, size, foreseen } = history;
  if (size.saleDays === 0) {
    // Watching starts with the first sale, which says how many go at a time but not how often.
    if (day.units > 0) Object.assign(size, { saleDays: 1, units: day.units, squares: day.units ** 2 });
    return;
  }
  if (!day.wasInStock) {
    recent.days *= WHILE_OUT;
    recent.saleDays *= WHILE_OUT;
    recent.units *= WHILE_OUT;
    return;
  }
  const units = Math.min(day.units * (day.soldOut ? SOLD_OUT : 1), (OUTLIER * size.units) / size.saleDays);
  const sold = Math.sign(units);
  history.watchedDays += 1;
  if (history.watchedDays > WATCHED_DAYS) tellShop(shop, history, day.number, sold);

  recent.days = recent.days * RECENT + 1;
  recent.saleDays = recent.saleDays * RECENT + sold;
  recent.units = recent.units * RECENT + units;
  longRun.days = longRun.days * LONG_RUN + 1;
  longRun.saleDays = longRun.saleDays * LONG_RUN + sold;
  size.saleDays = size.saleDays * LONG_RUN + sold;
  size.units = size.units * LONG_RUN + units;
  size.squares = size.squares * LONG_RUN + units ** 2;
  if (history.watchedDays % AHEAD_DAYS !== 0) return;
  foreseen.recent = recent.saleDays / recent.days;
  foreseen.longRun = longRun.saleDays / longRun.days;
}

function tellShop(shop: ShopHistory, { recent, longRun, foreseen }: History, day: number, sold: number) {
  const gap = foreseen.recent - foreseen.longRun;
  const variance = foreseen.longRun + 1 / longRun.days;
  shop.agreement += (gap * (sold - foreseen.longRun)) / variance;
  shop.evidence += gap ** 2 / variance;
  shop.sold[day] = (shop.sold[day] ?? 0) + sold;
  shop.expected[day] = (shop.expected[day] ?? 0) + recent.saleDays / recent.days;
}

export interface Outlook {
  /** From 0 where goods sell steadily, to 1 where the last weeks are the best guide. */
  recency: number;
  /** Above 1 while the whole shop is picking up, as before a holiday. */
  trend: number;
}

export function outlookOf(shop: ShopHistory, today: number): Outlook {
  const lately = (byDay: number[]) =>
    byDay.reduce((sum, count, day) => sum + count * RECENT ** (today - day), STEADYING);
  const recency = Math.min(1, Math.max(0, shop.agreement / shop.evidence));
  return { recency, trend: 1 + recency * (lately(shop.sold) / lately(shop.expected) - 1) };
}

export interface Forecast {
  perDay: number;
  /** The variance of sales for each unit expected: 1 where they go singly, more where they go in lots. */
  lumpiness: number;
  /** How unsure the rate itself is, as a share of it. */
  drift: number;
}

/** Null until the variant has been in stock for a week after its first sale. */
export function forecastOf(
  { watchedDays, recent, longRun, size }: History,
  { recency, trend }: Outlook,
): Forecast | null {
  if (watchedDays < FEWEST_DAYS) return null;
  const usualSize = size.units / size.saleDays;
  const [recentRate, longRunRate] = [recent.units / recent.days, (usualSize * longRun.saleDays) / longRun.days];
  return {
    perDay: trend * (recency * recentRate + (1 - recency) * longRunRate),
    lumpiness: (usualSize + size.squares / size.units) / 2,
    drift: DRIFT * (1 - recency),
  };
}
