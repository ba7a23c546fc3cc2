import { CURRENCIES, isCurrency } from '@retail-merchant/core/money';
import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getCountryForTimezone,
  getTimezone,
} from 'countries-and-timezones';
import currencyByCountry from 'country-to-currency';
import { deviceLocale } from '@/device/locale';

export const CURRENCY_CHOICES = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));

// Aliases are offered too, since many countries have no zone of their own: Amsterdam is an alias of Brussels.
export const TIME_ZONE_CHOICES = Object.values(getAllTimezones({ deprecated: true }))
  .filter(({ name, countries }) => name === 'UTC' || (name.includes('/') && countries.length > 0))
  .map(({ name, countries, utcOffsetStr }) => ({
    value: name as string,
    label: name.replaceAll('_', ' '),
    detail: [...countries.map((code) => getCountry(code).name), `UTC${utcOffsetStr}`].join(' · '),
  }));

export function deviceDefaults() {
  const timezone = getTimezone(deviceLocale.timeZone ?? '')?.name ?? 'UTC';
  // Where the device is says more than its language does: plenty of phones outside America are set to en-US.
  const country = getCountryForTimezone(timezone)?.id ?? deviceLocale.region ?? '';
  const currency = (currencyByCountry as Record<string, string>)[country] ?? deviceLocale.currency ?? '';
  return { timezone, currency: isCurrency(currency) ? currency : '' };
}

export const COUNTRY_CHOICES = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id as string, label: name }))
  .sort((a, b) => a.label.localeCompare(b.label));
