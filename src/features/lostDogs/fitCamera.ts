import {
  projectCoordinate,
  unprojectPoint,
  type Camera,
  type Coordinate,
  type Size,
} from '@/utils/mercator';

const MAX_ZOOM = 16;

/** Returns the closest whole zoom at which `coordinates`, one or more, fit into `size`. */
export function fitCamera(coordinates: readonly Coordinate[], size: Size): Camera {
  const points = coordinates.map((coordinate) => projectCoordinate(coordinate, 0));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));
  return {
    ...unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.min(MAX_ZOOM, Math.floor(Math.log2(scale))),
  };
}
