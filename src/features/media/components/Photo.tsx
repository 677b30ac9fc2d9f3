import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common';
import { colors, radii } from '@/constants';

import { usePhotoSource, type PhotoSize } from '../hooks/usePhotoSource';

type PhotoProps = {
  url: string;
  size?: PhotoSize;
  /** Omit it when the enclosing control has the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Fills the box that `style` gives it. An icon shows until the photo has loaded. */
export function Photo({ url, size, accessibilityLabel, style }: PhotoProps): ReactElement {
  const source = usePhotoSource(url, size);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={22} color="placeholder" />
      <Image
        source={source}
        recyclingKey={url}
        contentFit="cover"
        transition={120}
        accessible={Boolean(accessibilityLabel)}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.cardBorder,
  },
});
