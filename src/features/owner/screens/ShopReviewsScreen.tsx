import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList, SegmentedTabs, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';
import { spacing } from '@/constants';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { ReviewCard } from '@/features/reviews/components/ReviewCard';

import { ReplyActions } from '../components/ReplyActions';
import { useShopReviewsQuery } from '../queries';

const FILTERS = ['all', 'unanswered'] as const;

export function ShopReviewsScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const reviewsQuery = useShopReviewsQuery(placeId, filter === 'unanswered');
  return (
    <Screen title={t('owner.reviews.title')}>
      <View style={styles.header}>
        <PlaceLine placeId={placeId} />
        <SegmentedTabs
          options={FILTERS.map((value) => ({ value, label: t(`owner.reviews.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        query={reviewsQuery}
        renderItem={(review) => (
          // The key resets a recycled row's open menu and photo scroll position.
          <ReviewCard key={review.id} review={review} footer={<ReplyActions review={review} />} />
        )}
        errorTitle={t('reviews.loadFailed')}
        emptyState={
          <StateMessage
            title={t(filter === 'all' ? 'reviews.empty' : 'owner.reviews.allAnswered')}
            description={t('owner.reviews.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
