import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { formatInSeoul, formatTime, toSeoulWallClock } from '@/utils/seoulTime';

import type { PlaceDetail, PlaceSummary } from './types';

type StatusChange = Schemas['StatusChange'];

export type CurrentStatus = {
  status: PlaceSummary['businessStatus'];
  nextChange: StatusChange | null;
};

/** A summary lists one change only, so the status after it is trusted for this long. */
const SUMMARY_GRACE_PERIOD_MS = 10 * 60_000;

/** Picks the status at `currentTime` from the server's list of changes, so cached places stay right. */
export function getCurrentStatus(
  place: PlaceSummary | PlaceDetail,
  currentTime: Date,
): CurrentStatus {
  const getElapsedMs = (change: StatusChange): number =>
    currentTime.getTime() - Date.parse(change.at);

  if ('statusChanges' in place) {
    const pastChanges = place.statusChanges.filter((change) => getElapsedMs(change) >= 0);
    const status = pastChanges.at(-1)?.status ?? place.businessStatus;
    const nextChange = place.statusChanges
      .slice(pastChanges.length)
      .find(
        (change) => status === 'open' || change.status === 'open' || change.status === 'unknown',
      );
    return { status, nextChange: nextChange ?? null };
  }

  const change = place.nextStatusChange;
  if (!change || getElapsedMs(change) < 0)
    return { status: place.businessStatus, nextChange: change };
  return {
    status: getElapsedMs(change) < SUMMARY_GRACE_PERIOD_MS ? change.status : 'unknown',
    nextChange: null,
  };
}

/** "21:00까지", "내일 11:00에 열어요", or null when the next change is unknown. */
export function formatNextChange(
  { status, nextChange }: CurrentStatus,
  currentTime: Date,
): string | null {
  if (!nextChange || nextChange.status === 'unknown') return null;
  const time = formatChangeTime(nextChange.at, currentTime);
  if (nextChange.status === 'break') return i18n.t('places.nextChange.breakAt', { time });
  if (status === 'open') return i18n.t('places.nextChange.until', { time });
  return i18n.t(status === 'break' ? 'places.nextChange.reopens' : 'places.nextChange.opens', {
    time,
  });
}

function formatChangeTime(instant: string, currentTime: Date): string {
  const dayCount = differenceInCalendarDays(
    toSeoulWallClock(instant),
    toSeoulWallClock(currentTime),
  );
  const time = formatTime(instant);
  if (dayCount === 0) return time;
  if (dayCount === 1)
    return time === '00:00' ? '24:00' : i18n.t('places.nextChange.tomorrow', { time });
  return formatInSeoul(instant, 'EEEE HH:mm');
}
