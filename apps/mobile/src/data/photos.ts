import { headersOf } from '@retail-merchant/client';
import { photoUrl, type PhotoSize } from '@retail-merchant/core/photos';
import { useMemo } from 'react';
import { currentConnection } from './session';

/** A photo is private, so it is fetched with the session's headers. */
export function usePhotoSource(photoId: string | null | undefined, size: PhotoSize = 'thumb') {
  return useMemo(() => {
    const connection = currentConnection();
    return photoId
      ? { uri: connection.serverUrl + photoUrl(photoId, size), headers: headersOf(connection) }
      : undefined;
  }, [photoId, size]);
}
