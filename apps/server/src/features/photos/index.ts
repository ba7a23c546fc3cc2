import { invalid, notFound, type FileContent } from '@retail-merchant/core';
import { photoUrl, type PhotoSize } from '@retail-merchant/core/photos';
import { handle, insertRows, newId, type Feature, type StoreReading, type StoreWriting } from '../../platform/index';
import { encodePhoto } from './encode';
import { fileKey, prunePhotos } from './files';
import type { PhotoPurpose } from './tables';

export { findMissingPhotos } from './files';

/** Refuses a photo that is not the store's, and keeps the others for good: a chat card may show one long after. */
export async function claimPhotos({ db, store }: StoreWriting, purpose: PhotoPurpose, ids: string[]) {
  if (ids.length === 0) return;
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set({ claimed: 1 })
    .where('storeId', '=', store.id)
    .where('id', 'in', ids)
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < new Set(ids).size)
    throw invalid('One of the photos could not be found. Add it again.', 'photoIds');
}

export async function readPhoto(
  context: StoreReading,
  purpose: PhotoPurpose,
  { id, size }: { id: string; size: PhotoSize },
): Promise<FileContent> {
  await context.db
    .selectFrom('photos')
    .select('id')
    .where('storeId', '=', context.store.id)
    .where('id', '=', id)
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  const bytes = await context.services.files.get(fileKey(context.store.id, id, size));
  return { name: `${id}.jpg`, type: 'image/jpeg', bytes };
}

/** All of a store's photos at full size, one at a time. */
export async function* everyPhoto({ db, store, services }: StoreReading) {
  for (const { id } of await db.selectFrom('photos').select('id').where('storeId', '=', store.id).execute()) {
    yield { name: `${id}.jpg`, bytes: await services.files.get(fileKey(store.id, id, 'full')) };
  }
}

/** The slow half of an upload, for a handler's `prepare`. Gives the photo's id. */
export async function storePhoto({ store, services }: StoreReading, file: FileContent): Promise<string> {
  const id = newId();
  const { full, thumb } = await encodePhoto(file.bytes);
  await Promise.all([
    services.files.put(fileKey(store.id, id, 'full'), full),
    services.files.put(fileKey(store.id, id, 'thumb'), thumb),
  ]);
  return id;
}

export async function recordPhoto({ db, store, now }: StoreWriting, purpose: PhotoPurpose, id: string) {
  await insertRows(db, 'photos', [{ storeId: store.id, id, purpose, claimed: 0, createdAt: now }]);
  return id;
}

export const photos: Feature = [
  handle('photos.upload', {
    prepare: (context, { file }) => storePhoto(context, file),
    run: async (tx, _, id) => ({ id: await recordPhoto(tx, 'product', id), url: photoUrl(id) }),
  }),
  handle('photos.get', (context, input) => readPhoto(context, 'product', input)),
  prunePhotos,
];
