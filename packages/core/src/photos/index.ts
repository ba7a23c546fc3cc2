import { z } from 'zod';
import { PRODUCT_READERS } from '../access/index';
import { command, file, id, LIMITS, query } from '../calls/index';

/** The longer side, in pixels, of each size that the server keeps. */
export const PHOTO_SIZES = { full: 1600, thumb: 320 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const photoRequest = z.object({ id, size: z.enum(['full', 'thumb']).default('full') });

/** Relative to the server. Fetching it takes the same headers as any call. */
export const photoUrl = (photoId: string, size: PhotoSize = 'full') => `/api/photos/get?id=${photoId}&size=${size}`;

export const photoCalls = {
  'photos.upload': command({
    scope: 'store',
    permission: 'catalog',
    queueable: false,
    upload: { maxBytes: LIMITS.photoBytes },
    input: z.object({ file }),
    output: z.object({ id: z.string(), url: z.string() }),
  }),
  'photos.get': query({
    scope: 'store',
    permission: PRODUCT_READERS,
    method: 'GET',
    topics: [],
    input: photoRequest,
    output: file,
  }),
};
