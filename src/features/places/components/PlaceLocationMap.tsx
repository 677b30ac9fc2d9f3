import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading, Touchable } from '@/components/common';
import { MapPreview } from '@/features/map/components/MapPreview';
import { createPlaceMarker } from '@/features/map/markers';

import type { PlaceDetail } from '../types';

/** Leads to the Map tab. Renders nothing for a place that is located only to its district. */
export function PlaceLocationMap({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (place.locationPrecision === 'district') return null;

  function showOnMap(): void {
    const params = { placeId: place.id, requestedAt: Date.now() };
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  }

  const marker = createPlaceMarker(place, place.locationPrecision === 'exact');
  return (
    <View>
      <SectionHeading
        title={t('places.location')}
        action={{ label: t('places.showOnMap'), onPress: showOnMap }}
      />
      <Touchable aria-label={t('places.location')} onPress={showOnMap}>
        <MapPreview center={place} markers={[marker]} accessibilityLabel={place.name} />
      </Touchable>
    </View>
  );
}
