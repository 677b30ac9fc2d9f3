import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { cachePersister } from './cachePersistence';
import { CACHE_MAX_AGE_MS } from './queryClient';

/** Shared by the app and by headless tasks that read the cache. */
export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: cachePersister,
  maxAge: CACHE_MAX_AGE_MS,
  // Another release may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
};
