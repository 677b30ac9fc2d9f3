import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/common';
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/constants';
import { countGraphemes } from '@/utils/graphemes';

import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'maxLength' | 'style'> & {
    value: string;
    /**
     * Shows a grapheme counter. The form's schema enforces the limit, because truncating or
     * rewriting `value` would break Hangul composition.
     */
    characterLimit?: number;
    /** A unit after the value, such as "kg". */
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  isOptional,
  value,
  characterLimit,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter value={value} limit={characterLimit} />
  );
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

function CharacterCounter({ value, limit }: { value: string; limit: number }): ReactElement {
  const characterCount = countGraphemes(value.trim());
  return (
    <Text variant="caption" color={characterCount > limit ? 'danger' : 'textSecondary'}>
      {`${characterCount}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 132,
    maxHeight: 240,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.lg },
});
