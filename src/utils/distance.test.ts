import { formatDistance, getDistanceMeters } from './distance';

test('Seoul City Hall is 325 km from Busan City Hall', () => {
  const meters = getDistanceMeters({ lat: 37.5665, lon: 126.978 }, { lat: 35.1796, lon: 129.0756 });

  expect(meters / 1000).toBeCloseTo(325, 0);
});

test.each([
  [318, '320m'],
  [996, '1km'],
  [1440, '1.4km'],
  [27_400, '27km'],
])('formats %i meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
