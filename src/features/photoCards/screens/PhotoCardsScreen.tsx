import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, SkeletonList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { api, cursorPagination } from '@/services/api/client';

import { PhotoCardRow } from '../components/PhotoCardRow';

export function PhotoCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardsQuery = api.useInfiniteQuery('get', '/photo-cards', {}, cursorPagination);
  return (
    <Screen title={t('photoCards.listTitle')}>
      <PagedList
        query={cardsQuery}
        skeleton={<SkeletonList shape="card" />}
        errorTitle={t('photoCards.listLoadFailed')}
        renderItem={(card) => <PhotoCardRow card={card} />}
        emptyState={
          <StateMessage
            title={t('photoCards.empty')}
            description={t('photoCards.emptyDescription')}
            action={{ label: t('places.saved.find'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
