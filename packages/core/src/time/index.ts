import { memoize } from '../collections/index';

const dateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

/** The calendar date, as YYYY-MM-DD, that an instant falls on in a time zone. */
export function localDate(instant: string, timeZone: string): string {
  const [month, day, year] = dateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Calendar arithmetic, so a day of 23 or 25 hours counts as one day. */
export function addDays(date: string, days: number): string {
  const moved = new Date(date);
  moved.setUTCDate(moved.getUTCDate() + days);
  return moved.toISOString().slice(0, 10);
}

export const monthOf = (date: string) => date.slice(0, 7);

export const DAY_MS = 24 * 60 * 60 * 1000;

export function addMilliseconds(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    // An offset such as "+01:00" passes Intl on newer engines, but would miss every clock change.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
