import clamp from 'lodash/clamp';
import { useRef, useState, type RefObject } from 'react';

import { zoomLimits, type MapViewHandle } from '@/services/device/map/mapView';
import type { Camera } from '@/utils/mercator';

import { getScreenDistance } from '../hitTest';

type MapCamera = {
  mapRef: RefObject<MapViewHandle | null>;
  /** The last settled camera. */
  camera: Camera;
  hasMoved: boolean;
  handleCameraChange: (camera: Camera) => void;
  moveCamera: (target: Partial<Camera>) => void;
};

type Tolerance = { zoom: number; points: number };

/** The native maps report their own rounding of a region as a change, which needs no request. */
const ROUNDING_TOLERANCE: Tolerance = { zoom: 0.05, points: 4 };
/** They also fit the initial region inside the safe area, which is no move by the user. */
const FITTING_TOLERANCE: Tolerance = { zoom: 0.5, points: 48 };

function isSameView(first: Camera, second: Camera, tolerance: Tolerance): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < tolerance.zoom &&
    getScreenDistance(first, second, first.zoom) < tolerance.points
  );
}

export function useMapCamera(initialCamera: Camera): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(initialCamera);

  function handleCameraChange(nextCamera: Camera): void {
    setCamera((current) =>
      isSameView(current, nextCamera, ROUNDING_TOLERANCE) ? current : nextCamera,
    );
  }

  function moveCamera({
    lat = camera.lat,
    lon = camera.lon,
    zoom = camera.zoom,
  }: Partial<Camera>): void {
    mapRef.current?.moveCamera({
      lat,
      lon,
      zoom: clamp(zoom, zoomLimits.minimum, zoomLimits.maximum),
    });
  }

  const hasMoved = !isSameView(initialCamera, camera, FITTING_TOLERANCE);
  return { mapRef, camera, hasMoved, handleCameraChange, moveCamera };
}
