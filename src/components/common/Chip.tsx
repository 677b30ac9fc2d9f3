import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, type ColorName } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Draws a white chip with a shadow, for use over a map. */
  isFloating?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  iconColor = 'text',
  trailingIcon,
  isFloating = false,
  role = 'button',
}: ChipProps): ReactElement {
  const labelColor = isSelected ? 'onPrimary' : 'text';
  const stateProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...stateProps}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? labelColor : iconColor} />}
        <Text
          variant="bodySmall"
          weight={isSelected ? 'bold' : 'medium'}
          color={labelColor}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={labelColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.page, backgroundColor: colors.page, ...shadows.floating },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
