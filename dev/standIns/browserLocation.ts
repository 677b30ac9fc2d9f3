import type { Coordinate, LocationService } from '@/services/device/location';
import type { PermissionStatus } from '@/services/device/permissions';

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function getCurrentCoordinate(): Promise<Coordinate | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout: 10_000, maximumAge: 60_000 },
    ),
  );
}

export const browserLocation: LocationService = {
  getPermission,
  // A browser prompts for permission when the position is first read.
  requestPermission: async () => ((await getCurrentCoordinate()) ? 'granted' : 'denied'),
  getCurrentCoordinate,
};
