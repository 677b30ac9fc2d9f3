import { useEffect, useEffectEvent, useRef } from 'react';

import { defaultCamera } from '@/services/device/map/mapView';
import type { Camera } from '@/utils/mercator';

import { useUserLocation } from './useUserLocation';

/** Close enough that the densest neighbourhoods show places rather than clusters. */
export const NEARBY_ZOOM = 15.5;

/**
 * Asks for location permission on first use, then moves the map once: to the device, or to Seoul
 * when permission is denied. It does nothing while `isEnabled` is false.
 */
export function useInitialCentering(
  isEnabled: boolean,
  moveCamera: (camera: Camera) => void,
): void {
  const { permission, coordinate, requestCoordinate } = useUserLocation();
  const hasCenteredRef = useRef(false);

  const requestPermission = useEffectEvent(() => void requestCoordinate());
  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission]);

  const centerMap = useEffectEvent(moveCamera);
  useEffect(() => {
    if (!isEnabled || hasCenteredRef.current || (!coordinate && permission !== 'denied')) return;
    hasCenteredRef.current = true;
    centerMap(coordinate ? { ...coordinate, zoom: NEARBY_ZOOM } : defaultCamera);
  }, [isEnabled, coordinate, permission]);
}
