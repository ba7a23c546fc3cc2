import { chunksOf } from '@retail-merchant/core/collections';
import { amountAsText } from '@retail-merchant/core/money';
import Papa from 'papaparse';
import { mapInTurns } from './turns';

export type Cell = string | number | null;

export const money = (cents: number | null, currency: string) =>
  cents === null ? null : (cents < 0 ? '-' : '') + amountAsText(Math.abs(cents), currency);

export const yesNo = (value: boolean | null) => (value === null ? null : value ? 'yes' : 'no');

// A plain negative number is no formula. An apostrophe is guarded too, so that dropping one from the front always gives the text back.
const COULD_BE_A_FORMULA = /^(?!-\d+(\.\d+)?$)['=+\-@\t\r\n＝＋－＠]/;

type Rows = readonly (readonly Cell[])[];

/** Rows to follow those of `toCsv`. */
export const csvLines = (rows: Rows) =>
  rows.length === 0 ? '' : `${Papa.unparse(rows as Cell[][], { escapeFormulae: COULD_BE_A_FORMULA })}\r\n`;

/** With a byte order mark, without which Excel misreads accents. */
export const toCsv = (rows: Rows) => `\uFEFF${csvLines(rows)}`;

const ROWS_PER_CHUNK = 1000;

/** Lets other calls in while a long table is written. */
export async function csvAnswer(name: string, rows: Rows) {
  const csv = toCsv([]) + (await mapInTurns(chunksOf(rows, ROWS_PER_CHUNK), csvLines)).join('');
  return { fileName: `${name}.csv`, csv };
}
