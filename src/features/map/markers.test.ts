import { buildPlaceSummary } from '@tests/places';

import { createMarkers } from './markers';

const cafe = buildPlaceSummary();

test.each([
  [7, '7'],
  [9999, '9999'],
  [12_900, '12k'],
])('a cluster of %i reads %s', (placeCount, expectedText) => {
  const markers = createMarkers(
    { places: [], clusters: [{ lat: 37, lon: 127, placeCount, bbox: [] }] },
    undefined,
    10,
  );

  expect(markers).toMatchObject([{ countText: expectedText }]);
});

test('an approximate place has a distinct image', () => {
  const markers = createMarkers(
    { places: [{ ...cafe, locationPrecision: 'approximate' }], clusters: [] },
    undefined,
    15,
  );

  expect(markers).toMatchObject([{ image: 'cafe_approximate' }]);
});

test('the selected place keeps its marker when the view no longer lists it', () => {
  expect(createMarkers({ places: [], clusters: [] }, cafe, 10)).toMatchObject([
    { id: cafe.id, image: 'cafe_selected' },
  ]);
});

test('a caption is omitted where it would cover the marker below', () => {
  const lowerPlace = buildPlaceSummary({ id: 'place-2', name: 'Nuri', lat: cafe.lat - 0.001 });

  const markers = createMarkers({ places: [cafe, lowerPlace], clusters: [] }, undefined, 15);

  expect(markers.map((marker) => 'caption' in marker && marker.caption)).toEqual([false, 'Nuri']);
});
