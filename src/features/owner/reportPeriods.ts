import { format } from 'date-fns/format';
import { previousSunday } from 'date-fns/previousSunday';

import { toSeoulWallClock } from '@/utils/seoulTime';

export const reportPeriods = ['recent', 'lastWeek'] as const;

/** The 7 days up to today, or the last complete week from Monday to Sunday. */
export type ReportPeriod = (typeof reportPeriods)[number];

/** Returns the report's `endDate`. The recent period leaves it to the server. */
export function getPeriodEndDate(period: ReportPeriod, currentTime: Date): string | undefined {
  if (period === 'recent') return undefined;
  return format(previousSunday(toSeoulWallClock(currentTime)), 'yyyy-MM-dd');
}
