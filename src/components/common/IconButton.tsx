import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, shadows, type ColorName } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** Draws a white disc with a shadow, for use over a map or a photo. */
  isFloating?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isFloating = false,
  isDisabled = false,
  isSelected,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  floating: { backgroundColor: colors.page, ...shadows.floating },
  disabled: { opacity: opacities.disabled },
});
