import { getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

// Asia/Seoul has no daylight saving time, so every day has 24 hours.
const DAY_MS = 24 * 60 * 60 * 1000;

/** `day` and the result are YYYY-MM-DD. */
export function shiftDay(day: string, dayCount: number): string {
  return getSeoulDay(new Date(parseSeoulDay(day).getTime() + dayCount * DAY_MS));
}

export function isOnDay(instant: string, day: string): boolean {
  const elapsedMs = Date.parse(instant) - parseSeoulDay(day).getTime();
  return elapsedMs >= 0 && elapsedMs < DAY_MS;
}
