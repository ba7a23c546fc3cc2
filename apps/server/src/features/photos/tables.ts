import type { Flag } from '../../platform/index';

/** Decides who may see a photo. */
export type PhotoPurpose = 'product' | 'return';

declare module '../../platform/database/tables' {
  interface Tables {
    photos: { storeId: string; id: string; purpose: PhotoPurpose; claimed: Flag; createdAt: string };
  }
}
