import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, decimalSeparator, regionCode, currencyCode }] = getLocales();

export const deviceLocale = {
  tag: languageTag,
  decimalMark: decimalSeparator === ',' ? ',' : '.',
  region: regionCode,
  /** A browser does not say. */
  currency: currencyCode,
  timeZone: getCalendars()[0].timeZone,
} as const;
