import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants';
import { useWalkPinMarkers, type WalkPin, type WalkPinMarker } from '@/features/walkPins/queries';
import { WalkPinButton } from '@/features/walkPins/WalkPinButton';
import { WalkPinSheet } from '@/features/walkPins/WalkPinSheet';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { defaultCamera } from '@/services/device/map/mapView';
import { getVisibleBounds, type Coordinate } from '@/utils/mercator';

import { FilterChips } from '../components/FilterChips';
import { MapControls } from '../components/MapControls';
import { MapNotice } from '../components/MapNotice';
import { PlacePopup } from '../components/PlacePopup';
import { SameSpotSheet } from '../components/SameSpotSheet';
import { SearchBarButton } from '../components/SearchBarButton';
import { emptyFilters, hasActiveFilter, type MapFilters } from '../filters';
import { NEARBY_ZOOM, useInitialCentering } from '../hooks/useInitialCentering';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapTaps } from '../hooks/useMapTaps';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { useUserLocation } from '../hooks/useUserLocation';
import { countPlaces, createMarkers, type Cluster, type ViewportMarker } from '../markers';
import { getLatitudeAbovePopup, isShortWindow } from '../popupLayout';
import { formatBbox, getLastMapView, useViewportQuery } from '../queries';

const ZOOM_STEP = 2;
/** From this zoom, a cluster's places are too close to separate, so it opens a list. */
const CLUSTER_LIST_ZOOM = 17.5;

export function MapScreen(): ReactElement {
  // The map opens on the last view, which is known once the cache has been read from disk.
  return useIsRestoring() ? <View style={styles.screen} /> : <PlaceMap />;
}

function PlaceMap(): ReactElement {
  const navigation = useNavigation();
  const { MapView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const { coordinate: userCoordinate } = useUserLocation();

  const [lastView] = useState(getLastMapView);
  const initialCamera = lastView?.camera ?? defaultCamera;
  const [filters, setFilters] = useState(lastView?.filters ?? emptyFilters);
  const { mapRef, camera, hasMoved, handleCameraChange, moveCamera } = useMapCamera(initialCamera);
  const windowSize = useWindowDimensions();
  const bbox = formatBbox(getVisibleBounds(camera, windowSize));
  const { viewport, ...viewportQuery } = useViewportQuery(camera, bbox, filters, useIsFocused());
  const placeCount = viewport && countPlaces(viewport);
  // A restored view is left only after the server has answered, so it stays when offline.
  useInitialCentering(!hasMoved && (!lastView || viewportQuery.isCurrent), moveCamera);

  const { selectedPlace, sameSpotPlaces, selectPlace, clearSelection } = usePlaceSelection(
    viewport?.places,
  );
  const hasControls = !selectedPlace || !isShortWindow(windowSize.height);
  const walkPinMarkers = useWalkPinMarkers();
  const [selectedWalkPin, setSelectedWalkPin] = useState<WalkPin>();
  const markers = useMemo(
    () => [...createMarkers(viewport, selectedPlace, camera.zoom), ...walkPinMarkers],
    [viewport, selectedPlace, camera.zoom, walkPinMarkers],
  );
  const tapHandlers = useMapTaps({
    markers,
    zoom: camera.zoom,
    onMarkerTap: handleMarkerTap,
    onEmptyTap: handleEmptyTap,
  });

  function handleMarkerTap(marker: ViewportMarker | WalkPinMarker): void {
    if ('walkPin' in marker) return setSelectedWalkPin(marker.walkPin);
    if ('cluster' in marker) return expandCluster(marker.cluster);
    selectPlace(marker.place);
    const lat = getLatitudeAbovePopup(marker, camera.zoom, windowSize.height);
    if (lat < camera.lat) moveCamera({ lat });
  }

  function handleEmptyTap({ lat, lon }: Coordinate): void {
    if (selectedPlace) clearSelection();
    else navigation.navigate('RegisterPlace', { lat, lon, category: filters.category[0] });
  }

  function expandCluster({ lat, lon, ...cluster }: Cluster): void {
    clearSelection();
    if (camera.zoom < CLUSTER_LIST_ZOOM) moveCamera({ lat, lon, zoom: camera.zoom + ZOOM_STEP });
    else navigation.navigate('PlaceList', { bbox: cluster.bbox.join(','), filters });
  }

  function changeFilters(nextFilters: MapFilters): void {
    clearSelection();
    setFilters(nextFilters);
  }

  function openPlace(placeId: string): void {
    navigation.navigate('PlaceDetail', { placeId });
  }

  return (
    <View style={styles.screen}>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={markers}
        userLocation={userCoordinate}
        onCameraChange={handleCameraChange}
        {...tapHandlers}
      />
      <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
        <SearchBarButton
          isLoading={viewportQuery.isLoading}
          onPress={() =>
            navigation.navigate('Search', { mapCenter: { lat: camera.lat, lon: camera.lon } })
          }
        />
        {hasControls && <FilterChips filters={filters} onChange={changeFilters} />}
        <MapNotice
          isError={viewportQuery.isError}
          isEmpty={viewportQuery.isCurrent && placeCount === 0}
          isFiltered={hasActiveFilter(filters)}
          onRetry={viewportQuery.refetch}
          onClearFilters={() => changeFilters(emptyFilters)}
          onZoomOut={() => moveCamera({ zoom: camera.zoom - ZOOM_STEP })}
        />
      </View>
      <View style={[styles.overlay, styles.bottom]}>
        {hasControls && (
          <MapControls
            placeCount={placeCount}
            onOpenList={() => navigation.navigate('PlaceList', { bbox, filters })}
            onLocate={(coordinate) =>
              moveCamera({ ...coordinate, zoom: Math.max(camera.zoom, NEARBY_ZOOM) })
            }
          >
            <WalkPinButton mapCenter={camera} onDropped={moveCamera} />
          </MapControls>
        )}
        {selectedPlace && (
          <PlacePopup
            place={selectedPlace}
            onOpenDetail={() => openPlace(selectedPlace.id)}
            onClose={clearSelection}
          />
        )}
      </View>
      {selectedWalkPin && (
        <WalkPinSheet pin={selectedWalkPin} onClose={() => setSelectedWalkPin(undefined)} />
      )}
      <SameSpotSheet places={sameSpotPlaces} onSelect={openPlace} onClose={clearSelection} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  bottom: { bottom: 0 },
});
