import { i18n } from '@/locales/i18n';
import { formatInSeoul, formatTime, getSeoulDay, type Instant } from '@/utils/seoulTime';

/** "19:00" on the day of `currentTime`, else "Jan 10, 19:00". */
export function formatDatedTime(instant: Instant, currentTime: Date): string {
  return getSeoulDay(instant) === getSeoulDay(currentTime)
    ? formatTime(instant)
    : formatInSeoul(instant, i18n.t('liveStatus.dateTimePattern'));
}
