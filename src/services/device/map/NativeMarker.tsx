import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { colors, fontFamilies, typography } from '@/constants';

import { captionSize, type MapMarker } from './mapView';
import { markerImages } from './markerImages';

/** How long Android redraws a new caption, so that its snapshot includes the laid-out text. */
const CAPTION_REDRAW_MS = 500;

type NativeMarkerProps = MapMarker & { onPress?: (markerId: string) => void };

/** Takes primitive props, so a marker that survives a pan does not render again. */
export const NativeMarker = memo(function NativeMarker(props: NativeMarkerProps): ReactElement {
  const { id, lat, lon, image, accessibilityLabel, caption, isSelected, onPress } = props;
  return (
    <>
      <Marker
        identifier={id}
        coordinate={{ latitude: lat, longitude: lon }}
        image={markerImages[image].source}
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={isSelected ? 2 : 1}
        tracksViewChanges={false}
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress?.(id)}
      />
      {caption ? <Caption key={`${image}:${caption}`} {...props} /> : null}
    </>
  );
});

function Caption({ id, lat, lon, image, caption, onPress }: NativeMarkerProps): ReactElement {
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRedrawing(false), CAPTION_REDRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  const markerRadius = markerImages[image].size / 2;
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      // Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`.
      anchor={{ x: 0.5, y: 0 }}
      centerOffset={{ x: 0, y: (markerRadius + captionSize.height) / 2 }}
      tracksViewChanges={isRedrawing}
      onPress={() => onPress?.(id)}
    >
      <View collapsable={false} style={{ width: captionSize.width, paddingTop: markerRadius }}>
        <Text numberOfLines={1} allowFontScaling={false} style={styles.caption}>
          {caption}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...typography.caption,
    fontFamily: fontFamilies.bold,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
    textShadowColor: colors.page,
    textShadowRadius: 3,
  },
});
