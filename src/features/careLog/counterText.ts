import { i18n } from '@/locales/i18n';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatRelativeTime } from '@/utils/seoulTime';

import type { CounterSummary } from './logView';

export const UNKNOWN_VALUE = '–';

/** "20분 전", or "아직 없어요". */
export function formatElapsedTime({ count, lastAt }: CounterSummary, currentTime: Date): string {
  if (lastAt) return formatRelativeTime(lastAt, currentTime);
  return count === null ? UNKNOWN_VALUE : i18n.t('careLog.notYet');
}

/** "2번 · 마지막 20분 전". `currentTime` is null on a past day, which has no elapsed time. */
export function describeCounter(
  { count, lastAt }: CounterSummary,
  currentTime: Date | null,
): string {
  return joinMetadata(
    count !== null && i18n.t('careLog.count', { count }),
    currentTime &&
      lastAt &&
      i18n.t('careLog.lastEntry', { time: formatRelativeTime(lastAt, currentTime) }),
  );
}
