import type { ReactElement } from 'react';

import { PlaceActionButton } from '@/features/places/components/PlaceActionButton';
import type { PlaceDetail } from '@/features/places/types';

import { useReviewAction } from '../useReviewAction';

export function ReviewActionButton({ place }: { place: PlaceDetail }): ReactElement | null {
  const action = useReviewAction(place);
  return action ? <PlaceActionButton icon="create-outline" {...action} /> : null;
}
