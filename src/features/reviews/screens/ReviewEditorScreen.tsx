import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SkeletonList } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

import { ReviewForm } from '../components/ReviewForm';
import { useReviewQuery } from '../queries';

export function ReviewEditorScreen({
  route,
}: StaticScreenProps<{ placeId: string; reviewId?: string }>): ReactElement {
  const { placeId, reviewId } = route.params;
  return reviewId ? <StoredReviewEditor reviewId={reviewId} /> : <ReviewForm placeId={placeId} />;
}

function StoredReviewEditor({ reviewId }: { reviewId: string }): ReactElement {
  const { t } = useTranslation();
  const reviewQuery = useReviewQuery(reviewId);
  const review = reviewQuery.data;
  if (review) return <ReviewForm placeId={review.placeId} review={review} />;
  return (
    <ScrollScreen title={t('reviews.edit')}>
      <QueryBoundary
        query={reviewQuery}
        skeleton={<SkeletonList shape="card" count={3} />}
        errorTitle={t('reviews.loadFailed')}
      >
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
