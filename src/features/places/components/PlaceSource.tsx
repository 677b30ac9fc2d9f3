import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, parseSeoulDay } from '@/utils/seoulTime';

import type { PlaceDetail } from '../types';

/** Credits the source, with its date. */
export function PlaceSource({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const { source, sourceDate } = place;
  return (
    <Text variant="caption" color="textSecondary">
      {joinMetadata(
        t(`places.sources.${source}`),
        sourceDate && t('places.sources.asOf', { date: formatDate(parseSeoulDay(sourceDate)) }),
      )}
    </Text>
  );
}
