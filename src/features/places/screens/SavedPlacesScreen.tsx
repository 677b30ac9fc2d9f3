import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { api, cursorPagination } from '@/services/api/client';

import { PagedPlaceList } from '../components/PagedPlaceList';

export function SavedPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placesQuery = api.useInfiniteQuery('get', '/me/saved-places', {}, cursorPagination);
  return (
    <Screen title={t('places.saved.title')}>
      <PagedPlaceList
        query={placesQuery}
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
