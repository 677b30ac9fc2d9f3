import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persistLimit` is how many of a route's newest responses are kept for offline use. */
    queryMeta: { persistLimit?: number };
  }
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const DEFAULT_PERSIST_LIMIT = 30;
// Android cannot read an AsyncStorage value over 2 MB, and a Hangul syllable takes 3 bytes.
export const MAX_PERSISTED_LENGTH = 650_000;

/** Orders every route's newest response before any route's second newest, and so on. */
function rankQueries(queries: PersistedQuery[]): PersistedQuery[] {
  const countsByRoute = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => {
      const route = query.queryKey[1];
      const rank = countsByRoute.get(route) ?? 0;
      countsByRoute.set(route, rank + 1);
      return { query, rank };
    })
    .filter(({ query, rank }) => rank < (query.meta?.persistLimit ?? DEFAULT_PERSIST_LIMIT))
    .sort((first, second) => first.rank - second.rank)
    .map(({ query }) => query);
}

/** Drops the error of a failed refetch, so that the earlier data is restored as a success. */
function clearError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of rankQueries(client.clientState.queries).map(clearError)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_PERSISTED_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});
