import { projectCoordinate, unprojectPoint, type Camera, type Coordinate } from '@/utils/mercator';

const MIN_TALL_WINDOW_HEIGHT = 760;
const PLACE_ZOOM = 16;
/** How far above the map's centre a selected marker must be, as a share of the window's height. */
const MARKER_CLEARANCE = { short: 0.2, tall: 0.04 };

/** Whether the filters and map buttons fit beside an open popup. */
export function hasRoomBesidePopup(windowHeight: number): boolean {
  return windowHeight >= MIN_TALL_WINDOW_HEIGHT;
}

/** Returns the northernmost camera latitude at which the popup leaves `marker` uncovered. */
export function getLatitudeAbovePopup(
  marker: Coordinate,
  zoom: number,
  windowHeight: number,
): number {
  const { x, y } = projectCoordinate(marker, zoom);
  const clearance = MARKER_CLEARANCE[hasRoomBesidePopup(windowHeight) ? 'tall' : 'short'];
  return unprojectPoint({ x, y: y + clearance * windowHeight }, zoom).lat;
}

/** Returns a close view of `marker` above its popup. */
export function getPopupCamera(marker: Coordinate, windowHeight: number): Camera {
  const lat = getLatitudeAbovePopup(marker, PLACE_ZOOM, windowHeight);
  return { lat, lon: marker.lon, zoom: PLACE_ZOOM };
}
