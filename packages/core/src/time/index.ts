import { memoize } from '../collections/index';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const DATE = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
const dateFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, ...DATE }));
const timeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
);

/** The calendar date, as YYYY-MM-DD, that an instant falls on in a time zone. */
export function localDate(instant: string, timeZone: string): string {
  const [month, day, year] = dateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** What a clock on the wall shows, as YYYY-MM-DDTHH:mm. */
export const wallClock = (instant: string, timeZone: string) =>
  `${localDate(instant, timeZone)}T${timeFormat(timeZone).format(new Date(instant))}`;

/** The instant of a wall-clock time. One that a clock change repeats is its first; one that it skips comes after the gap. */
export function instantAt(clock: string, timeZone: string): string {
  const asUtc = Date.parse(`${clock}Z`);
  const shownAt = (time: number) => Date.parse(`${wallClock(new Date(time).toISOString(), timeZone)}Z`);
  const withOffsetOf = (time: number) => asUtc - (shownAt(time) - time);
  const [before, after] = [withOffsetOf(asUtc - DAY_MS), withOffsetOf(asUtc + DAY_MS)];
  return new Date(shownAt(before) !== asUtc && shownAt(after) === asUtc ? after : before).toISOString();
}

export function addMilliseconds(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** Calendar arithmetic, so a day of 23 or 25 hours counts as one day. */
export const addDays = (date: string, days: number) => addMilliseconds(date, days * DAY_MS).slice(0, 10);

export const monthOf = (date: string) => date.slice(0, 7);

/** Dates in the store's zone, both included. */
export interface Period {
  from: string;
  to: string;
}

export const lengthOf = ({ from, to }: Period) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
export const datesOf = (period: Period) =>
  Array.from({ length: lengthOf(period) }, (_, at) => addDays(period.from, at));
export const lastDays = (days: number, today: string): Period => ({ from: addDays(today, 1 - days), to: today });

export function isTimeZone(name: string): boolean {
  try {
    // An offset such as "+01:00" passes Intl on newer engines, but would miss every clock change.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
