import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  tone = 'neutral',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const backgroundColor = colors[tones[tone].background];
  const borderColor = tone === 'neutral' ? colors.cardBorder : backgroundColor;
  const cardProps = {
    'aria-label': accessibilityLabel,
    style: [styles.card, { backgroundColor, borderColor }, style],
    children,
  };
  return onPress ? <Touchable onPress={() => onPress()} {...cardProps} /> : <View {...cardProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
