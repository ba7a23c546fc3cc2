import { memoize } from '../collections/index';
import { decimalsOf } from './currencies';

export type Reading = { value: number } | { error: string };
export type DecimalMark = '.' | ',';

const DECIMAL_MARKS: readonly DecimalMark[] = ['.', ','];

// Thousands come in threes, or in India's twos before the last three.
const NUMBER_WITH = {
  '.': /^(?<whole>\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(?<fraction>\d*))?$/,
  ',': /^(?<whole>\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(?<fraction>\d*))?$/,
};

/** The number in units of 10^-decimals, `undefined` if it is no number with this mark, or 'too precise'. */
function readWith(mark: DecimalMark, written: string, decimals: number): number | 'too precise' | undefined {
  const groups = NUMBER_WITH[mark].exec(written)?.groups;
  if (!groups || !/\d/.test(written)) return undefined;
  const fraction = (groups.fraction ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) return 'too precise';
  return Number((groups.whole ?? '').replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
}

/**
 * Reads a number as people write it, with either decimal mark and with or without thousands marks, and never through
 * a float. Where it could be read two ways, the known mark decides; without one that is an error.
 */
export function readNumber(text: string, decimals: number, knownMark?: DecimalMark): Reading {
  // Most figures in a file of thousands are this plain.
  const [, units, fraction = ''] = /^(\d+)(?:\.(\d{1,2}))?$/.exec(text) ?? [];
  if (units && fraction.length <= decimals) return { value: Number(units + fraction.padEnd(decimals, '0')) };
  const written = text
    .trim()
    .replace(/\s/g, ' ')
    .replace(/[０-９．，]/g, (wide) => wide.normalize('NFKC'));
  if (/^\d[\d.,]*E[+-]\d+$/i.test(written)) return { error: `“${text}” is in scientific notation. Write it out.` };
  if (/^[-−]\s?[\d.,]/.test(written)) return { error: `“${text}” is negative.` };
  const readings = DECIMAL_MARKS.map((mark) => readWith(mark, written, decimals));
  const preferred = knownMark && readWith(knownMark, written, decimals);
  const distinct = [...new Set(preferred === undefined ? readings : [preferred])].filter((one) => one !== undefined);
  const [value] = distinct;
  if (value === undefined) return { error: `“${text}” is not a number.` };
  if (distinct.length > 1) {
    // Nobody writes a fraction of a yen or a unit, unless it is all zeros: "1,280" is 1280, but "36.000" could be 36.
    const whole = distinct.filter((one) => one !== 'too precise');
    if (decimals === 0 && whole.length === 1 && whole[0] !== undefined) return { value: whole[0] };
    return { error: `“${text}” could be read two ways. Write it without a thousands mark or extra decimals.` };
  }
  if (value !== 'too precise') return { value };
  return {
    error: decimals === 0 ? `“${text}” is not a whole number.` : `“${text}” has more than ${decimals} decimals.`,
  };
}

/** Currency signs that are spelled with letters. */
const LETTER_SIGNS = 'kr|zł|Kč|Ft|lei|лв|руб|р|грн|Fr|Rs|Rp|RM|R|TL|Ksh|円|元|원|บาท';

const signsOf = memoize((currency: string) => {
  const sign = `(?:[A-Z]{0,2}\\p{Sc}|(?:${currency}|${LETTER_SIGNS})\\.?)`;
  return new RegExp(`^${sign}|${sign}$`, 'giu');
});

/** An amount in minor units. A currency sign or the store's own code may stand beside it. */
export function readAmount(text: string, currency: string, knownMark?: DecimalMark): Reading {
  const bare = text.trim().replace(signsOf(currency), '');
  return readNumber(/\p{Nd}/u.test(bare) ? bare.trim() : text, decimalsOf(currency), knownMark);
}
