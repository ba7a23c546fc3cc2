import { amountAsText } from '@retail-merchant/core/money';
import Papa from 'papaparse';

/** A number that is already written out, such as an amount. Unlike text, it may start with a minus sign. */
export class Figure {
  constructor(readonly digits: string) {}

  toString() {
    return this.digits;
  }
}

export type Cell = string | number | Figure | null;

export const money = (cents: number | null, currency: string) =>
  cents === null ? null : new Figure((cents < 0 ? '-' : '') + amountAsText(Math.abs(cents), currency));

// An apostrophe is guarded too, so that dropping one from the front always gives the text back.
const COULD_BE_A_FORMULA = /^['=+\-@\t\r\n＝＋－＠]/;

/** With a byte order mark, without which Excel misreads accents. */
export const toCsv = (rows: readonly (readonly Cell[])[]) =>
  `\uFEFF${Papa.unparse(rows as Cell[][], { escapeFormulae: COULD_BE_A_FORMULA })}\r\n`;

export const csvAnswer = (name: string, rows: readonly (readonly Cell[])[]) => ({
  fileName: `${name}.csv`,
  csv: toCsv(rows),
});
