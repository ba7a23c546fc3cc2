import { LIMITS, Refusal } from '@retail-merchant/core';
import { formatCount } from '@retail-merchant/core/text';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';
import { bestReading, HEADER_SEARCH_ROWS, notATable, startTable, tooManyRows, unreadable } from './table';
import type { KnowsName, Table } from './table';

/** Deflate grows a thousandfold at most, so this much cannot run far past the limit. */
const STEP_BYTES = 8 * 1024;
const FILLED_CELL = /<(?:\w+:)?c\b[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** The workbook's XML. An archive can state any size, so what comes out is counted too. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
  const files: Record<string, Buffer> = {};
  let unpacked = 0;
  function allow(size: number) {
    if (size <= LIMITS.workbookBytes) return;
    throw unreadable(`This workbook unpacks to more than ${LIMITS.workbookBytes / 1024 / 1024} MB. Save it as CSV.`);
  }
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    allow(unpacked + (file.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      allow((unpacked += chunk.length));
      chunks.push(chunk);
      if (isLast) files[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return files;
}

/** The reader fills in every blank cell, so one value in a sheet's far corner would take all memory. */
function checkExtent(sheet: Buffer) {
  let [rows, lastRow, lastColumn] = [0, 0, 0];
  for (const [, letters = '', number] of sheet.toString('latin1').matchAll(FILLED_CELL)) {
    if (Number(number) > lastRow) [rows, lastRow] = [rows + 1, Number(number)];
    if (rows > LIMITS.fileRows + HEADER_SEARCH_ROWS) throw tooManyRows();
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    lastColumn = Math.max(lastColumn, column);
  }
  if (lastRow * lastColumn <= LIMITS.sheetCells) return;
  throw unreadable(
    `A sheet can span at most ${formatCount(LIMITS.sheetCells)} cells. Delete what lies beyond the table.`,
  );
}

/** Excel keeps 19.99 as 19.989999999999998, and itself shows 15 digits. */
const parseNumber = (stored: string) => String(Number(Number(stored).toPrecision(15)));

const textOf = (cell: unknown) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function sheetsOf(bytes: Uint8Array) {
  try {
    const files = unpack(bytes);
    if (!files['xl/workbook.xml']) throw notATable();
    for (const [name, content] of Object.entries(files)) if (name.includes('worksheets/')) checkExtent(content);
    // Packed again, so that the reader is given only what has been checked.
    return await readSheets(Buffer.from(zipSync(files, { level: 0 })), { parseNumber });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('This workbook is damaged. Open it in a spreadsheet, and save it again as .xlsx or CSV.');
  }
}

export async function readWorkbook(bytes: Uint8Array, knows: KnowsName): Promise<Table> {
  const sheets = (await sheetsOf(bytes)).map(({ data }) => ({ rows: data.map((cells) => cells.map(textOf)) }));
  const { header, rows } = bestReading(sheets, knows);
  const { table, add } = startTable(header);
  rows.forEach(add);
  return { ...table, decimalMark: '.' };
}
