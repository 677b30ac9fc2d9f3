import { renderHook } from '@testing-library/react-native';

import { projectCoordinate, unprojectPoint, type Coordinate } from '@/utils/mercator';

import { useMapTaps } from './useMapTaps';

const zoom = 15;
const cafe = { id: 'cafe', lat: 37.5446, lon: 127.0559 };
const park = { id: 'park', ...offsetFromCafe(0, 40) };
const onMarkerTap = jest.fn();
const onEmptyTap = jest.fn();

function offsetFromCafe(offsetX: number, offsetY: number): Coordinate {
  const { x, y } = projectCoordinate(cafe, zoom);
  return unprojectPoint({ x: x + offsetX, y: y + offsetY }, zoom);
}

function renderHandlers(): ReturnType<typeof useMapTaps> {
  return renderHook(() => useMapTaps({ markers: [cafe, park], zoom, onMarkerTap, onEmptyTap }))
    .result.current;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([
  [23.9, 0],
  [0, -23.9],
  [-16, -16],
])('a tap offset by (%d, %d) pt selects the marker', (offsetX, offsetY) => {
  renderHandlers().onPress(offsetFromCafe(offsetX, offsetY));
  jest.runOnlyPendingTimers();

  expect(onMarkerTap.mock.calls).toEqual([[cafe]]);
});

test.each([
  [24.1, 0],
  [0, -24.1],
  [-18, -18],
])('a tap offset by (%d, %d) pt is on the empty map', (offsetX, offsetY) => {
  const tap = offsetFromCafe(offsetX, offsetY);

  renderHandlers().onPress(tap);
  jest.runOnlyPendingTimers();

  expect(onEmptyTap.mock.calls).toEqual([[tap]]);
});

test('a tap within reach of two markers selects the nearer', () => {
  renderHandlers().onPress(offsetFromCafe(0, 22));
  jest.runOnlyPendingTimers();

  expect(onMarkerTap.mock.calls).toEqual([[park]]);
});

test('a long press on the empty map is reported at once', () => {
  const tap = offsetFromCafe(100, 0);

  renderHandlers().onLongPress(tap);

  expect(onEmptyTap.mock.calls).toEqual([[tap]]);
});

test('a marker event followed by a map event is one marker tap', () => {
  const handlers = renderHandlers();

  handlers.onMarkerPress('cafe');
  jest.advanceTimersByTime(350);
  handlers.onPress(offsetFromCafe(26, 0));
  jest.runOnlyPendingTimers();

  expect(onMarkerTap).toHaveBeenCalledTimes(1);
  expect(onEmptyTap).not.toHaveBeenCalled();
});

test('a map event followed by a marker event is one marker tap', () => {
  const handlers = renderHandlers();

  handlers.onPress(offsetFromCafe(26, 0));
  handlers.onMarkerPress('cafe');
  jest.runOnlyPendingTimers();

  expect(onMarkerTap).toHaveBeenCalledTimes(1);
  expect(onEmptyTap).not.toHaveBeenCalled();
});

test('a map event one second after a marker event is a new tap', () => {
  const handlers = renderHandlers();

  handlers.onMarkerPress('cafe');
  jest.advanceTimersByTime(1000);
  handlers.onPress(offsetFromCafe(100, 0));
  jest.runOnlyPendingTimers();

  expect(onEmptyTap).toHaveBeenCalledTimes(1);
});
