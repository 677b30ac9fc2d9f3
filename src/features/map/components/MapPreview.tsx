import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { MapMarker } from '@/services/device/map/mapView';
import type { Coordinate } from '@/utils/mercator';

type MapPreviewProps = {
  center: Coordinate;
  markers: readonly MapMarker[];
  accessibilityLabel: string;
  zoom?: number;
  height?: number;
};

/** A small map that ignores touches, so it can sit in a scroll view or a pressable card. */
export function MapPreview({
  center,
  markers,
  accessibilityLabel,
  zoom = 15,
  height = 160,
}: MapPreviewProps): ReactElement {
  const { MapView } = useDeviceServices();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents="none"
      style={[styles.frame, { height }]}
    >
      <MapView
        key={`${center.lat},${center.lon},${zoom}`}
        initialCamera={{ lat: center.lat, lon: center.lon, zoom }}
        markers={markers}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
});
