import type { Coordinate } from './mercator';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(origin: Coordinate, destination: Coordinate): number {
  const halfLatDelta = ((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLonDelta = ((destination.lon - origin.lon) * RADIANS_PER_DEGREE) / 2;
  const haversine =
    Math.sin(halfLatDelta) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(halfLonDelta) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "320m", "1.4km", "27km" */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}m`;
  const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return `${kilometers}km`;
}
