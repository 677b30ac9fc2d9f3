import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { markerSizes } from '@/constants';
import type { Dog } from '@/features/dogs/queries';
import { summarizeAdmission } from '@/features/places/admission';
import type { PlaceSummary } from '@/features/places/types';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { captionSize, type ClusterMarker, type ImageMarker } from '@/services/device/map/mapView';
import type { MarkerImageName } from '@/services/device/map/markerImages';
import { projectCoordinate, type Point } from '@/utils/mercator';

// openapi-fetch widens the `bbox` tuple of a response to an array.
export type Cluster = Omit<Schemas['Cluster'], 'bbox'> & { bbox: number[] };
export type Viewport = { places: PlaceSummary[]; clusters: Cluster[] };
type PlaceMarker = ImageMarker & { place: PlaceSummary };
export type ViewportMarker = PlaceMarker | (ClusterMarker & { cluster: Cluster });

const MINIMUM_CAPTION_ZOOM = 14;
const MAXIMUM_CAPTION_COUNT = 15;

export function countPlaces({ places, clusters }: Viewport): number {
  return places.length + sumBy(clusters, 'placeCount');
}

function getPlaceImage(place: PlaceSummary, isSelected: boolean): MarkerImageName {
  if (isSelected) return `${place.category}_selected`;
  return place.locationPrecision === 'exact' ? place.category : `${place.category}_approximate`;
}

export function createPlaceMarker(place: PlaceSummary, isSelected: boolean): PlaceMarker {
  const { id, lat, lon, name } = place;
  const accessibilityLabel = `${name}, ${i18n.t(`places.categories.${place.category}`)}`;
  return {
    id,
    lat,
    lon,
    image: getPlaceImage(place, isSelected),
    accessibilityLabel,
    isSelected,
    place,
  };
}

/** One marker for the places at one coordinate. It is dimmed when all of them refuse `dog`. */
function createSpotMarker(places: PlaceSummary[], dog: Dog | undefined): PlaceMarker {
  const [place] = places as [PlaceSummary];
  const marker = createPlaceMarker(place, false);
  const isDimmed = places.every((other) => summarizeAdmission(other, dog).status === 'not_allowed');
  if (places.length > 1) {
    const count = places.length;
    const accessibilityLabel = i18n.t('map.sameSpot', { count });
    return { ...marker, isDimmed, accessibilityLabel, caption: i18n.t('map.cluster', { count }) };
  }
  if (!isDimmed) return marker;
  const { title } = summarizeAdmission(place, dog);
  return { ...marker, isDimmed, accessibilityLabel: `${marker.accessibilityLabel}, ${title}` };
}

function createClusterMarker(cluster: Cluster): ViewportMarker {
  const { lat, lon, placeCount } = cluster;
  const accessibilityLabel = i18n.t('map.cluster', { count: placeCount });
  return {
    id: `cluster:${lat},${lon}`,
    lat,
    lon,
    countText: placeCount < 10_000 ? String(placeCount) : `${Math.floor(placeCount / 1000)}k`,
    accessibilityLabel,
    cluster,
  };
}

/** Whether a caption below `owner` would overlap the image or the caption of a marker at `other`. */
function isCaptionBlocked(owner: Point, other: Point): boolean {
  const offsetY = other.y - owner.y;
  return (
    Math.abs(other.x - owner.x) < captionSize.width * 0.75 &&
    offsetY > -captionSize.height &&
    offsetY < markerSizes.regular + captionSize.height
  );
}

function addCaptions(markers: ViewportMarker[], zoom: number): ViewportMarker[] {
  const points = markers.map((marker) => projectCoordinate(marker, zoom));
  let captionCount = 0;
  return markers.map((marker, index) => {
    if (!('place' in marker) || marker.isDimmed || marker.caption) return marker;
    if (captionCount === MAXIMUM_CAPTION_COUNT) return marker;
    const ownPoint = projectCoordinate(marker, zoom);
    const isBlocked = points.some(
      (point, otherIndex) => otherIndex !== index && isCaptionBlocked(ownPoint, point),
    );
    if (isBlocked && !marker.isSelected) return marker;
    captionCount += 1;
    return { ...marker, caption: marker.place.name };
  });
}

/** The selected place keeps its marker even when the view has merged it into a cluster. */
export function createMarkers(
  viewport: Viewport | undefined,
  selectedPlace: PlaceSummary | undefined,
  zoom: number,
  dog?: Dog,
): ViewportMarker[] {
  const otherPlaces = viewport?.places.filter((place) => place.id !== selectedPlace?.id) ?? [];
  const spots = Object.values(groupBy(otherPlaces, ({ lat, lon }) => `${lat},${lon}`));
  const markers = [
    ...(selectedPlace ? [createPlaceMarker(selectedPlace, true)] : []),
    ...spots.map((places) => createSpotMarker(places, dog)),
    ...(viewport?.clusters.map(createClusterMarker) ?? []),
  ];
  return zoom >= MINIMUM_CAPTION_ZOOM ? addCaptions(markers, zoom) : markers;
}
