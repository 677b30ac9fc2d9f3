import * as Location from 'expo-location';

import { nativeLocation, POSITION_TIMEOUT_MS } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

const position = { coords: { latitude: 37.5, longitude: 127 } } as Location.LocationObject;

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('reports the answer to the permission request', async () => {
  expect(await nativeLocation.requestPermission()).toBe('denied');
});

test('uses a recent position without waiting for a fix', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(position);

  expect(await nativeLocation.getCurrentCoordinate()).toEqual({ lat: 37.5, lon: 127 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('waits for a fix when no position is recent', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(position);

  expect(await nativeLocation.getCurrentCoordinate()).toEqual({ lat: 37.5, lon: 127 });
});

test('resolves to null when location services are off', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('disabled'));

  expect(await nativeLocation.getCurrentCoordinate()).toBeNull();
});

test('resolves to null when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const coordinate = nativeLocation.getCurrentCoordinate();
  jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

  expect(await coordinate).toBeNull();
});
