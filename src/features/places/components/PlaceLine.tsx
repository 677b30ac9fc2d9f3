import type { ReactElement } from 'react';

import { ListRow } from '@/components/common';

import { formatCategoryAndRegion } from '../placeFormat';
import { usePlaceQuery } from '../queries';
import { CategoryDisc } from './CategoryDisc';

/** Names the place that a form or a list is about, from the cached detail. */
export function PlaceLine({ placeId }: { placeId: string }): ReactElement | null {
  const { data: place } = usePlaceQuery(placeId);
  if (!place) return null;
  return (
    <ListRow
      leading={<CategoryDisc category={place.category} size={44} />}
      title={place.name}
      description={formatCategoryAndRegion(place)}
    />
  );
}
