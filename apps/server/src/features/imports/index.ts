import { conflict, notFound } from '@retail-merchant/core';
import { skuKey } from '@retail-merchant/core/catalog';
import { groupBy } from '@retail-merchant/core/collections';
import { draftsOf, readRows, type PreviewRow } from '@retail-merchant/core/imports';
import { fromJson, handle, insertRows, newId, toJson, type Feature, type StoreReading } from '../../platform/index';
import { describeTakenSku, insertProducts } from '../catalog/index';
import { findVariants } from '../stock/index';

/** Adds an error to each row whose SKU the store has by now. */
async function checkAgainstStore(context: StoreReading, rows: PreviewRow[]): Promise<PreviewRow[]> {
  const keys = rows.filter((row) => row.errors.length === 0).map((row) => skuKey(row.sku));
  const holders = await findVariants(context, 'skuKey', keys);
  return rows.map((row) => {
    const holder = row.errors.length === 0 && holders.get(skuKey(row.sku));
    return holder ? { ...row, errors: [describeTakenSku(holder)] } : row;
  });
}

const partsOf = ({ db, store }: StoreReading, importId: string) =>
  db.selectFrom('importParts').selectAll().where('storeId', '=', store.id).where('importId', '=', importId);

async function loadPreview(context: StoreReading, id: string) {
  const parts = await partsOf(context, id).execute();
  const rows = parts.flatMap((part) => fromJson(part.rows)).sort((a, b) => a.row - b.row);
  return { id, parts: parts.length, rows: await checkAgainstStore(context, rows) };
}

const preview = handle('imports.preview', {
  recall: { keep: ({ id }) => id, answer: loadPreview },
  async prepare(context, { file }) {
    // The readers and their character tables are loaded at first use.
    const { readTable } = await import('./read-table');
    const rows = readRows(readTable(file.bytes), context.store.currency);
    const parts =
      rows.length === 0
        ? [[]]
        : [...groupBy(rows, (row) => row.part)].sort(([a], [b]) => a - b).map(([, part]) => part);
    return { parts: parts.map((part) => toJson(part)), rows: await checkAgainstStore(context, rows) };
  },
  async run({ db, store, now }, _, { parts, rows }) {
    const id = newId();
    const common = { storeId: store.id, importId: id, committedAt: null, createdAt: now };
    await insertRows(
      db,
      'importParts',
      parts.map((part, at) => ({ ...common, part: at + 1, rows: part })),
    );
    return { id, parts: parts.length, rows };
  },
});

const commit = handle('imports.commit', async (tx, { id, part }) => {
  const saved = await partsOf(tx, id)
    .where('part', '=', part)
    .executeTakeFirstOrThrow(() => notFound('import'));
  if (saved.committedAt) throw conflict('ALREADY_IMPORTED', 'These rows have been imported already.');

  const rows = await checkAgainstStore(tx, fromJson(saved.rows));
  const valid = rows.filter((row) => row.errors.length === 0);
  const productIds = await insertProducts(tx, draftsOf(valid));
  await tx.db
    .updateTable('importParts')
    .set({ committedAt: tx.now })
    .where('storeId', '=', tx.store.id)
    .where('importId', '=', id)
    .where('part', '=', part)
    .execute();
  return {
    productsCreated: productIds.length,
    variantsCreated: valid.length,
    rejected: rows
      .filter((row) => row.errors.length > 0)
      .map(({ row, errors }) => ({ row, message: errors.join(' ') })),
  };
});

export const imports: Feature = [preview, commit];
