import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, httpClient } from '@/services/api/client';
import { invalidateRoutes, queryClient } from '@/services/api/queryClient';

import type { PlaceDetail } from './types';

function getPlaceQueryOptions(placeId: string) {
  return api.queryOptions(
    'get',
    '/places/{place_id}',
    { params: { path: { place_id: placeId } } },
    { meta: { persistLimit: 60 } },
  );
}

export function usePlaceQuery(placeId: string): UseQueryResult<PlaceDetail, unknown> {
  return useQuery(getPlaceQueryOptions(placeId));
}

export function getCachedPlace(placeId: string): PlaceDetail | undefined {
  return queryClient.getQueryData(getPlaceQueryOptions(placeId).queryKey);
}

export function prefetchPlace(placeId: string): void {
  void queryClient.prefetchQuery(getPlaceQueryOptions(placeId));
}

/** Refetches everything that shows a place. Call it after a write that changes one. */
export function invalidatePlaces(): Promise<void> {
  return invalidateRoutes(
    '/places',
    '/places/nearest',
    '/places/{place_id}',
    '/search',
    '/me/saved-places',
    '/me/places',
  );
}

/** The mutation's argument is the new value of `isSaved`. */
export function useSavePlaceMutation(placeId: string): UseMutationResult<unknown, Error, boolean> {
  const route = '/me/saved-places/{place_id}';
  const request = { params: { path: { place_id: placeId } } };
  return useMutation({
    mutationFn: (isSaved: boolean) =>
      isSaved ? httpClient.PUT(route, request) : httpClient.DELETE(route, request),
    onSuccess: (_response, isSaved) => {
      queryClient.setQueryData(
        getPlaceQueryOptions(placeId).queryKey,
        (place) => place && { ...place, isSaved },
      );
      void invalidateRoutes('/me/saved-places');
    },
  });
}
