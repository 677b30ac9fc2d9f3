import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/components/common';
import { isListedPlace, type PlaceDetail } from '@/features/places/types';

/** Writes the user's review of `place`, or edits the one that they have. Owners have none. */
export function useReviewAction(place: PlaceDetail | undefined): LabeledAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!place || place.isOwner || !isListedPlace(place)) return undefined;
  const reviewId = place.ownReviewId ?? undefined;
  return {
    label: t(reviewId ? 'reviews.edit' : 'reviews.write'),
    onPress: () => navigation.navigate('ReviewEditor', { placeId: place.id, reviewId }),
  };
}
