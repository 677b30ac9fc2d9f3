import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

type FormChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = Omit<ChoiceFieldProps<FieldPathValue<Values, Name>>, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: Name;
};

/** A `ChoiceField` bound to a field of a react-hook-form form. */
export function FormChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  ...choiceFieldProps
}: FormChoiceFieldProps<Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      {...choiceFieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
