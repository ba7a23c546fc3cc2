import { invalid, notFound, type FileContent } from '@retail-merchant/core';
import { photoUrl, type PhotoSize } from '@retail-merchant/core/photos';
import { handle, insertRows, newId, type Feature, type StoreReading } from '../../platform/index';
import { encodePhoto } from './encode';
import type { PhotoPurpose } from './tables';

const fileKey = (storeId: string, id: string, size: PhotoSize) => `photos/${storeId}/${id}-${size}.jpg`;

async function allExist({ db, store }: StoreReading, purpose: PhotoPurpose, ids: string[]) {
  const found = await db
    .selectFrom('photos')
    .select('id')
    .where('storeId', '=', store.id)
    .where('id', 'in', ids)
    .where('purpose', '=', purpose)
    .execute();
  return found.length === new Set(ids).size;
}

export async function requirePhotos(context: StoreReading, purpose: PhotoPurpose, ids: string[]) {
  if (ids.length === 0 || (await allExist(context, purpose, ids))) return;
  throw invalid('One of the photos could not be found. Add it again.', 'photoIds');
}

export async function readPhoto(
  context: StoreReading,
  purpose: PhotoPurpose,
  { id, size }: { id: string; size: PhotoSize },
): Promise<FileContent> {
  if (!(await allExist(context, purpose, [id]))) throw notFound('photo');
  const bytes = await context.services.files.get(fileKey(context.store.id, id, size));
  return { name: `${id}.jpg`, type: 'image/jpeg', bytes };
}

export const photos: Feature = [
  handle('photos.upload', {
    async prepare({ store, services }, { file }) {
      const id = newId();
      const { full, thumb } = await encodePhoto(file.bytes);
      await Promise.all([
        services.files.put(fileKey(store.id, id, 'full'), full),
        services.files.put(fileKey(store.id, id, 'thumb'), thumb),
      ]);
      return id;
    },
    async run({ db, store, now }, _, id) {
      await insertRows(db, 'photos', [{ storeId: store.id, id, purpose: 'product', createdAt: now }]);
      return { id, url: photoUrl(id) };
    },
  }),
  handle('photos.get', (context, input) => readPhoto(context, 'product', input)),
];
