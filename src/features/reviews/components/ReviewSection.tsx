import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, QueryBoundary } from '@/components/common';
import { spacing } from '@/constants';
import type { PlaceDetail } from '@/features/places/types';

import { useReviewsQuery, type ReviewFilters } from '../queries';
import { NoReviewsMessage } from './NoReviewsMessage';
import { ReviewCard } from './ReviewCard';
import { ReviewListHeader } from './ReviewListHeader';

const PREVIEW_REVIEW_COUNT = 3;

/** The newest reviews on the place detail. */
export function ReviewSection({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState<ReviewFilters>({});
  const reviewsQuery = useReviewsQuery(place.id, filters, PREVIEW_REVIEW_COUNT);
  return (
    <View style={styles.section}>
      <ReviewListHeader place={place} filters={filters} onChangeFilters={setFilters} />
      <QueryBoundary query={reviewsQuery} errorTitle={t('reviews.loadFailed')} isCompact>
        {({ pages: [page] }) =>
          page?.items.length ? (
            page.items.map((review) => <ReviewCard key={review.id} review={review} />)
          ) : (
            <NoReviewsMessage
              isCompact
              place={place}
              filters={filters}
              onClearFilters={() => setFilters({})}
            />
          )
        }
      </QueryBoundary>
      {reviewsQuery.hasNextPage && (
        <Button
          label={t('reviews.showAll')}
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('Reviews', { placeId: place.id, filters })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
