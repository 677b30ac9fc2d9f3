import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import type { PlaceSummary } from '@/features/places/types';
import { useWalkPinMarkers, type WalkPin, type WalkPinMarker } from '@/features/walkPins/queries';
import { WalkPinButton } from '@/features/walkPins/WalkPinButton';
import { WalkPinSheet } from '@/features/walkPins/WalkPinSheet';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { defaultCamera } from '@/services/device/map/mapView';
import { getVisibleBounds, type Coordinate } from '@/utils/mercator';

import { emptyFilters, hasActiveFilter, type MapFilters } from '../filters';
import { NEARBY_ZOOM, useInitialCentering } from '../hooks/useInitialCentering';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapTaps } from '../hooks/useMapTaps';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { useUserLocation } from '../hooks/useUserLocation';
import { countPlaces, createMarkers, type Cluster, type ViewportMarker } from '../markers';
import { getLatitudeAbovePopup, getPopupCamera, hasRoomBesidePopup } from '../popupLayout';
import { formatBbox, getLastMapView, useViewportQuery } from '../queries';
import { FilterChips } from './FilterChips';
import { MapControls } from './MapControls';
import { MapNotice } from './MapNotice';
import { PlacePopup } from './PlacePopup';
import { SameSpotSheet } from './SameSpotSheet';
import { SearchBarButton } from './SearchBarButton';

const ZOOM_STEP = 2;
/** From this zoom, a cluster's places are too close to separate, so it opens a list. */
const CLUSTER_LIST_ZOOM = 17.5;

/** Opens on `initialPlace` with its popup, or else on the last view. */
export function PlaceMap({ initialPlace }: { initialPlace?: PlaceSummary }): ReactElement {
  const navigation = useNavigation();
  const { MapView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const { coordinate: userCoordinate } = useUserLocation();
  const { selectedDog } = useDogSelection();
  const windowSize = useWindowDimensions();

  const [lastView] = useState(getLastMapView);
  const initialCamera = initialPlace
    ? getPopupCamera(initialPlace, windowSize.height)
    : (lastView?.camera ?? defaultCamera);
  const [filters, setFilters] = useState(lastView?.filters ?? emptyFilters);
  const { mapRef, camera, hasMoved, handleCameraChange, moveCamera } = useMapCamera(initialCamera);
  const bbox = formatBbox(getVisibleBounds(camera, windowSize));
  const { viewport, ...viewportQuery } = useViewportQuery(camera, bbox, filters, useIsFocused());
  const placeCount = viewport && countPlaces(viewport);
  // A restored view is left only after the server has answered, so it stays when offline.
  const canLeaveView = !lastView || viewportQuery.isCurrent;
  useInitialCentering(!initialPlace && !hasMoved && canLeaveView, moveCamera);

  const { selectedPlace, sameSpotPlaces, selectPlace, clearSelection } = usePlaceSelection(
    initialPlace,
    viewport?.places,
  );
  const hasControls = !selectedPlace || hasRoomBesidePopup(windowSize.height);
  const walkPinMarkers = useWalkPinMarkers();
  const [selectedWalkPin, setSelectedWalkPin] = useState<WalkPin>();
  const markers = useMemo(
    () => [...createMarkers(viewport, selectedPlace, camera.zoom, selectedDog), ...walkPinMarkers],
    [viewport, selectedPlace, camera.zoom, selectedDog, walkPinMarkers],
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
