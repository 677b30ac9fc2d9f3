import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { PagedPlaceList } from '@/features/places/components/PagedPlaceList';
import { api, cursorPagination } from '@/services/api/client';

export function MyPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placesQuery = api.useInfiniteQuery('get', '/me/places', {}, cursorPagination);
  return (
    <Screen title={t('account.places.title')}>
      <PagedPlaceList
        query={placesQuery}
        errorTitle={t('account.places.loadFailed')}
        emptyState={
          <StateMessage
            title={t('account.places.empty')}
            description={t('account.places.emptyDescription')}
            action={{
              label: t('account.places.openMap'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
