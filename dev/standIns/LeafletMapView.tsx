import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { zoomLimits, type MapViewProps } from '@/services/device/map/mapView';
import {
  MAXIMUM_TILE_ZOOM,
  TILE_ATTRIBUTION,
  TILE_URL_TEMPLATE,
} from '@/services/device/map/tiles';
import type { Coordinate } from '@/utils/mercator';

import { LeafletMarker, LeafletUserLocation } from './LeafletMarkers';

/** The dev bundle covers the whole country up to this zoom, and only Seoul above it. */
const NATIONAL_TILE_ZOOM = 11;

const toCoordinate = ({ lat, lng }: Leaflet.LatLng): Coordinate => ({ lat, lon: lng });

/** The browser's stand-in for the platform map. Without a tile bundle it draws a plain ground. */
export function LeafletMapView({
  markers = [],
  userLocation,
  onMarkerPress,
  ref,
  ...props
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();

  const emitCamera = useEffectEvent((source: Leaflet.Map) =>
    props.onCameraChange?.({ ...toCoordinate(source.getCenter()), zoom: source.getZoom() }),
  );
  const emitPress = useEffectEvent((event: Leaflet.LeafletMouseEvent) =>
    props.onPress?.(toCoordinate(event.latlng)),
  );
  const emitLongPress = useEffectEvent((event: Leaflet.LeafletMouseEvent) =>
    props.onLongPress?.(toCoordinate(event.latlng)),
  );
  const [{ initialCamera, isInteractive = true }] = useState(props);
  const mapRef = useRef<Leaflet.Map>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    const createdMap = Leaflet.map(container, {
      center: [initialCamera.lat, initialCamera.lon],
      zoom: initialCamera.zoom,
      minZoom: zoomLimits.minimum,
      maxZoom: zoomLimits.maximum,
      zoomSnap: 0,
      zoomControl: false,
      keyboard: false,
      dragging: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
    });
    createdMap.attributionControl.setPrefix(false).addAttribution(TILE_ATTRIBUTION);
    Leaflet.tileLayer(TILE_URL_TEMPLATE, {
      maxZoom: zoomLimits.maximum,
      maxNativeZoom: NATIONAL_TILE_ZOOM,
    }).addTo(createdMap);
    Leaflet.tileLayer(TILE_URL_TEMPLATE, {
      minZoom: NATIONAL_TILE_ZOOM + 1,
      maxZoom: zoomLimits.maximum,
      maxNativeZoom: MAXIMUM_TILE_ZOOM,
    }).addTo(createdMap);
    createdMap.on('moveend', () => emitCamera(createdMap));
    createdMap.on('click', (event) => emitPress(event));
    createdMap.on('contextmenu', (event) => emitLongPress(event));
    const resizeObserver = new ResizeObserver(() => {
      // A screen below the top of the stack has no size.
      if (container.clientWidth > 0) createdMap.invalidateSize();
    });
    resizeObserver.observe(container);
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [initialCamera, isInteractive]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lon, zoom }) =>
      mapRef.current?.setView([lat, lon], zoom, { animate: false }),
  }));

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: '#F2F1EC' }}
    >
      {map && userLocation && <LeafletUserLocation map={map} {...userLocation} />}
      {map &&
        markers.map((marker) => (
          <LeafletMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
    </div>
  );
}
