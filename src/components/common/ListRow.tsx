import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon disc, for example with an avatar. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => void; isDisabled?: boolean };
};

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  toggle,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="button" color={tone === 'danger' ? 'danger' : 'text'} style={styles.text}>
            {title}
          </Text>
          {value ? (
            <Text variant="bodySmall" color="textSecondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {toggle && (
        <Switch
          accessible
          accessibilityLabel={title}
          aria-checked={toggle.isOn}
          value={toggle.isOn}
          onValueChange={toggle.onChange}
          disabled={toggle.isDisabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.page}
        />
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  // The value moves below the title when both do not fit on one line.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
