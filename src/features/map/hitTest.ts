import sortBy from 'lodash/sortBy';

import { projectCoordinate, type Coordinate } from '@/utils/mercator';

const TAP_RADIUS_POINTS = 24;

/**
 * Returns the distance on screen. It is computed from coordinates because the native events
 * report positions in points on iOS and in pixels on Android.
 */
export function getScreenDistance(from: Coordinate, to: Coordinate, zoom: number): number {
  const start = projectCoordinate(from, zoom);
  const end = projectCoordinate(to, zoom);
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the marker nearest to `tap`, if it is within `TAP_RADIUS_POINTS`. */
export function findTappedMarker<Marker extends Coordinate>(
  markers: readonly Marker[],
  tap: Coordinate,
  zoom: number,
): Marker | undefined {
  const getDistance = (marker: Marker): number => getScreenDistance(marker, tap, zoom);
  return sortBy(
    markers.filter((marker) => getDistance(marker) <= TAP_RADIUS_POINTS),
    getDistance,
  )[0];
}
