import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { background, foreground } = tones[tone];
  const backgroundColor = colors[background];
  // The neutral background equals a card's, so only a border shows the badge on one.
  const borderColor = tone === 'neutral' ? colors.controlBorder : backgroundColor;
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="caption" weight="bold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding alignment in a row.
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
