import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '@/services/api/client';
import { invalidateRoutes, queryClient } from '@/services/api/queryClient';

export type Dog = Schemas['DogResponse'];

export const dogsQueryOptions = api.queryOptions('get', '/dogs');

/** Every dog whose care team the user is in. */
export function useDogsQuery(
  refetchInterval: number | false = false,
): UseQueryResult<Dog[], unknown> {
  return useQuery({ ...dogsQueryOptions, select: (page) => page.items, refetchInterval });
}

/** Refetches everything that depends on which dogs the user has. */
export function invalidateDogs(): Promise<void> {
  return invalidateRoutes(
    '/dogs',
    '/dogs/{dog_id}/members',
    '/invites',
    '/log',
    '/medications',
    '/photo-cards',
    '/photo-cards/{dog_id}/{place_id}',
  );
}

function updateCachedDogs(update: (dogs: Dog[]) => Dog[]): void {
  queryClient.setQueryData<Schemas['Page_DogResponse_']>(dogsQueryOptions.queryKey, (page) => ({
    items: update(page?.items ?? []),
    nextCursor: null,
  }));
  void invalidateDogs();
}

/** Shows a dog that a write returned, without waiting for the refetch. */
export function cacheDog(savedDog: Dog): void {
  updateCachedDogs((dogs) =>
    dogs.some((dog) => dog.id === savedDog.id)
      ? dogs.map((dog) => (dog.id === savedDog.id ? savedDog : dog))
      : [...dogs, savedDog],
  );
}

export function removeCachedDog(dogId: string): void {
  updateCachedDogs((dogs) => dogs.filter((dog) => dog.id !== dogId));
}
