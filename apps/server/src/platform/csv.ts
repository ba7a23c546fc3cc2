import { amountAsText } from '@retail-merchant/core/money';
import Papa from 'papaparse';

export type Cell = string | number | null;

export const money = (cents: number | null, currency: string) =>
  cents === null ? null : (cents < 0 ? '-' : '') + amountAsText(Math.abs(cents), currency);

export const yesNo = (value: boolean | null) => (value === null ? null : value ? 'yes' : 'no');

// A plain negative number is no formula. An apostrophe is guarded too, so that dropping one from the front always gives the text back.
const COULD_BE_A_FORMULA = /^(?!-\d+(\.\d+)?$)['=+\-@\t\r\n＝＋－＠]/;

/** With a byte order mark, without which Excel misreads accents. */
export const toCsv = (rows: readonly (readonly Cell[])[]) =>
  `\uFEFF${Papa.unparse(rows as Cell[][], { escapeFormulae: COULD_BE_A_FORMULA })}\r\n`;

export const csvAnswer = (name: string, rows: readonly (readonly Cell[])[]) => ({
  fileName: `${name}.csv`,
  csv: toCsv(rows),
});
