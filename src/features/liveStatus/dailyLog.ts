import { isOnDay } from '@/features/careLog/days';
import { counterTypes, type CounterType } from '@/features/careLog/entryTypes';
import { abbreviateDogNames } from '@/features/dogs/dogFormat';
import { i18n } from '@/locales/i18n';
import type { CounterTile } from '@/services/device/liveStatus/snapshot';
import { formatTime, getSeoulDay } from '@/utils/seoulTime';

import type { CareData } from './statusData';
import { counterBackgrounds } from './widgetAppearance';

export type DailyLog = {
  dogNames: string;
  counters: (CounterTile & { type: CounterType })[];
  lastEntry: string;
};

/** Only the entries of the day of `time` count, so a stored log reads as zero after midnight. */
export function summarizeDailyLog({ dogs, entries }: CareData, time: Date): DailyLog {
  const day = getSeoulDay(time);
  const dayEntries = entries.filter((entry) => isOnDay(entry.at, day));
  const [lastEntry] = dayEntries;
  return {
    dogNames: abbreviateDogNames(dogs),
    counters: counterTypes.map((type) => ({
      type,
      label: i18n.t(`careLog.types.${type}`),
      count: dayEntries.filter((entry) => entry.type === type).length,
      background: counterBackgrounds[type],
    })),
    lastEntry: lastEntry
      ? `${formatTime(lastEntry.at)} ${lastEntry.authorNickname ?? i18n.t('common.deletedUser')}`
      : i18n.t('liveStatus.noEntries'),
  };
}
