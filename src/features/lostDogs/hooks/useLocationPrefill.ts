import { useEffect, useEffectEvent } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useUserLocation } from '@/features/map/hooks/useUserLocation';

/**
 * Makes the device's position the default of a point field that the user has not changed.
 * The position is read once, so that the point does not follow a user who moves on.
 */
export function useLocationPrefill<Values extends FieldValues, Name extends FieldPath<Values>>(
  { getFieldState, resetField }: Pick<UseFormReturn<Values>, 'getFieldState' | 'resetField'>,
  name: Name,
): void {
  const { permission, requestCoordinate } = useUserLocation();
  const prefillField = useEffectEvent(async () => {
    const coordinate = await requestCoordinate();
    if (!coordinate || getFieldState(name).isDirty) return;
    resetField(name, { defaultValue: coordinate as FieldPathValue<Values, Name> });
  });
  useEffect(() => {
    if (permission === 'granted') void prefillField();
  }, [permission]);
}
