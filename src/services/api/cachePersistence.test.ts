import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

import { MAX_PERSISTED_LENGTH, serializeCache } from './cachePersistence';
import { queryClient } from './queryClient';

function cacheResponse(route: string, updatedAt: number, data = 'body'): void {
  queryClient.setQueryData(['get', route, updatedAt], data, { updatedAt });
}

function restoreCache(): QueryClient {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  const restoredClient = new QueryClient({ defaultOptions: queryClient.getDefaultOptions() });
  hydrate(
    restoredClient,
    JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState })).clientState,
  );
  return restoredClient;
}

function getRestoredKeys(): unknown[] {
  return restoreCache()
    .getQueriesData({})
    .map(([queryKey]) => queryKey);
}

test("keeps a route's newest responses up to its persistLimit", () => {
  queryClient.setQueryDefaults(['get', '/limited'], { meta: { persistLimit: 1 } });
  cacheResponse('/limited', 1);
  cacheResponse('/limited', 2);

  expect(getRestoredKeys()).toEqual([['get', '/limited', 2]]);
});

test("a route's large responses do not evict another route's only response", () => {
  const largeBody = 'x'.repeat(MAX_PERSISTED_LENGTH * 0.4);
  cacheResponse('/me', 1, largeBody);
  cacheResponse('/places', 2, largeBody);
  cacheResponse('/places', 3, largeBody);

  expect(getRestoredKeys()).toEqual([
    ['get', '/places', 3],
    ['get', '/me', 1],
  ]);
});

test('restores the data of a query whose refetch failed', async () => {
  const queryKey = ['get', '/me', 1];
  cacheResponse('/me', 1);
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('failed')) });

  expect(restoreCache().getQueryState(queryKey)).toMatchObject({ status: 'success', data: 'body' });
});
