import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/device/map/mapView';

/**
 * Markers are buttons. Send map events with `fireEvent(getByTestId('map'), 'press', coordinate)`,
 * `'longPress'` or `'cameraChange'`, and read the position from the element's `camera` prop.
 */
export function FakeMapView({
  initialCamera,
  markers = [],
  onCameraChange,
  onMarkerPress,
  ref,
  ...props
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(nextCamera: typeof camera): void {
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  const mapProps = { ...props, camera, onCameraChange: moveCamera };
  return (
    <View testID="map" {...mapProps}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          testID={`marker-${'image' in marker ? marker.image : 'cluster'}`}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}
