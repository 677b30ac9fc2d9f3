import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import type { MapViewProps } from '@/services/device/map/mapView';
import type { Coordinate } from '@/utils/mercator';

import { findTappedMarker } from '../hitTest';

/** How long a map event waits for the marker event of the same tap. */
const MARKER_EVENT_DELAY_MS = 120;
/** How long after a marker event a map event belongs to the same tap; iOS first rules out a double tap. */
const MAP_EVENT_DELAY_MS = 500;

type MapTapOptions<Marker> = {
  markers: readonly Marker[];
  zoom: number;
  onMarkerTap: (marker: Marker) => void;
  onEmptyTap: (coordinate: Coordinate) => void;
};

type MapTapHandlers = Required<Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onMarkerPress'>>;

/**
 * Resolves the map's events to one callback per tap. A tap on a marker can raise both a marker
 * event and a map event, in either order. The handlers are stable, so markers stay memoised.
 */
export function useMapTaps<Marker extends Coordinate & { id: string }>(
  options: MapTapOptions<Marker>,
): MapTapHandlers {
  const optionsRef = useRef(options);
  useLayoutEffect(() => {
    optionsRef.current = options;
  });
  const mapEventTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const markerEventTimeRef = useRef(-Infinity);
  useEffect(() => () => clearTimeout(mapEventTimerRef.current), []);

  const resolveTap = useCallback((coordinate: Coordinate) => {
    const { markers, zoom, onMarkerTap, onEmptyTap } = optionsRef.current;
    const marker = findTappedMarker(markers, coordinate, zoom);
    if (marker) onMarkerTap(marker);
    else onEmptyTap(coordinate);
  }, []);

  const onPress = useCallback(
    (coordinate: Coordinate) => {
      if (performance.now() - markerEventTimeRef.current < MAP_EVENT_DELAY_MS) return;
      clearTimeout(mapEventTimerRef.current);
      mapEventTimerRef.current = setTimeout(() => resolveTap(coordinate), MARKER_EVENT_DELAY_MS);
    },
    [resolveTap],
  );

  const onMarkerPress = useCallback((markerId: string) => {
    clearTimeout(mapEventTimerRef.current);
    markerEventTimeRef.current = performance.now();
    const { markers, onMarkerTap } = optionsRef.current;
    const marker = markers.find(({ id }) => id === markerId);
    if (marker) onMarkerTap(marker);
  }, []);

  return { onPress, onLongPress: resolveTap, onMarkerPress };
}
