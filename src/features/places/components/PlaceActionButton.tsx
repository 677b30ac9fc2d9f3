import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconDisc, Text, Touchable, type IconName, type LabeledAction } from '@/components/common';
import { opacities } from '@/constants';

type PlaceActionButtonProps = LabeledAction & { icon: IconName; isDisabled?: boolean };

export function PlaceActionButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: PlaceActionButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <IconDisc icon={icon} size={48} />
      <Text variant="label" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 6 },
  disabled: { opacity: opacities.disabled },
});
