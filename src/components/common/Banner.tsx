import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View accessible role="alert" style={styles.content}>
        <Icon name={icon} size={18} color={foreground} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="button" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" weight="medium" color={foreground}>
            {message}
          </Text>
        </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  // The action moves below the message when it would leave less than `flexBasis` for it.
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 175,
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  // The 44 pt target extends into the banner's padding.
  action: { justifyContent: 'center', marginVertical: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
