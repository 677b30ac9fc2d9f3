import { i18n } from '@/locales/i18n';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import { joinMetadata } from '@/utils/joinMetadata';
import type { Coordinate } from '@/utils/mercator';
import { formatRelativeTime } from '@/utils/seoulTime';

import type { PlaceDetail, PlaceSummary } from './types';

/** The distance to an exactly located place; otherwise a label that says the location is not exact. */
export function formatProximity(
  place: PlaceSummary,
  origin: Coordinate | null | undefined,
): string | null {
  if (place.locationPrecision !== 'exact')
    return i18n.t(`places.precision.${place.locationPrecision}`);
  return origin ? formatDistance(getDistanceMeters(origin, place)) : null;
}

/** "카페 · 서울 성동구 성수동1가". */
export function formatCategoryAndRegion({ category, regionLabel }: PlaceSummary): string {
  return joinMetadata(i18n.t(`places.categories.${category}`), regionLabel);
}

/** "3일 전 보호자가 확인했어요", or null for a place that is unconfirmed or not active. */
export function formatLastConfirmation(
  { status, lastConfirmedAt }: PlaceDetail,
  currentTime: Date,
): string | null {
  if (status !== 'active' || !lastConfirmedAt) return null;
  return i18n.t('places.sources.confirmed', {
    time: formatRelativeTime(lastConfirmedAt, currentTime),
  });
}
