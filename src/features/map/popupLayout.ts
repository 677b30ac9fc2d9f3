import { projectCoordinate, unprojectPoint, type Coordinate } from '@/utils/mercator';

const SHORT_WINDOW_HEIGHT = 760;
/** How far above the map's centre a selected marker must be, as a share of the window's height. */
const MARKER_CLEARANCE = { short: 0.2, tall: 0.04 };

/** A short window has no room for the filters and map buttons beside an open popup. */
export function isShortWindow(windowHeight: number): boolean {
  return windowHeight < SHORT_WINDOW_HEIGHT;
}

/** Returns the northernmost camera latitude at which the popup leaves `marker` uncovered. */
export function getLatitudeAbovePopup(
  marker: Coordinate,
  zoom: number,
  windowHeight: number,
): number {
  const { x, y } = projectCoordinate(marker, zoom);
  const clearance = MARKER_CLEARANCE[isShortWindow(windowHeight) ? 'short' : 'tall'];
  return unprojectPoint({ x, y: y + clearance * windowHeight }, zoom).lat;
}
