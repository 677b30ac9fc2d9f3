import { addDays } from 'date-fns/addDays';

import { getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

/** `day` and the result are YYYY-MM-DD. */
export function shiftDay(day: string, dayCount: number): string {
  return getSeoulDay(addDays(parseSeoulDay(day), dayCount));
}

export function isOnDay(instant: string, day: string): boolean {
  const elapsedMs = Date.parse(instant) - Date.parse(`${day}T00:00:00+09:00`);
  // Asia/Seoul has no daylight saving time, so every day has 24 hours.
  return elapsedMs >= 0 && elapsedMs < 24 * 60 * 60 * 1000;
}
