import type { PhotoSize } from '@retail-merchant/core/photos';
import { addMilliseconds, DAY_MS } from '@retail-merchant/core/time';
import { nightly, type Db, type FileStore } from '../../platform/index';

/** Long enough for a form that was left open over a weekend. */
const UNCLAIMED_KEPT_MS = 7 * DAY_MS;

const folderOf = (storeId: string) => `photos/${storeId}/`;
export const fileKey = (storeId: string, id: string, size: PhotoSize) => `${folderOf(storeId)}${id}-${size}.jpg`;

async function keysOnRecord(db: Db, storeId: string) {
  const photos = await db.selectFrom('photos').select('id').where('storeId', '=', storeId).execute();
  return new Set(photos.flatMap(({ id }) => [fileKey(storeId, id, 'full'), fileKey(storeId, id, 'thumb')]));
}

export async function findMissingPhotos(db: Db, files: FileStore, storeId: string): Promise<string[]> {
  const missing = await keysOnRecord(db, storeId);
  for await (const { key } of files.list(folderOf(storeId))) missing.delete(key);
  return [...missing].map((key) => `The file ${key} is missing.`);
}

/**
 * Drops uploads that nothing ever used. A row goes one night and its files the next, so a backup that is under way still
 * finds them. Only the folders of this database's stores are swept, so a wrong `DATABASE_URL` deletes nothing.
 */
export const prunePhotos = nightly('photos.prune', async ({ db, services: { files, longReader }, now, write }) => {
  const abandonedBefore = addMilliseconds(now, -UNCLAIMED_KEPT_MS);
  for (const store of await db.selectFrom('stores').select('id').execute()) {
    const known = await keysOnRecord(longReader, store.id);
    for await (const { key, writtenAt } of files.list(folderOf(store.id))) {
      if (!known.has(key) && writtenAt < abandonedBefore) await files.remove(key);
    }
  }
  await write((writer) =>
    writer.deleteFrom('photos').where('claimed', '=', 0).where('createdAt', '<', abandonedBefore).execute(),
  );
});
