import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { PlaceFormValues } from '@/features/placeForm/placeFormValues';
import { useRegionQuery } from '@/features/placeForm/useRegionQuery';

/** Fills the address with the region of the form's point, unless the user has typed one. */
export function usePrefilledAddress({
  control,
  getValues,
  resetField,
}: UseFormReturn<PlaceFormValues>): void {
  const [lat, lon] = useWatch({ control, name: ['lat', 'lon'] });
  const regionAddress = useRegionQuery({ lat, lon }).data?.address;
  const prefilledAddressRef = useRef('');

  useEffect(() => {
    if (!regionAddress || getValues('address') !== prefilledAddressRef.current) return;
    prefilledAddressRef.current = regionAddress;
    // As a default value, it does not count as an unsaved change.
    resetField('address', { defaultValue: regionAddress });
  }, [getValues, regionAddress, resetField]);
}
