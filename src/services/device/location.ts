import type { PermissionStatus } from './permissions';

export type Coordinate = { lat: number; lon: number };

export type LocationService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when permission is missing, location is off or no fix arrives in time. */
  getCurrentCoordinate(): Promise<Coordinate | null>;
};
