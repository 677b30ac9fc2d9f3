import { previousSunday } from 'date-fns/previousSunday';

import { getSeoulDay, toSeoulDate } from '@/utils/seoulTime';

export const reportPeriods = ['recent', 'lastWeek'] as const;

/** The 7 days up to today, or the last complete week from Monday to Sunday. */
export type ReportPeriod = (typeof reportPeriods)[number];

/** Returns the report's `endDate`. The recent period leaves it to the server. */
export function getPeriodEndDate(period: ReportPeriod, currentTime: Date): string | undefined {
  return period === 'lastWeek' ? getSeoulDay(previousSunday(toSeoulDate(currentTime))) : undefined;
}
