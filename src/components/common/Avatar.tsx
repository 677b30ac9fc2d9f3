import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';

import { Mascot, type MascotCoat } from './Mascot';

type AvatarProps = { source?: ImageSource | string | null; size?: number; coat?: MascotCoat };

/** A round photo. The mascot shows without `source`, while it loads and if it fails to load. */
export function Avatar({ source, size = 40, coat = 'tan' }: AvatarProps): ReactElement {
  const backgroundColor = coat === 'tan' ? colors.cream : colors.primaryTint;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Mascot size={size} coat={coat} />
      {source ? <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { overflow: 'hidden', borderRadius: radii.full },
});
