import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import MapView, { UrlTile, type LatLng, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, spacing, typography } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  getVisibleBounds,
  getZoomForSpan,
  type Camera,
  type Coordinate,
  type Size,
} from '@/utils/mercator';

import type { MapViewProps } from './mapView';
import { NativeMarker } from './NativeMarker';
import { tileCache } from './tileCache';
import {
  listTilePaths,
  MAXIMUM_TILE_ZOOM,
  TILE_ATTRIBUTION,
  TILE_SIZE_PIXELS,
  TILE_URL_TEMPLATE,
} from './tiles';

const CAMERA_ANIMATION_MS = 350;

function toRegion(camera: Camera, size: Size): Region {
  const { minLon, minLat, maxLon, maxLat } = getVisibleBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLon - minLon,
  };
}

function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** The platform's map. Online it saves the viewed area's tiles; offline it draws them on top. */
export function NativeMapView({
  initialCamera,
  markers = [],
  userLocation,
  isInteractive = true,
  onCameraChange,
  onPress,
  onLongPress,
  onMarkerPress,
  ref,
}: MapViewProps): ReactElement {
  const isOnline = useIsOnline();
  const animationDurationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  // Converting between a zoom level and a region needs the view's size.
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const mapRef = useRef<MapView>(null);
  // The native map ignores camera commands until it is ready.
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef<Camera>(null);

  function moveCamera(camera: Camera): void {
    if (!isReadyRef.current) pendingCameraRef.current = camera;
    else mapRef.current?.animateToRegion(toRegion(camera, size), animationDurationMs);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function saveVisibleTiles(camera: Camera): void {
    if (!isOnline) return;
    void tileCache.saveTiles(listTilePaths(getVisibleBounds(camera, size), camera.zoom));
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize(layout);
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current);
    else saveVisibleTiles(initialCamera);
  }

  function handleRegionChangeComplete(region: Region): void {
    const camera = {
      ...toCoordinate(region),
      zoom: getZoomForSpan(region.longitudeDelta, size.width),
    };
    onCameraChange?.(camera);
    saveVisibleTiles(camera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinate(nativeEvent.coordinate));
  }

  return (
    <View testID="map" style={styles.fill} onLayout={handleLayout}>
      {size.width > 0 && (
        <MapView
          ref={mapRef}
          style={styles.fill}
          initialRegion={toRegion(initialCamera, size)}
          userInterfaceStyle="light"
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          showsMyLocationButton={false}
          showsUserLocation={Boolean(userLocation)}
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleRegionChangeComplete}
          onPress={handlePress}
          onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
        >
          {/* Stays mounted and transparent while online: removing a UrlTile crashes Android. */}
          <UrlTile
            offlineMode
            urlTemplate={TILE_URL_TEMPLATE}
            tileCachePath={tileCache.directory.uri.replace(/\/$/, '')}
            tileSize={TILE_SIZE_PIXELS}
            maximumNativeZ={MAXIMUM_TILE_ZOOM}
            opacity={isOnline ? 0 : 1}
          />
          {markers.map((marker) => (
            <NativeMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
          ))}
        </MapView>
      )}
      {!isOnline && <Text style={styles.attribution}>{TILE_ATTRIBUTION}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  attribution: {
    ...typography.caption,
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    color: colors.textSecondary,
    backgroundColor: colors.page,
  },
});
