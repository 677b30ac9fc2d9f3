import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { useUserLocation } from '@/features/map/hooks/useUserLocation';
import { api, cursorPagination } from '@/services/api/client';

import { PlaceRow } from '../components/PlaceRow';

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coordinate } = useUserLocation();
  const placesQuery = api.useInfiniteQuery('get', '/me/saved-places', {}, cursorPagination);
  return (
    <Screen title={t('places.saved.title')}>
      <PagedList
        query={placesQuery}
        itemGap={0}
        renderItem={(place) => (
          <PlaceRow
            place={place}
            origin={coordinate}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          />
        )}
        emptyState={
          <StateMessage
            title={t('places.saved.empty')}
            description={t('places.saved.emptyDescription')}
            action={{ label: t('places.saved.find'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
