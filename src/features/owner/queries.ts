import {
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidatePlaces } from '@/features/places/queries';
import { invalidateReviews, type Review } from '@/features/reviews/queries';
import {
  api,
  cursorPagination,
  getResponseData,
  httpClient,
  type Schemas,
} from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type Shop = Schemas['Shop'];
export type WeeklyReport = Schemas['WeeklyReport'];

// A moderator's decision can arrive at any time, so each screen refetches when it opens.
const queryOptions = { staleTime: 0 };

export function useShopsQuery(): UseQueryResult<{ items: Shop[] }, unknown> {
  return api.useQuery('get', '/me/shops', {}, queryOptions);
}

/** It bypasses the cached detail, since saving a stale value would store it as the owner's. */
export function useEditablePlaceQuery(placeId: string): UseQueryResult<Schemas['PlaceDetail']> {
  const params = { path: { place_id: placeId } };
  return useQuery({
    queryKey: ['owner', 'editablePlace', placeId],
    queryFn: () => getResponseData(httpClient.GET('/places/{place_id}', { params })),
    gcTime: 0,
    meta: { persistLimit: 0 },
  });
}

/** An undefined `endDate` is the server's today. */
export function useWeeklyReportQuery(
  placeId: string,
  endDate: string | undefined,
): UseQueryResult<WeeklyReport, unknown> {
  const params = { path: { place_id: placeId }, query: { endDate } };
  return api.useQuery('get', '/shops/{place_id}/report', { params }, queryOptions);
}

export function useShopReviewsQuery(
  placeId: string,
  isUnansweredOnly: boolean,
): UseInfiniteQueryResult<InfiniteData<{ items: Review[] }>, unknown> {
  const params = { path: { place_id: placeId }, query: { unanswered: isUnansweredOnly } };
  return api.useInfiniteQuery(
    'get',
    '/shops/{place_id}/reviews',
    { params },
    { ...cursorPagination, ...queryOptions },
  );
}

export function refreshShops(): Promise<void> {
  return invalidateRoutes('/me/shops', '/shops/{place_id}/report', '/shops/{place_id}/reviews');
}

function invalidateShops(): void {
  void refreshShops();
  void invalidatePlaces();
}

function invalidateReplies(): void {
  void refreshShops();
  invalidateReviews();
}

export async function submitClaim(body: Schemas['ClaimRequest']): Promise<void> {
  await httpClient.POST('/owner-claims', { body });
  invalidateShops();
}

export async function deleteClaim(claimId: string): Promise<void> {
  await httpClient.DELETE('/owner-claims/{claim_id}', { params: { path: { claim_id: claimId } } });
  invalidateShops();
}

/** Resolves to the id of the new place. */
export async function registerShop(
  body: Schemas['ShopRegistration'] & { id: string },
): Promise<string> {
  await httpClient.POST('/shops', { body });
  invalidateShops();
  return body.id;
}

export async function updateShop(placeId: string, body: Schemas['ShopUpdate']): Promise<void> {
  await httpClient.PUT('/shops/{place_id}', { params: { path: { place_id: placeId } }, body });
  invalidateShops();
}

export async function saveReply(reviewId: string, text: string): Promise<void> {
  const params = { path: { review_id: reviewId } };
  await httpClient.PUT('/reviews/{review_id}/reply', { params, body: { text } });
  invalidateReplies();
}

export async function deleteReply(reviewId: string): Promise<void> {
  const params = { path: { review_id: reviewId } };
  await httpClient.DELETE('/reviews/{review_id}/reply', { params });
  invalidateReplies();
}
