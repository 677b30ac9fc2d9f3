import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { PhotoField, type PhotoFieldProps } from './PhotoField';

type FormPhotoFieldProps<Values extends FieldValues, Output> = Omit<
  PhotoFieldProps,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `PhotoField` bound to a `FormPhoto[]` field of a react-hook-form form. */
export function FormPhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...photoFieldProps
}: FormPhotoFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotoField
      {...photoFieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
