import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/common';
import type { PlaceDetail } from '@/features/places/types';

import type { ReviewFilters } from '../queries';
import { useReviewAction } from '../useReviewAction';

type NoReviewsMessageProps = {
  place: PlaceDetail | undefined;
  filters: ReviewFilters;
  onClearFilters: () => void;
  isCompact?: boolean;
};

export function NoReviewsMessage({
  place,
  filters,
  onClearFilters,
  isCompact,
}: NoReviewsMessageProps): ReactElement {
  const { t } = useTranslation();
  const reviewAction = useReviewAction(place);
  if (filters.dogSize || filters.space) {
    const action = { label: t('reviews.filters.clear'), onPress: onClearFilters };
    return (
      <StateMessage isCompact={isCompact} title={t('reviews.filters.noMatch')} action={action} />
    );
  }
  const action =
    reviewAction && !place?.ownReviewId
      ? { ...reviewAction, label: t('reviews.writeFirst') }
      : undefined;
  return <StateMessage isCompact={isCompact} title={t('reviews.empty')} action={action} />;
}
