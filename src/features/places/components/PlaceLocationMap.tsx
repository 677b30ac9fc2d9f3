import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '@/components/common';
import { MapPreview } from '@/features/map/components/MapPreview';
import { createPlaceMarker } from '@/features/map/markers';

import type { PlaceDetail } from '../types';

/** Renders nothing for a place that is located only to its district. */
export function PlaceLocationMap({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (place.locationPrecision === 'district') return null;
  const marker = createPlaceMarker(place, place.locationPrecision === 'exact');
  return (
    <View>
      <SectionHeading title={t('places.location')} />
      <MapPreview center={place} markers={[marker]} accessibilityLabel={t('places.location')} />
    </View>
  );
}
