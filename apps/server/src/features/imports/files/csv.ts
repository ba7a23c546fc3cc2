import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { bestReading, HEADER_SEARCH_ROWS, startTable, unreadable } from './table';
import type { KnowsName, Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_BYTES = 32 * 1024;
const LARGE_BYTES = 512 * 1024;

export async function readCsv(bytes: Uint8Array, knows: KnowsName): Promise<Table> {
  // Text in any other encoding is almost never valid UTF-8, and judging an encoding costs more than the reading.
  if (isUtf8(bytes) && !bytes.includes(0)) return parse(new TextDecoder().decode(bytes), knows);
  const { decode } = await import('./encodings');
  // For a large file it takes seconds, so a rough reading comes first, to refuse it quickly.
  if (bytes.length > LARGE_BYTES) parse(decode(bytes, bytes.subarray(0, OPENING_BYTES)), knows);
  return parse(decode(bytes, bytes), knows);
}

/** The parser takes a quote as opening a cell only if no space comes before it. Unbounded, this overflows the stack. */
const unpad = (text: string, delimiter: string) =>
  text.includes(' "')
    ? text.replace(new RegExp(`(^|[${delimiter}\r\n]) *("[^"]*(?:""[^"]*){0,9999}")`, 'g'), '$1$2')
    : text;

function parse(text: string, knows: KnowsName): Table {
  // Splitting at LF also reads CRLF and a mix of the two, since cells are trimmed.
  const newline = /\r*\n|\r/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const opening = text.slice(0, LARGE_BYTES);
  const { delimiter, header } = bestReading(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      rows: Papa.parse<string[]>(unpad(opening, delimiter), {
        delimiter,
        newline,
        fastMode: false,
        preview: HEADER_SEARCH_ROWS,
      }).data,
    })),
    knows,
  );
  const { table, add } = startTable(header);
  Papa.parse<string[]>(unpad(text, delimiter) + newline, {
    delimiter,
    newline,
    fastMode: false,
    step({ data, errors }) {
      const row = add(data);
      if (errors.length === 0 || row < 1) return;
      throw unreadable(
        `Row ${row} has a quotation mark that is not closed, so the rows after it cannot be told apart. Inside quotes, write " twice.`,
      );
    },
  });
  return table;
}
