import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type ColorName, type Tone } from '@/constants';

import { Icon, type IconName } from './Icon';

type IconDiscProps = { icon: IconName; tone?: Tone; iconColor?: ColorName; size?: number };

export function IconDisc({
  icon,
  tone = 'primary',
  iconColor,
  size = 40,
}: IconDiscProps): ReactElement {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={iconColor ?? foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
