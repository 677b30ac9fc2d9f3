import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';

type DogOptionRowProps = {
  role: 'radio' | 'checkbox';
  avatar: ReactNode;
  title: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** One choice in a sheet of dogs. */
export function DogOptionRow({
  role,
  avatar,
  title,
  description,
  isChecked,
  isDisabled = false,
  onPress,
}: DogOptionRowProps): ReactElement {
  const checkedColor = isDisabled ? 'success' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {avatar}
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        color={isChecked ? checkedColor : 'textSecondary'}
        size={28}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
