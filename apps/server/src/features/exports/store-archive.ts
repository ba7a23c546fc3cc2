import { csvLines, storeTables, toCsv, type StoreReading } from '../../platform/index';
import { everyPhoto } from '../photos/index';
import { customersCsv, productsCsv, type CsvPieces } from './lists';

type Table = Awaited<ReturnType<typeof storeTables>>[number];
type Entry = [name: string, content: CsvPieces | Uint8Array];

/** By name, so that a secret in a future table is left out too. A `…Key` is a folded code, for look-ups only. */
const PRIVATE_COLUMN = /password|secret|sealed|token|hash|nonce|key$|^sortName$|^searchText$/i;
/** Files on their way in. */
const PASSING_TABLES = ['importParts'];

async function* tableCsv({ columns, pages }: Table): CsvPieces {
  const shown = columns.filter((column) => column !== 'storeId' && !PRIVATE_COLUMN.test(column));
  yield toCsv([shown]);
  for await (const rows of pages()) yield csvLines(rows.map((row) => shown.map((column) => row[column] ?? null)));
}

async function* entriesOf(context: StoreReading): AsyncGenerator<Entry> {
  yield ['products.csv', productsCsv(context)];
  yield ['customers.csv', customersCsv(context)];
  for (const table of await storeTables(context.db, context.store.id)) {
    if (!PASSING_TABLES.includes(table.name)) yield [`tables/${table.name}.csv`, tableCsv(table)];
  }
  for await (const { name, bytes } of everyPhoto(context)) yield [`photos/${name}`, bytes];
}

/** Packed as it is sent, so a store of any size takes little memory. */
export async function* storeArchive(context: StoreReading): AsyncGenerator<Uint8Array> {
  const { strToU8, Zip, ZipDeflate, ZipPassThrough } = await import('fflate');
  const packed: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  for await (const [name, content] of entriesOf(context)) {
    const isPicture = content instanceof Uint8Array;
    const entry = isPicture ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 1 });
    archive.add(entry);
    for await (const piece of isPicture ? [content] : content) {
      entry.push(typeof piece === 'string' ? strToU8(piece) : piece);
      yield* packed.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  yield* packed;
}
