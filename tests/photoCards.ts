import type { PhotoCard } from '@/features/photoCards/titles';

export function buildPhotoCard(overrides: Partial<PhotoCard> = {}): PhotoCard {
  return {
    id: 'visit',
    placeId: 'maru',
    placeName: 'Maru Café',
    category: 'cafe',
    regionLabel: '서울 성동구',
    dogId: 'koko',
    dogName: 'Koko',
    dogPhotoUrl: null,
    visitCount: 3,
    lastVisitedAt: '2027-01-13T12:00:00+09:00',
    title: 'regular',
    nextTitle: { title: 'local_legend', requiredVisitCount: 10 },
    ...overrides,
  };
}
