import type { Dog } from '@/features/dogs/queries';
import { api, getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

type RecordedVisit = Schemas['VisitResponse'] & { dog: Dog };

/** One summary per dog that has visited the place. Undefined until they are loaded. */
export function useVisitSummaries(placeId: string): Schemas['DogVisitSummary'][] | undefined {
  return api.useQuery(
    'get',
    '/places/{place_id}/visits',
    { params: { path: { place_id: placeId } } },
    { staleTime: 0, meta: { persistLimit: 0 } },
  ).data?.items;
}

async function recordVisit(placeId: string, dog: Dog): Promise<RecordedVisit> {
  const body = { placeId, dogId: dog.id };
  return { ...(await getResponseData(httpClient.POST('/visits', { body }))), dog };
}

function invalidateVisits(): void {
  void invalidateRoutes(
    '/places/{place_id}/visits',
    '/places/{place_id}/reviews',
    '/me/reviews',
    '/photo-cards',
    '/photo-cards/{dog_id}/{place_id}',
    '/ranking',
  );
}

export function recordVisits(placeId: string, dogs: Dog[]): Promise<RecordedVisit[]> {
  // A failure can follow the success of another dog's request.
  return Promise.all(dogs.map((dog) => recordVisit(placeId, dog))).finally(invalidateVisits);
}
