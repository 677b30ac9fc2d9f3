import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarker, MapViewHandle, MapViewProps } from './mapView';
import { markerImages } from './markerImages';
import { NativeMapView } from './NativeMapView';
import { TileCache } from './tileCache';

const mockAnimateToRegion = jest.fn();
const mockRenderMarker = jest.fn();

// The real module requires its native half on import.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }: { ref: unknown }): unknown {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement(View, { testID: 'native-map', ...props });
  }
  return {
    __esModule: true,
    default: MockMapView,
    UrlTile: (props: object) => createElement(View, { testID: 'tile-overlay', ...props }),
    Marker: (props: object) => {
      mockRenderMarker();
      return createElement(View, { testID: 'marker', ...props });
    },
  };
});

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const camera = { lat: 37.5, lon: 127, zoom: 14 };
const nativeCoordinate = { latitude: 37.6, longitude: 127.1 };
const spanAtZoom14 = 360 / 2 ** 14;
const marker: MapMarker = {
  id: 'cafe-1',
  lat: 37.5,
  lon: 127,
  image: 'cafe',
  accessibilityLabel: 'Maru',
};
const cluster: MapMarker = {
  id: 'cluster-1',
  lat: 37.5,
  lon: 127,
  countText: '41',
  accessibilityLabel: '41 places',
};
const saveTiles = jest.spyOn(TileCache.prototype, 'saveTiles').mockResolvedValue();

function renderMap(props: Partial<MapViewProps> = {}): void {
  render(<NativeMapView initialCamera={camera} {...props} />);
  emitLayout();
}

function emitLayout(): void {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 256, height: 512 } },
  });
}

function emitMapEvent(name: string, payload?: object): void {
  fireEvent(screen.getByTestId('native-map'), name, payload);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test('opens on the region of the initial camera', () => {
  renderMap();

  expect(screen.getByTestId('native-map').props.initialRegion).toMatchObject({
    latitude: 37.5,
    longitude: 127,
    longitudeDelta: expect.closeTo(spanAtZoom14, 8),
  });
});

test('reports a settled region as a camera', () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  emitMapEvent('regionChangeComplete', { ...nativeCoordinate, longitudeDelta: spanAtZoom14 / 2 });

  expect(onCameraChange).toHaveBeenCalledWith({ lat: 37.6, lon: 127.1, zoom: 15 });
});

test('holds a camera move until the native map is laid out and ready', () => {
  const ref = createRef<MapViewHandle>();
  render(<NativeMapView ref={ref} initialCamera={camera} />);

  ref.current?.moveCamera({ ...camera, lat: 35 });
  emitLayout();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  emitMapEvent('mapReady');

  expect(mockAnimateToRegion.mock.calls[0][0]).toMatchObject({ latitude: 35 });
});

test('moves the camera without animation under reduced motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });
  emitMapEvent('mapReady');

  ref.current?.moveCamera(camera);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.anything(), 0);
});

test.each([
  ['press', 'onPress'],
  ['longPress', 'onLongPress'],
])('reports the coordinate of a %s', (eventName, propName) => {
  const handler = jest.fn();
  renderMap({ [propName]: handler });

  emitMapEvent(eventName, { nativeEvent: { coordinate: nativeCoordinate } });

  expect(handler).toHaveBeenCalledWith({ lat: 37.6, lon: 127.1 });
});

test('drops a map press that the platform attributes to a marker', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  emitMapEvent('press', { nativeEvent: { coordinate: nativeCoordinate, action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('draws a marker as a static image', () => {
  renderMap({ markers: [marker] });

  expect(screen.getByLabelText('Maru').props).toMatchObject({
    image: markerImages.cafe.source,
    tracksViewChanges: false,
  });
});

test('draws a dimmed marker translucent', () => {
  renderMap({ markers: [{ ...marker, isDimmed: true }] });

  expect(screen.getByLabelText('Maru').props.opacity).toBeLessThan(1);
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [marker], onMarkerPress });

  fireEvent.press(screen.getByLabelText('Maru'));

  expect(onMarkerPress).toHaveBeenCalledWith('cafe-1');
});

test('draws a cluster with its count', () => {
  renderMap({ markers: [cluster] });

  expect(screen.getByLabelText('41 places')).toHaveTextContent('41');
});

test('stops redrawing a cluster once its text is laid out', async () => {
  renderMap({ markers: [cluster] });

  await waitFor(() => expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false));
});

test.each([marker, cluster])('does not render $id again for a new response', (unchangedMarker) => {
  // A screen attaches the response's object to its marker, and each response has new objects.
  const createMarkers = (): (MapMarker & { place: object })[] => [
    { ...unchangedMarker, place: {} },
  ];
  renderMap({ markers: createMarkers() });

  screen.rerender(<NativeMapView initialCamera={camera} markers={createMarkers()} />);

  expect(mockRenderMarker).toHaveBeenCalledTimes(1);
});

test('saves the tiles of a settled region while online', () => {
  renderMap();

  emitMapEvent('regionChangeComplete', {
    latitude: 37.5665,
    longitude: 126.978,
    longitudeDelta: spanAtZoom14,
  });

  expect(saveTiles).toHaveBeenCalledWith(expect.arrayContaining(['14/13970/6344']));
});

test('shows the cached tiles only while offline', () => {
  renderMap();
  expect(screen.getByTestId('tile-overlay').props.opacity).toBe(0);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByTestId('tile-overlay').props).toMatchObject({
    opacity: 1,
    offlineMode: true,
    tileCachePath: expect.stringMatching(/\/tiles$/),
  });
});
