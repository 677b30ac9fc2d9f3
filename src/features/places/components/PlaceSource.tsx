import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatDate, formatRelativeTime, parseSeoulDay } from '@/utils/seoulTime';

import type { PlaceDetail } from '../types';

/** Credits the source, with its date and the last confirmation. */
export function PlaceSource({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { source, sourceDate, lastConfirmedAt } = place;
  return (
    <Text variant="caption" color="textSecondary">
      {joinMetadata(
        t(`places.sources.${source}`),
        sourceDate && t('places.sources.asOf', { date: formatDate(parseSeoulDay(sourceDate)) }),
        lastConfirmedAt &&
          t('places.sources.confirmed', { time: formatRelativeTime(lastConfirmedAt, currentTime) }),
      )}
    </Text>
  );
}
