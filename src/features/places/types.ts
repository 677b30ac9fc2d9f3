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
