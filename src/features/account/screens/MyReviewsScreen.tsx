import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedList, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { CategoryDisc } from '@/features/places/components/CategoryDisc';
import { ReviewCard } from '@/features/reviews/components/ReviewCard';
import { api, cursorPagination } from '@/services/api/client';

export function MyReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewsQuery = api.useInfiniteQuery('get', '/me/reviews', {}, cursorPagination);
  return (
    <Screen title={t('account.reviews.title')}>
      <PagedList
        query={reviewsQuery}
        errorTitle={t('account.reviews.loadFailed')}
        renderItem={(review) => (
          <>
            <ListRow
              leading={<CategoryDisc category={review.placeCategory} size={36} />}
              title={review.placeName}
              onPress={() => navigation.navigate('PlaceDetail', { placeId: review.placeId })}
            />
            <ReviewCard review={review} />
          </>
        )}
        emptyState={
          <StateMessage
            title={t('account.reviews.empty')}
            description={t('account.reviews.emptyDescription')}
            action={{ label: t('places.saved.find'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
