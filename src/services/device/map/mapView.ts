import type { Ref } from 'react';

import type { Camera, Coordinate } from '@/utils/mercator';

import type { MarkerImageName } from './markerImages';

export type MapMarker = Coordinate & {
  id: string;
  image: MarkerImageName;
  accessibilityLabel: string;
  /** Text drawn below the image. Use it for a few markers only. */
  caption?: string;
  /** Draws the marker above the others. */
  isSelected?: boolean;
};

export type MapViewHandle = { moveCamera: (camera: Camera) => void };

/** The map fills its parent. North is always up. */
export type MapViewProps = {
  initialCamera: Camera;
  markers?: readonly MapMarker[];
  /** When set, the map shows the device's position. */
  userLocation?: Coordinate | null;
  isInteractive?: boolean;
  /** Called once the camera has settled, after a gesture or `moveCamera`. */
  onCameraChange?: (camera: Camera) => void;
  /** On iOS, a tap on a marker calls both this and `onMarkerPress`. */
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  ref?: Ref<MapViewHandle>;
};

export const zoomLimits = { minimum: 6, maximum: 19 } as const;

/** Seoul City Hall. */
export const defaultCamera: Camera = { lat: 37.5665, lon: 126.978, zoom: 14 };

/** The box of a marker's caption, in points. Longer text is truncated. */
export const captionSize = { width: 96, height: 18 } as const;
