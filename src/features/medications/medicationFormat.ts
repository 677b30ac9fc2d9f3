import { i18n } from '@/locales/i18n';
import { formatMonthDay, formatTime, getSeoulDay } from '@/utils/seoulTime';

import type { Dose, Medication } from './queries';

/** "매일", "3일마다", "한 달에 한 번" */
export function formatInterval({ intervalUnit, intervalCount }: Medication): string {
  return intervalCount === 1
    ? i18n.t(`medications.intervals.${intervalUnit}`)
    : i18n.t(`medications.longIntervals.${intervalUnit}`, { count: intervalCount });
}

/** The time, preceded by its date unless it is on `day`. */
export function formatTimeOnDay(instant: string, day: string): string {
  const time = formatTime(instant);
  return getSeoulDay(instant) === day ? time : `${formatMonthDay(instant)} ${time}`;
}

/** "08:05 루비언니 님이 먹였어요" */
export function describeDose(dose: Dose, day: string): string {
  return i18n.t('medications.givenBy', {
    time: formatTimeOnDay(dose.at, day),
    nickname: dose.giverNickname ?? i18n.t('common.deletedUser'),
  });
}
