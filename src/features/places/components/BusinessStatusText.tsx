import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import type { ColorName } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatNextChange, getCurrentStatus, type CurrentStatus } from '../businessStatus';
import type { PlaceSummary } from '../types';

const statusColors: Record<CurrentStatus['status'], ColorName> = {
  open: 'success',
  not_yet_open: 'onCream',
  break: 'onCream',
  closed: 'danger',
  unknown: 'textSecondary',
};

type BusinessStatusTextProps = { place: PlaceSummary; suffix?: string | null };

/** "영업 중 · 21:00까지", followed by `suffix`. It follows the clock. */
export function BusinessStatusText({ place, suffix }: BusinessStatusTextProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const currentStatus = getCurrentStatus(place, currentTime);
  const { status } = currentStatus;
  const details = joinMetadata(
    status === 'open' && place.isOpenAllDay
      ? t('places.hours.allDay')
      : formatNextChange(currentStatus, currentTime),
    suffix,
  );
  return (
    <Text variant="bodySmall" color="textSecondary">
      <Text
        variant="bodySmall"
        weight={status === 'unknown' ? 'regular' : 'bold'}
        color={statusColors[status]}
      >
        {t(`places.businessStatus.${status}`)}
      </Text>
      {details && ` · ${details}`}
    </Text>
  );
}
