import type { PlaceDetail } from '@/features/places/types';
import type { Review } from '@/features/reviews/queries';

import { fakeApi } from './fakeApi';
import { buildPlaceDetail } from './places';

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    placeId: 'place-1',
    authorId: 'user-2',
    authorNickname: '두부아빠',
    isAuthor: false,
    hasVisited: false,
    rating: 5,
    dogSize: 'small',
    space: 'indoor',
    leashRequired: true,
    text: 'They brought a water bowl.',
    photoUrls: [],
    isHidden: false,
    createdAt: '2027-01-11T03:00:00Z',
    editedAt: null,
    ownerReply: null,
    ownerRepliedAt: null,
    ...overrides,
  };
}

/** Answers the detail route with the returned place. */
export function servePlace(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  const place = buildPlaceDetail(overrides);
  fakeApi.on('get', '/places/{place_id}', place);
  return place;
}
