import { invalid, LIMITS } from '@retail-merchant/core';
import type { DecimalMark } from '@retail-merchant/core/money';
import { formatCount } from '@retail-merchant/core/text';

export interface Table {
  header: string[];
  /** Numbered from 1 under the header. Blank rows are left out, and keep their numbers. */
  rows: { row: number; cells: string[] }[];
  /** The mark to assume where the figures themselves show none. */
  decimalMark?: DecimalMark;
}

/** Whether a cell is a column name that the import knows. */
export type KnowsName = (cell: string) => boolean;

export interface Header {
  names: string[];
  /** Among the file's rows, from 0. */
  position: number;
  knownNames: number;
}

/** How far down the header may stand, under titles and blank rows. */
export const HEADER_SEARCH_ROWS = 30;

export const unreadable = (message: string) => invalid(message, 'file');
export const tooManyRows = () =>
  unreadable(`A file can have at most ${formatCount(LIMITS.fileRows)} rows. Split it, and import each piece.`);
const tooManyColumns = () => unreadable(`A file can have at most ${formatCount(LIMITS.fileColumns)} columns.`);
export const notATable = () =>
  unreadable('This file is not a table with rows and columns. Save it as CSV or as an Excel workbook (.xlsx).');

export const filledIn = (cells: readonly string[]) => cells.filter((cell) => cell.trim() !== '');

const IS_DATA = /^[\d\s.,+\p{Sc}-]+$|@/u;
const IS_CODE = /^\s*(?:[{<]|\[\s*[{["]|%PDF)|[^\P{Cc}\s]/u;

/** The row that has the most known names or, in a language that we do not know, the first one that is full. */
function headerOf(rows: string[][], knows: KnowsName): Header | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, position) => ({
    names: cells.map((cell) => cell.trim()),
    position,
    filled: filledIn(cells),
    knownNames: cells.slice(0, LIMITS.fileColumns).filter(knows).length,
  }));
  const mostKnown = Math.max(...top.map(({ knownNames }) => knownNames));
  const widest = Math.max(...top.map(({ filled }) => filled.length));
  const header = top.find(({ knownNames, filled }) =>
    mostKnown > 1 ? knownNames === mostKnown : filled.length > widest / 2,
  );
  if (!header || IS_CODE.test(header.names.join(''))) return undefined;
  if (header.knownNames > 1) return header;

  // Prose has commas too, but not the same number on every line.
  const below = top.slice(header.position + 1).filter(({ filled }) => filled.length > 0);
  const alike = below.filter(({ names }) => names.length === header.names.length);
  if (alike.length === 0 || alike.length < 0.8 * below.length) return undefined;
  if (header.knownNames === 1) return header;
  if (header.filled.length < 2) return undefined;
  if (!header.filled.some((cell) => IS_DATA.test(cell))) return header;
  return { names: header.names.map((_, at) => `Column ${at + 1}`), position: header.position - 1, knownNames: 0 };
}

/** Of several readings of a file, by separator or by sheet, the one whose header is the most convincing. */
export function bestReading<Reading extends { rows: string[][] }>(readings: Reading[], knows: KnowsName) {
  const [best] = readings
    .flatMap((reading) => {
      const header = headerOf(reading.rows, knows);
      return header ? { ...reading, header } : [];
    })
    .sort((a, b) => b.header.knownNames - a.header.knownNames || b.header.names.length - a.header.names.length);
  if (!best) throw notATable();
  // Seen here already, a row of millions of cells is never read to its end.
  if (best.rows.some((cells) => cells.length > LIMITS.fileColumns)) throw tooManyColumns();
  return best;
}

/** Gathers a file's rows as they are read, and refuses the first one that is past the limit. */
export function startTable({ names, position }: Header) {
  const table: Table = { header: names, rows: [] };
  let row = -position - 1;
  return {
    table,
    /** Gives the row's number. */
    add(written: string[]): number {
      row += 1;
      if (row > LIMITS.sheetRows) throw tooManyRows();
      if (written.length > LIMITS.fileColumns) throw tooManyColumns();
      const cells = written.map((cell) => cell.trim());
      if (row < 1 || !cells.some(Boolean)) return row;
      if (table.rows.push({ row, cells }) > LIMITS.fileRows) throw tooManyRows();
      return row;
    },
  };
}

/** A file's first bytes, which tell its kind. Phones often lose its name and type. */
export const signatureOf = (bytes: Uint8Array) => Buffer.from(bytes.subarray(0, 4)).toString('hex');
export const isZip = (bytes: Uint8Array) => signatureOf(bytes) === '504b0304';
