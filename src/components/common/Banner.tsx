import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/constants';

import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  title,
  tone = 'cream',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
  style,
}: BannerProps): ReactElement {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {title ? (
          <Text variant="button" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="medium" color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={foreground} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { justifyContent: 'center', maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
