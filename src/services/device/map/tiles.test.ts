import { getVisibleBounds } from '@/utils/mercator';

import { listTilePaths } from './tiles';

test('a close view lists the finest bundle level and three fallback levels', () => {
  const camera = { lat: 37.5665, lon: 126.978, zoom: 18 };

  const tilePaths = listTilePaths(getVisibleBounds(camera, { width: 10, height: 10 }), camera.zoom);

  expect(tilePaths).toEqual(['12/3492/1586', '13/6985/3172', '14/13970/6344', '15/27941/12689']);
});

test('a view wider than the bundle lists no tiles', () => {
  expect(listTilePaths({ minLon: -180, minLat: -80, maxLon: 180, maxLat: 80 }, 2)).toEqual([]);
});
