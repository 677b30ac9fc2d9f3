import { getVisibleBounds } from '@/utils/mercator';

import { fitCamera } from './fitCamera';

const SIZE = { width: 280, height: 140 };
const ORIGIN = { lat: 37.544, lon: 127.037 };

test('centres a single point at street level', () => {
  expect(fitCamera([ORIGIN], SIZE)).toEqual({
    lat: expect.closeTo(ORIGIN.lat),
    lon: expect.closeTo(ORIGIN.lon),
    zoom: 16,
  });
});

test.each([
  { lat: 37.56, lon: 127.037 },
  { lat: 37.544, lon: 127.09 },
  { lat: 37.9, lon: 127.2 },
])('keeps a sighting at $lat, $lon in view', (sighting) => {
  const bounds = getVisibleBounds(fitCamera([ORIGIN, sighting], SIZE), SIZE);

  expect(bounds.minLat).toBeLessThanOrEqual(ORIGIN.lat);
  expect(bounds.minLon).toBeLessThanOrEqual(ORIGIN.lon);
  expect(bounds.maxLat).toBeGreaterThanOrEqual(sighting.lat);
  expect(bounds.maxLon).toBeGreaterThanOrEqual(sighting.lon);
});
