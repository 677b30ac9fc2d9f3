import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { joinMetadata } from '@/utils/joinMetadata';

import { usePlaceQuery } from '../queries';
import { CategoryDisc } from './CategoryDisc';

/** Names the place that a form or a list is about, from the cached detail. */
export function PlaceLine({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: place } = usePlaceQuery(placeId);
  if (!place) return null;
  return (
    <ListRow
      leading={<CategoryDisc category={place.category} size={44} />}
      title={place.name}
      description={joinMetadata(t(`places.categories.${place.category}`), place.regionLabel)}
    />
  );
}
