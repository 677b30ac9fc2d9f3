import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useUserLocation } from '@/features/map/hooks/useUserLocation';

/** Makes the device's position the default of a point field that the user has not changed. */
export function useLocationPrefill<Values extends FieldValues, Name extends FieldPath<Values>>(
  { getFieldState, resetField }: Pick<UseFormReturn<Values>, 'getFieldState' | 'resetField'>,
  name: Name,
): void {
  const { coordinate } = useUserLocation();
  useEffect(() => {
    if (!coordinate || getFieldState(name).isDirty) return;
    resetField(name, { defaultValue: coordinate as FieldPathValue<Values, Name> });
  }, [coordinate, getFieldState, name, resetField]);
}
