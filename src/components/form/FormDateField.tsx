import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';

import { DateTimeField } from './DateTimeField';

type FormDateFieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof DateTimeField>,
  'mode' | 'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Adds a button that sets the field to null. */
  clearLabel?: string;
};

/** A date picker bound to a `Date | null` field of a react-hook-form form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  clearLabel,
  ...dateFieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <DateTimeField
        {...dateFieldProps}
        mode="date"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {clearLabel && field.value ? (
        <Button
          label={clearLabel}
          variant="text"
          size="small"
          onPress={() => field.onChange(null)}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-end' },
});
