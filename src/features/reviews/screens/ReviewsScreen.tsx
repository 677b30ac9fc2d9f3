import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, PagedList } from '@/components/common';
import { Screen } from '@/components/layout';
import { spacing } from '@/constants';
import { usePlaceQuery } from '@/features/places/queries';

import { NoReviewsMessage } from '../components/NoReviewsMessage';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewListHeader } from '../components/ReviewListHeader';
import { useReviewsQuery, type ReviewFilters } from '../queries';
import { useReviewAction } from '../useReviewAction';

export function ReviewsScreen({
  route,
}: StaticScreenProps<{ placeId: string; filters?: ReviewFilters }>): ReactElement {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { data: place } = usePlaceQuery(placeId);
  const [filters, setFilters] = useState(route.params.filters ?? {});
  const reviewsQuery = useReviewsQuery(placeId, filters);
  const reviewAction = useReviewAction(place);
  return (
    <Screen
      title={place?.name ?? t('reviews.title')}
      headerRight={reviewAction && <IconButton icon="create-outline" {...reviewAction} />}
    >
      <View style={styles.header}>
        <ReviewListHeader place={place} filters={filters} onChangeFilters={setFilters} />
      </View>
      <PagedList
        query={reviewsQuery}
        // The key resets a recycled row's open menu and photo scroll position.
        renderItem={(review) => <ReviewCard key={review.id} review={review} />}
        errorTitle={t('reviews.loadFailed')}
        emptyState={
          <NoReviewsMessage place={place} filters={filters} onClearFilters={() => setFilters({})} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
