import type { PlaceCategory } from '@/features/places/types';
import type { Schemas } from '@/services/api/client';

/** The keys are the query parameters of `GET /places`. */
export type MapFilters = {
  category: PlaceCategory[];
  openNow: boolean;
  dogSize: Schemas['DogSize'] | null;
  indoor: boolean;
};

export const emptyFilters: MapFilters = {
  category: [],
  openNow: false,
  dogSize: null,
  indoor: false,
};

export function hasActiveFilter({ category, openNow, dogSize, indoor }: MapFilters): boolean {
  return category.length > 0 || openNow || indoor || dogSize !== null;
}
