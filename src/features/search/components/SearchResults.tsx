import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary, StateMessage } from '@/components/common';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';
import { PlaceRow } from '@/features/places/components/PlaceRow';
import { defaultCamera } from '@/services/device/map/mapView';
import type { Coordinate } from '@/utils/mercator';

import { useSearchQuery } from '../queries';

type SearchResultsProps = {
  text: string;
  /** Ranks equal matches by distance when the device's position is unknown. */
  mapCenter?: Coordinate;
  onSelect: (placeId: string) => void;
};

export function SearchResults({ text, mapCenter, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coordinate } = useUserLocation();
  const searchQuery = useSearchQuery(text, coordinate ?? mapCenter);
  const { lat, lon } = mapCenter ?? coordinate ?? defaultCamera;
  const registerAction = {
    label: t('placeReports.register.fromSearch'),
    onPress: () => navigation.navigate('RegisterPlace', { lat, lon, name: text }),
  };
  return (
    <QueryBoundary query={searchQuery} errorTitle={t('search.failed')}>
      {({ items }) =>
        items.length === 0 ? (
          <StateMessage title={t('search.empty')} action={registerAction} />
        ) : (
          <View>
            {items.map((place) => (
              <PlaceRow
                key={place.id}
                place={place}
                origin={coordinate}
                onPress={() => onSelect(place.id)}
              />
            ))}
          </View>
        )
      }
    </QueryBoundary>
  );
}
