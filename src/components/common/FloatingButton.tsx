import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, shadows, sizes, spacing } from '@/constants';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type FloatingButtonProps = { label: string; onPress: () => void; icon?: IconName };

/** The main action of a screen, pinned to the lower right corner of its parent. */
export function FloatingButton({
  label,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  return (
    <IconButton
      icon={icon}
      label={label}
      onPress={onPress}
      color="onPrimary"
      size={28}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});
