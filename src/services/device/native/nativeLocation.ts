import * as Location from 'expo-location';

import type { LocationService } from '../location';

const MAX_POSITION_AGE_MS = 60_000;
export const POSITION_TIMEOUT_MS = 10_000;

async function getPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
  );
}

export const nativeLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getCurrentCoordinate: () =>
    new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      getPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timeout));
    }),
};
