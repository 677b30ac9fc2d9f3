import { i18n } from '@/locales/i18n';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import type { Coordinate } from '@/utils/mercator';

import type { PlaceSummary } from './types';

/** The distance to an exactly located place; otherwise a label that says the location is not exact. */
export function formatProximity(
  place: PlaceSummary,
  origin: Coordinate | null | undefined,
): string | null {
  if (place.locationPrecision !== 'exact')
    return i18n.t(`places.precision.${place.locationPrecision}`);
  return origin ? formatDistance(getDistanceMeters(origin, place)) : null;
}
