import { invalid, LIMITS } from '@retail-merchant/core';
import { IMPORT_COLUMNS, type TableRow } from '@retail-merchant/core/imports';
import { fold, formatCount } from '@retail-merchant/core/text';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['sku', 'name', 'price'] as const;
/** How far down the header may stand, under titles and blank rows. */
const HEADER_SEARCH_ROWS = 20;

const columnName = (cell: string) => fold(cell).replace(/[\s_-]/g, '');
const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '');

/** The rows under a file's header, by column. Rows are numbered from 1, and blank ones keep their numbers. */
export function readTable(bytes: Uint8Array): TableRow[] {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw invalid('This file is not text. Save it as CSV and try again.', 'file');
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, '\n');
  const { delimiter, position, names } = findHeader(text);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: 2 * LIMITS.fileRows });
  const unclosed = errors.find((error) => error.type === 'Quotes');
  if (unclosed) {
    const row = (unclosed.row ?? 0) - position;
    throw invalid(
      `Row ${row} has a quotation mark that is not closed, so the rows after it cannot be told apart.`,
      'file',
    );
  }
  const rows = data.slice(position + 1).flatMap((cells, at): TableRow[] => {
    if (isBlank(cells)) return [];
    const byColumn = IMPORT_COLUMNS.map((column) => [column, cells[names.indexOf(column)]?.trim() ?? '']);
    const overflows = !isBlank(cells.slice(names.length));
    return [{ row: at + 1, cells: Object.fromEntries(byColumn) as TableRow['cells'], overflows }];
  });
  if (rows.length > LIMITS.fileRows || data.length >= 2 * LIMITS.fileRows) {
    throw invalid(`A file can have at most ${formatCount(LIMITS.fileRows)} rows.`, 'file');
  }
  return rows;
}

/** The separator is the one under which a row reads as the header. */
function findHeader(text: string) {
  let missing: readonly string[] = REQUIRED_COLUMNS;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    for (const [position, cells] of data.entries()) {
      const names = cells.map(columnName);
      const lacking = REQUIRED_COLUMNS.filter((column) => !names.includes(column));
      if (lacking.length < missing.length) missing = lacking;
      if (lacking.length > 0) continue;
      const twice = IMPORT_COLUMNS.find((column) => names.indexOf(column) !== names.lastIndexOf(column));
      if (twice) throw invalid(`The header has the column “${twice}” twice.`, 'file');
      return { delimiter, position, names };
    }
  }
  throw invalid(
    `This file has no column named ${missing.join(' or ')}. Its header should be: ${IMPORT_COLUMNS.join(',')}`,
    'file',
  );
}
