export type Coordinate = { lat: number; lon: number };
/** `zoom` is a Web Mercator level: the world is `256 * 2 ** zoom` points wide. */
export type Camera = Coordinate & { zoom: number };
export type Bounds = { minLon: number; minLat: number; maxLon: number; maxLat: number };
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

export const TILE_SIZE_POINTS = 256;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Returns the position in points from the world's top left corner at `zoom`. */
export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): Point {
  const worldSize = TILE_SIZE_POINTS * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = TILE_SIZE_POINTS * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize))) * 180) / Math.PI,
    lon: (x / worldSize - 0.5) * 360,
  };
}

export function getVisibleBounds(camera: Camera, { width, height }: Size): Bounds {
  const { x, y } = projectCoordinate(camera, camera.zoom);
  const southWest = unprojectPoint({ x: x - width / 2, y: y + height / 2 }, camera.zoom);
  const northEast = unprojectPoint({ x: x + width / 2, y: y - height / 2 }, camera.zoom);
  return {
    minLon: Math.max(southWest.lon, -180),
    minLat: southWest.lat,
    maxLon: Math.min(northEast.lon, 180),
    maxLat: northEast.lat,
  };
}

/** Returns the zoom at which `longitudeSpan` degrees fill `width` points. */
export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE_POINTS * longitudeSpan));
}
