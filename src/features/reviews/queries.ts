import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { invalidatePlaces } from '@/features/places/queries';
import { api, cursorPagination, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type Review = Schemas['ReviewResponse'];
export type ReviewFilters = Partial<Pick<Review, 'dogSize' | 'space'>>;

export const spaces: readonly Review['space'][] = ['indoor', 'outdoor'];

export function useReviewsQuery(
  placeId: string,
  filters: ReviewFilters,
  limit?: number,
): UseInfiniteQueryResult<InfiniteData<{ items: Review[] }>, unknown> {
  return api.useInfiniteQuery(
    'get',
    '/places/{place_id}/reviews',
    { params: { path: { place_id: placeId }, query: { ...filters, limit } } },
    cursorPagination,
  );
}

/** It is never cached, since the editor must start from the stored review. */
export function useReviewQuery(reviewId: string): UseQueryResult<Review, unknown> {
  return api.useQuery(
    'get',
    '/reviews/{review_id}',
    { params: { path: { review_id: reviewId } } },
    { gcTime: 0, meta: { persistLimit: 0 } },
  );
}

/** Refetches the review lists, and the places, whose ratings and conditions follow from them. */
export function invalidateReviews(): void {
  void invalidateRoutes('/places/{place_id}/reviews', '/me/reviews');
  void invalidatePlaces();
}

export async function createReview(body: Schemas['ReviewRequest']): Promise<void> {
  // After a lost response the review exists, and the place must offer to edit it.
  await httpClient.POST('/reviews', { body }).finally(invalidateReviews);
}

export async function updateReview(id: string, body: Schemas['ReviewContent']): Promise<void> {
  await httpClient.PUT('/reviews/{review_id}', { params: { path: { review_id: id } }, body });
  invalidateReviews();
}

export async function deleteReview(id: string): Promise<void> {
  await httpClient.DELETE('/reviews/{review_id}', { params: { path: { review_id: id } } });
  invalidateReviews();
}
