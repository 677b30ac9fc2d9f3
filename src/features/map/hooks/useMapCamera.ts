import { clamp } from 'lodash';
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

/** The native maps report their own rounding of a region as a change, which needs no request. */
function isSameView(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < 0.05 && getScreenDistance(first, second, first.zoom) < 4
  );
}

export function useMapCamera(initialCamera: Camera): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(initialCamera);

  function handleCameraChange(nextCamera: Camera): void {
    setCamera((current) => (isSameView(current, nextCamera) ? current : nextCamera));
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

  return { mapRef, camera, hasMoved: camera !== initialCamera, handleCameraChange, moveCamera };
}
