import { readCsv } from './csv';
import { isZip, signatureOf, unreadable, type KnowsName, type Table } from './table';

/** Excel's format until 2007, and its wrapper for a workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

export async function readTable(bytes: Uint8Array, knows: KnowsName): Promise<Table> {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  if (signatureOf(bytes) === COMPOUND_FILE) {
    throw unreadable('This is an old Excel file (.xls), or one with a password. Save it as .xlsx or CSV, without one.');
  }
  if (isZip(bytes)) return (await import('./workbook')).readWorkbook(bytes, knows);
  return readCsv(bytes, knows);
}
