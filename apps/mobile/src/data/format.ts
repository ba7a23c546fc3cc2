import { memoize } from '@retail-merchant/core/collections';
import { amountAsText, formatMoney } from '@retail-merchant/core/money';
import { instantAt, localDate, wallClock } from '@retail-merchant/core/time';
import { deviceLocale } from '@/device/locale';
import { useStore } from './membership';

const { tag, decimalMark } = deviceLocale;
const counts = new Intl.NumberFormat(tag);
const percents = new Intl.NumberFormat(tag, { style: 'percent' });
const days = new Intl.DateTimeFormat(tag, { timeZone: 'UTC', month: 'short', day: 'numeric' });

const formatsFor = memoize((currency: string) =>
  memoize((timeZone: string) => {
    const dates = new Intl.DateTimeFormat(tag, { timeZone, dateStyle: 'medium' });
    const times = new Intl.DateTimeFormat(tag, { timeZone, timeStyle: 'short' });
    const date = (instant: string) => dates.format(new Date(instant));
    const time = (instant: string) => times.format(new Date(instant));
    return {
      date,
      time,
      /** A calendar date, such as a report's. */
      day: (calendarDate: string) => days.format(new Date(calendarDate)),
      /** As of this call. What stays on screen takes it from `useToday`. */
      today: () => localDate(new Date().toISOString(), timeZone),
      /** To and from what the store's own clock shows, for date and time fields. */
      clock: (instant = new Date().toISOString()) => wallClock(instant, timeZone),
      instantAt: (clock: string) => instantAt(clock, timeZone),
      percent: (share: number) => percents.format(share),
      dateTime: (instant: string) => `${date(instant)}, ${time(instant)}`,
      money: (cents: number) => formatMoney(cents, currency, tag),
      /** For a field, without sign or thousands marks. */
      amountText: (cents: number) => amountAsText(cents, currency, decimalMark),
      count: (count: number) => counts.format(count),
      change: (delta: number) => `${delta < 0 ? '−' : '+'}${counts.format(Math.abs(delta))}`,
    };
  }),
);

/** In the device's locale, and the store's currency and time zone. */
export function useFormat() {
  const { currency, timezone } = useStore();
  return formatsFor(currency)(timezone);
}

export type Format = ReturnType<typeof useFormat>;
