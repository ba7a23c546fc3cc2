import { setImmediate as nextTurn } from 'node:timers/promises';
import { conflict, notFound } from '@retail-merchant/core';
import type { FileLayout, PreviewRow } from '@retail-merchant/core/imports';
import { csvAnswer, fromJson, insertRows, newId, toJson } from '../../platform/index';
import type { Cell, Json, StoreReading, StoreWriting } from '../../platform/index';
import type { FileReading } from './files/file-reading';
import type { FileTask } from './read-file';
import { readUpload } from './readers';
import type { ImportKind } from './tables';

/** What importing one part would do to the store as it is now. */
export interface Plan<Row, Counts> {
  rows: Row[];
  /** The rejected rows as lines of a file, each starting with its number and its reason. */
  errorLines(): [number, ...Cell[]][];
  apply(tx: StoreWriting): Promise<Counts>;
}

interface Importer<Part, Row, Counts> {
  kind: ImportKind;
  /** The columns of the file of errors, after the row's number and its reason. */
  header: string[];
  plan(context: StoreReading, part: Part): Promise<Plan<Row, Counts>>;
}

/** The steps that every import shares: read and keep a file, commit it a part at a time, and list what was left out. */
export function importFlow<Part, Row extends PreviewRow, Counts>({ kind, header, plan }: Importer<Part, Row, Counts>) {
  const partsOf = ({ db, store }: StoreReading, importId: string) =>
    db
      .selectFrom('importParts')
      .select(['rows', 'committedAt'])
      .where('storeId', '=', store.id)
      .where('importId', '=', importId)
      .where('kind', '=', kind)
      .orderBy('part');

  async function planSaved(context: StoreReading, part: Json<unknown>) {
    // Sales are let in between the parts of a long file.
    await nextTurn();
    return plan(context, fromJson(part) as Part);
  }

  async function previewRows(context: StoreReading, parts: Json<unknown>[]) {
    const rows: Row[][] = [];
    for (const part of parts) rows.push((await planSaved(context, part)).rows);
    return rows.flat().sort((a, b) => a.row - b.row);
  }

  type Preview = FileLayout & { id: string; parts: number; rows: Row[] };

  return {
    async read(context: StoreReading, task: FileTask) {
      const reading = await readUpload(task);
      return { ...reading, rows: await previewRows(context, reading.parts) };
    },

    async keep({ db, store, now }: StoreWriting, { layout, parts, rows }: FileReading<unknown> & { rows: Row[] }) {
      const common = { storeId: store.id, importId: newId(), kind, committedAt: null, createdAt: now };
      await insertRows(
        db,
        'importParts',
        parts.map((part, at) => ({ ...common, part: at + 1, rows: part })),
      );
      return { id: common.importId, parts: parts.length, ...layout, rows };
    },

    recall: {
      keep: ({ rows, ...preview }: Preview) => JSON.stringify(preview),
      async answer(context: StoreReading, kept: string): Promise<Preview> {
        const preview = JSON.parse(kept) as Omit<Preview, 'rows'>;
        const waiting = await partsOf(context, preview.id).where('committedAt', 'is', null).execute();
        const parts = waiting.map(({ rows }) => rows);
        return { ...preview, rows: await previewRows(context, parts) };
      },
    },

    async commit(tx: StoreWriting, { id, part }: { id: string; part: number }) {
      const saved = await partsOf(tx, id)
        .where('part', '=', part)
        .executeTakeFirstOrThrow(() => notFound('import'));
      if (saved.committedAt) throw conflict('ALREADY_IMPORTED', 'These rows have been imported already.');
      const { rows, errorLines, apply } = await plan(tx, fromJson(saved.rows) as Part);
      const counts = await apply(tx);
      await tx.db
        .updateTable('importParts')
        .set({ committedAt: tx.now, rows: toJson(errorLines()) })
        .where('storeId', '=', tx.store.id)
        .where('importId', '=', id)
        .where('part', '=', part)
        .execute();
      const rejected = rows.filter(({ outcome }) => outcome === 'error').sort((a, b) => a.row - b.row);
      return { ...counts, rejected: rejected.map(({ row, errors }) => ({ row, message: errors.join(' ') })) };
    },

    async errors(context: StoreReading, { id }: { id: string }) {
      const parts = await partsOf(context, id).execute();
      if (parts.length === 0) throw notFound('import');
      const lines: [number, ...Cell[]][][] = [];
      for (const { rows, committedAt } of parts) {
        lines.push(
          committedAt ? (fromJson(rows) as (typeof lines)[number]) : (await planSaved(context, rows)).errorLines(),
        );
      }
      return csvAnswer(`${kind}-to-mend`, [['row', 'error', ...header], ...lines.flat().sort(([a], [b]) => a - b)]);
    },
  };
}
