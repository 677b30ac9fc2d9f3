import { buildDog } from '@tests/careFixtures';
import { buildAdmissionTable, buildPlaceSummary } from '@tests/places';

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

test('only a place that refuses the dog is dimmed', () => {
  const places = [
    { ...cafe, id: 'allowed', admission: buildAdmissionTable('allowed') },
    { ...cafe, id: 'unknown', lat: 36 },
    { ...cafe, id: 'refused', lat: 35, admission: buildAdmissionTable('not_allowed') },
  ];

  const markers = createMarkers({ places, clusters: [] }, undefined, 10, buildDog());

  expect(markers.filter((marker) => 'isDimmed' in marker)).toMatchObject([{ id: 'refused' }]);
});

test('places at one coordinate share a marker that counts them', () => {
  const places = [cafe, { ...cafe, id: 'place-2' }];

  expect(createMarkers({ places, clusters: [] }, undefined, 15)).toMatchObject([
    { caption: '2 places' },
  ]);
});

test('a shared marker is not dimmed while one of its places may admit the dog', () => {
  const places = [{ ...cafe, id: 'refused', admission: buildAdmissionTable('not_allowed') }, cafe];

  expect(createMarkers({ places, clusters: [] }, undefined, 15, buildDog())).toMatchObject([
    { isDimmed: false },
  ]);
});
