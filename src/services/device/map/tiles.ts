import range from 'lodash/range';

import { apiBaseUrl } from '@/services/api/baseUrl';
import { projectCoordinate, TILE_SIZE_POINTS, type Bounds } from '@/utils/mercator';

import { zoomLimits } from './mapView';

export const TILE_URL_TEMPLATE = `${apiBaseUrl}/tiles/{z}/{x}/{y}`;
export const TILE_ATTRIBUTION = '© OpenStreetMap contributors';
export const TILE_SIZE_PIXELS = 512;
export const MAXIMUM_TILE_ZOOM = 15;

/** Where a tile is missing, the native overlay scales up one from this many levels below. */
const FALLBACK_LEVEL_COUNT = 3;

/** Returns the "z/x/y" paths that cover `bounds` at `zoom` and its fallback levels, coarsest first. */
export function listTilePaths(bounds: Bounds, zoom: number): string[] {
  const finestLevel = Math.min(Math.round(zoom), MAXIMUM_TILE_ZOOM);
  if (finestLevel < zoomLimits.minimum) return [];
  const coarsestLevel = Math.max(finestLevel - FALLBACK_LEVEL_COUNT, zoomLimits.minimum);
  return range(coarsestLevel, finestLevel + 1).flatMap((level) => {
    const topLeft = projectCoordinate({ lat: bounds.maxLat, lon: bounds.minLon }, level);
    const bottomRight = projectCoordinate({ lat: bounds.minLat, lon: bounds.maxLon }, level);
    return listTileIndexes(topLeft.x, bottomRight.x).flatMap((x) =>
      listTileIndexes(topLeft.y, bottomRight.y).map((y) => `${level}/${x}/${y}`),
    );
  });
}

function listTileIndexes(startPoint: number, endPoint: number): number[] {
  return range(
    Math.floor(startPoint / TILE_SIZE_POINTS),
    Math.floor(endPoint / TILE_SIZE_POINTS) + 1,
  );
}
