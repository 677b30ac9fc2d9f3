import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/constants';

import { Field, type FieldProps } from './Field';

type SelectFieldProps = FieldProps & {
  /** The formatted current value. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field whose value is chosen elsewhere: in a date picker, a sheet or another screen. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const displayedText = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={displayedText}
        onPress={() => onPress()}
        style={[styles.box, fieldProps.error ? styles.invalid : null]}
      >
        <Text color={value ? 'text' : 'placeholder'} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
});
