import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { api, cursorPagination, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type OneLiner = Schemas['OneLinerResponse'];

const PAGE_SIZE = 5;

export function useOneLinersQuery(
  placeId: string,
): UseInfiniteQueryResult<InfiniteData<{ items: OneLiner[] }>, unknown> {
  return api.useInfiniteQuery(
    'get',
    '/places/{place_id}/oneliners',
    { params: { path: { place_id: placeId }, query: { limit: PAGE_SIZE } } },
    cursorPagination,
  );
}

export async function createOneLiner(body: Schemas['OneLinerRequest']): Promise<void> {
  await httpClient.POST('/oneliners', { body });
  void invalidateRoutes('/places/{place_id}/oneliners');
}

export async function deleteOneLiner(id: string): Promise<void> {
  await httpClient.DELETE('/oneliners/{one_liner_id}', { params: { path: { one_liner_id: id } } });
  void invalidateRoutes('/places/{place_id}/oneliners');
}
