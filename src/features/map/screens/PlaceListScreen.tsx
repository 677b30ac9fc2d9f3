import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, Chip, ChipList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { PagedPlaceList } from '@/features/places/components/PagedPlaceList';
import { useIsOnline } from '@/hooks/useIsOnline';
import { api, cursorPagination } from '@/services/api/client';

import { hasActiveFilter, type MapFilters } from '../filters';
import { useUserLocation } from '../hooks/useUserLocation';
import { getLastViewPages } from '../queries';

/** The places of a map view or of a cluster, nearest to the device or to the view's centre first. */
export function PlaceListScreen({
  route,
}: StaticScreenProps<{ bbox: string; filters: MapFilters }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bbox, filters } = route.params;
  const { coordinate, isDenied } = useUserLocation();
  const [isSortedByNearby, setIsSortedByNearby] = useState(true);
  const isOnline = useIsOnline();
  const origin = isSortedByNearby ? coordinate : null;
  const placesQuery = api.useInfiniteQuery(
    'get',
    '/places/nearest',
    { params: { query: { bbox, ...filters, ...origin } } },
    // The request can hold the device's position, so it is not written to disk.
    {
      ...cursorPagination,
      placeholderData: isOnline ? undefined : getLastViewPages(filters, origin),
      meta: { persistLimit: 0 },
    },
  );

  const header = (
    <>
      {isDenied && (
        <Banner
          icon="location"
          message={t('map.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {coordinate && (
        <ChipList isWrapping>
          <Chip
            role="radio"
            label={t('map.sortNearby')}
            isSelected={isSortedByNearby}
            onPress={() => setIsSortedByNearby(true)}
          />
          <Chip
            role="radio"
            label={t('map.sortCenter')}
            isSelected={!isSortedByNearby}
            onPress={() => setIsSortedByNearby(false)}
          />
        </ChipList>
      )}
    </>
  );

  return (
    <Screen title={t('map.listTitle')}>
      <PagedPlaceList
        query={placesQuery}
        header={header}
        errorTitle={t('map.loadFailed')}
        emptyState={
          <StateMessage
            title={t(hasActiveFilter(filters) ? 'map.noMatches' : 'map.noPlaces')}
            action={{ label: t('map.backToMap'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
