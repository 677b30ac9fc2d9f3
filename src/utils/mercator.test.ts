import fc from 'fast-check';

import { getVisibleBounds, getZoomForSpan, projectCoordinate, unprojectPoint } from './mercator';

const cameraArbitrary = fc.record({
  lat: fc.double({ min: 33, max: 39, noNaN: true }),
  lon: fc.double({ min: 124, max: 132, noNaN: true }),
  zoom: fc.double({ min: 6, max: 19, noNaN: true }),
});

test('unprojectPoint inverts projectCoordinate', () => {
  const property = fc.property(cameraArbitrary, ({ lat, lon, zoom }) => {
    expect(unprojectPoint(projectCoordinate({ lat, lon }, zoom), zoom)).toEqual({
      lat: expect.closeTo(lat, 8),
      lon: expect.closeTo(lon, 8),
    });
  });
  fc.assert(property, { seed: 1 });
});

test('getZoomForSpan recovers the zoom of visible bounds', () => {
  const property = fc.property(cameraArbitrary, (camera) => {
    const { minLon, maxLon } = getVisibleBounds(camera, { width: 390, height: 700 });
    expect(getZoomForSpan(maxLon - minLon, 390)).toBeCloseTo(camera.zoom, 5);
  });
  fc.assert(property, { seed: 1 });
});
