import { readCsv } from './csv';
import { unreadable, type KnowsName, type Table } from './table';

const ZIP = '504b0304';
/** Excel's format until 2007, and its wrapper for a workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Goes by the content, since phones often lose a file's name and type. */
export async function readTable(bytes: Uint8Array, knows: KnowsName): Promise<Table> {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) {
    throw unreadable('This is an old Excel file (.xls), or one with a password. Save it as .xlsx or CSV, without one.');
  }
  if (signature === ZIP) return (await import('./workbook')).readWorkbook(bytes, knows);
  return readCsv(bytes, knows);
}
