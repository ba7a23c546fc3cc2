import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/device/storage';
import { KEPT_MS } from './cache';

/** Raise it when an answer's shape changes, so that an older cache is dropped. The queue is kept apart and never is. */
const CACHE_FORMAT = '1';

/** Keys name their user or store, and signing out empties the cache, so nobody is shown another's. */
export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: deviceStorage, key: 'cache' }),
  buster: CACHE_FORMAT,
  maxAge: KEPT_MS,
  // Also those whose last refetch failed, which is all of them once the connection is gone.
  dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isKept === true },
};
