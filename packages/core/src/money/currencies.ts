import currencyCodes from 'currency-codes';
import { indexBy, memoize } from '../collections/index';

export interface Currency {
  code: string;
  name: string;
  decimals: number;
}

// ISO 4217 also lists metals, funds and test codes, all under X. These four X codes are real money.
const SHARED_CURRENCIES = ['XAF', 'XCD', 'XOF', 'XPF'];

/** From the ISO table, because `Intl` shows no decimals for some currencies that have them, such as IDR and HUF. */
export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !code.startsWith('X') || SHARED_CURRENCIES.includes(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const currenciesByCode = indexBy(CURRENCIES, (currency) => currency.code);

export const isCurrency = (code: string) => currenciesByCode.has(code);

export function decimalsOf(code: string): number {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency.decimals;
}

const formatter = memoize((locale: string) =>
  memoize((currency: string) => {
    const decimals = decimalsOf(currency);
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
  }),
);

export function formatMoney(cents: number, currency: string, locale: string): string {
  // Exact: an amount has fewer than the 15 digits that a double keeps.
  return formatter(locale)(currency).format(cents / 10 ** decimalsOf(currency));
}

/** The bare digits, as a person would type them into a field. */
export function amountAsText(cents: number, currency: string, decimalMark = '.'): string {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return String(cents);
  const digits = String(cents).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}${decimalMark}${digits.slice(-decimals)}`;
}
