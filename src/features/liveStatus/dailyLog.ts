import { isOnDay } from '@/features/careLog/days';
import { i18n } from '@/locales/i18n';
import type { CounterTile } from '@/services/device/liveStatus/snapshot';
import { formatTime, getSeoulDay } from '@/utils/seoulTime';

import type { CareData } from './statusData';
import { counterBackgrounds } from './widgetAppearance';

const COUNTER_TYPES = ['poop', 'pee', 'meal'] as const;
const MAX_NAMED_DOG_COUNT = 2;

export type DailyLog = {
  dogNames: string;
  counters: (CounterTile & { type: (typeof COUNTER_TYPES)[number] })[];
  lastEntry: string;
};

/** Only the entries of the day of `time` count, so a stored log reads as zero after midnight. */
export function summarizeDailyLog({ dogs, entries }: CareData, time: Date): DailyLog {
  const day = getSeoulDay(time);
  const dayEntries = entries.filter((entry) => isOnDay(entry.at, day));
  const [lastEntry] = dayEntries;
  const names = dogs.map((dog) => dog.name);
  return {
    dogNames:
      names.length > MAX_NAMED_DOG_COUNT
        ? i18n.t('liveStatus.moreDogs', { name: names[0], count: names.length - 1 })
        : names.join('·'),
    counters: COUNTER_TYPES.map((type) => ({
      type,
      label: i18n.t(`liveStatus.counters.${type}`),
      count: dayEntries.filter((entry) => entry.type === type).length,
      background: counterBackgrounds[type],
    })),
    lastEntry: lastEntry
      ? `${formatTime(lastEntry.at)} ${lastEntry.authorNickname ?? i18n.t('common.deletedUser')}`
      : i18n.t('liveStatus.noEntries'),
  };
}
