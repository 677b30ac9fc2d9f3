import type { Ref } from 'react';

import { colors, opacities } from '@/constants';
import type { Camera, Coordinate } from '@/utils/mercator';

import type { MarkerImageName } from './markerImages';

type MarkerBase = Coordinate & { id: string; accessibilityLabel: string };

export type ImageMarker = MarkerBase & {
  image: MarkerImageName;
  /** Text drawn below the image. Use it for a few markers only. */
  caption?: string;
  /** Draws the marker above the others. */
  isSelected?: boolean;
  /** Draws the marker translucent, below the others. */
  isDimmed?: boolean;
};

/** A disc that shows `countText`, of up to four characters. */
export type ClusterMarker = MarkerBase & { countText: string };

export type MapMarker = ImageMarker | ClusterMarker;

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

/** The translucent ring around a cluster's disc. */
export const clusterHalo = { width: 4, color: `${colors.primaryFill}99` } as const;

/** The stacking order and opacity of an image marker. */
export function getMarkerEmphasis({
  isSelected,
  isDimmed,
}: Pick<ImageMarker, 'isSelected' | 'isDimmed'>): { zIndex: number; opacity: number } {
  if (isDimmed) return { zIndex: 0, opacity: opacities.disabled };
  return { zIndex: isSelected ? 2 : 1, opacity: 1 };
}
