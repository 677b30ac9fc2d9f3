import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { colors, fontFamilies, markerSizes, radii, typography } from '@/constants';

import {
  captionSize,
  clusterHalo,
  getMarkerEmphasis,
  type ClusterMarker,
  type ImageMarker,
  type MapMarker,
} from './mapView';
import { markerImages } from './markerImages';

/** How long Android redraws a new view marker, so that its bitmap includes the laid-out text. */
const REDRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type PressProps = { onPress?: (markerId: string) => void };

/** Passes on primitive props only, so a marker that survives a pan does not render again. */
export function NativeMarker({
  marker,
  onPress,
}: PressProps & { marker: MapMarker }): ReactElement {
  const { id, lat, lon, accessibilityLabel } = marker;
  const commonProps = { id, lat, lon, accessibilityLabel, onPress };
  if ('countText' in marker) {
    return <NativeClusterMarker {...commonProps} countText={marker.countText} />;
  }
  const { image, caption, isSelected, isDimmed } = marker;
  return <NativeImageMarker {...{ ...commonProps, image, caption, isSelected, isDimmed }} />;
}

const NativeImageMarker = memo(function NativeImageMarker(
  props: ImageMarker & PressProps,
): ReactElement {
  const { id, lat, lon, image, accessibilityLabel, caption, onPress } = props;
  const coordinate = { latitude: lat, longitude: lon };
  const markerRadius = markerImages[image].size / 2;
  return (
    <>
      <Marker
        identifier={id}
        coordinate={coordinate}
        image={markerImages[image].source}
        anchor={CENTER_ANCHOR}
        {...getMarkerEmphasis(props)}
        tracksViewChanges={false}
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress?.(id)}
      />
      {caption ? (
        <ViewMarker
          key={`${image}:${caption}`}
          coordinate={coordinate}
          // Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`.
          anchor={{ x: 0.5, y: 0 }}
          centerOffset={{ x: 0, y: (markerRadius + captionSize.height) / 2 }}
          onPress={() => onPress?.(id)}
        >
          <View collapsable={false} style={{ width: captionSize.width, paddingTop: markerRadius }}>
            <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, styles.caption]}>
              {caption}
            </Text>
          </View>
        </ViewMarker>
      ) : null}
    </>
  );
});

const NativeClusterMarker = memo(function NativeClusterMarker(
  props: ClusterMarker & PressProps,
): ReactElement {
  const { id, lat, lon, countText, accessibilityLabel, onPress } = props;
  return (
    <ViewMarker
      key={countText}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.(id)}
    >
      <View collapsable={false} style={styles.clusterHalo}>
        <View style={styles.clusterDisc}>
          <Text allowFontScaling={false} style={[styles.text, styles.count]}>
            {countText}
          </Text>
        </View>
      </View>
    </ViewMarker>
  );
});

/** Android freezes the children into a bitmap, so change the `key` when they change. */
function ViewMarker(props: MapMarkerProps): ReactElement {
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsRedrawing(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={isRedrawing} />;
}

const styles = StyleSheet.create({
  text: {
    ...typography.caption,
    fontFamily: fontFamilies.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
  caption: { color: colors.text, textShadowColor: colors.page, textShadowRadius: 3 },
  count: { color: colors.page },
  clusterHalo: {
    width: markerSizes.cluster,
    height: markerSizes.cluster,
    padding: clusterHalo.width,
    borderRadius: radii.full,
    backgroundColor: clusterHalo.color,
  },
  clusterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
