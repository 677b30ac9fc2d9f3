import type { Schemas } from '@/services/api/client';

export type PlaceSummary = Schemas['PlaceSummary'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type PlaceCategory = PlaceSummary['category'];

export const placeCategories: readonly PlaceCategory[] = [
  'cafe',
  'restaurant',
  'lodging',
  'park',
  'pharmacy',
  'hospital',
];

/** Whether the place is on the map and so takes reviews, confirmations and other contributions. */
export function isListedPlace({ status }: PlaceSummary): boolean {
  return status === 'pending' || status === 'active';
}
