import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { getLanguage, i18n } from '@/locales/i18n';

export const SEOUL_TIME_ZONE = 'Asia/Seoul';
// Korea has no daylight saving time. A named zone would need Intl, which Hermes has only in part.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;

/** A Date, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

/**
 * Returns a date whose getters, and date-fns functions on it, read Seoul's clock at `instant`.
 * Its own timestamp is 9 hours later, so it must not be passed on as an instant.
 */
export function toSeoulWallClock(instant: Instant): UTCDate {
  return new UTCDate(new Date(instant).getTime() + SEOUL_OFFSET_MS);
}

/** Returns the instant of `day` (YYYY-MM-DD) at `time` (HH:MM) in Seoul. */
export function parseSeoulDay(day: string, time = '00:00'): Date {
  return new Date(`${day}T${time}:00+09:00`);
}

/** Formats with a date-fns `pattern`, in the app's language. */
export function formatInSeoul(instant: Instant, pattern: string): string {
  return format(toSeoulWallClock(instant), pattern, { locale: getLanguage() === 'ko' ? ko : enUS });
}

/** Returns the day as YYYY-MM-DD, the API's date format. */
export function getSeoulDay(instant: Instant): string {
  return formatInSeoul(instant, 'yyyy-MM-dd');
}

/** "16:05" */
export function formatTime(instant: Instant): string {
  return formatInSeoul(instant, 'HH:mm');
}

/** "2027년 1월 10일", "Jan 10, 2027" */
export function formatDate(instant: Instant): string {
  return formatInSeoul(instant, i18n.t('common.time.datePattern'));
}

/** "1월 10일 (일)", "Sun, Jan 10" */
export function formatMonthDay(instant: Instant): string {
  return formatInSeoul(instant, i18n.t('common.time.monthDayPattern'));
}

/** "1시간 전" within a week, then the date. An instant in the future reads as "just now". */
export function formatRelativeTime(instant: Instant, currentTime: Date): string {
  const minutes = Math.floor((currentTime.getTime() - new Date(instant).getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('common.time.justNow');
  if (hours < 1) return i18n.t('common.time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('common.time.hoursAgo', { count: hours });
  if (days < 7) return i18n.t('common.time.daysAgo', { count: days });
  return formatDate(instant);
}
