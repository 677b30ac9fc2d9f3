import mapValues from 'lodash/mapValues';

import { shiftDay } from '@/features/careLog/days';
import type { Forecast } from '@/features/weather/forecast';
import { formatTemperature } from '@/features/weather/formatting';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import type {
  LiveAppearance,
  LiveContent,
  WidgetImage,
} from '@/services/device/liveStatus/snapshot';
import { formatTime, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import type { DailyLog } from './dailyLog';
import { conditionIcons, palette } from './widgetAppearance';

export const LOG_URL = 'sallang://log';
// Keeps a push with the longest dog names under its 4 KB limit.
const MAX_NAMES_LENGTH = 30;

type LiveWeather = Schemas['LiveWeather'];

export function getMidnight(time: Date, dayOffset: number): Date {
  return parseSeoulDay(shiftDay(getSeoulDay(time), dayOffset));
}

function getLiveWeather(forecast: Forecast | null): LiveWeather | null {
  if (!forecast?.walkAdvice) return null;
  const { walkAdvice, observation } = forecast;
  return {
    condition: walkAdvice.condition,
    temperature: Math.round((observation ?? walkAdvice).temperature),
    time: formatTime(observation?.observedAt ?? walkAdvice.time),
    isObserved: observation !== null,
  };
}

function formatLiveWeather({ condition, temperature, time, isObserved }: LiveWeather): string {
  const timeText = i18n.t(isObserved ? 'weather.observedAt' : 'weather.forecastFor', { time });
  return `${i18n.t(`weather.conditions.${condition}`)} ${formatTemperature(temperature)} · ${timeText}`;
}

function buildAppearance({ dogNames, counters }: DailyLog, image: WidgetImage): LiveAppearance {
  const names = Array.from(dogNames).slice(0, MAX_NAMES_LENGTH).join('');
  return {
    title: i18n.t('liveStatus.title', { names }),
    image,
    palette,
    counters: counters.map(({ type, label, background }) => ({
      key: `${type}Count`,
      label,
      background,
    })),
    symbols: mapValues(conditionIcons, ({ symbol, color }): LiveAppearance['symbols']['clear'] => [
      symbol,
      color,
    ]),
    observedTemplate: i18n.t('weather.observedAt', { time: '%s' }),
    forecastTemplate: i18n.t('weather.forecastFor', { time: '%s' }),
  };
}

export function buildLiveContent(
  log: DailyLog,
  forecast: Forecast | null,
  image: WidgetImage,
  time: Date,
): LiveContent {
  const weather = getLiveWeather(forecast);
  const getCount = (type: string): number =>
    log.counters.find((counter) => counter.type === type)?.count ?? 0;
  const countText = log.counters.map(({ label, count }) => `${label} ${count}`).join(' · ');
  return {
    appearance: buildAppearance(log, image),
    values: {
      poopCount: getCount('poop'),
      peeCount: getCount('pee'),
      mealCount: getCount('meal'),
      weather,
    },
    url: LOG_URL,
    staleTime: getMidnight(time, 1),
    text: weather ? `${countText} · ${formatLiveWeather(weather)}` : countText,
    channelName: i18n.t('liveStatus.channelName'),
  };
}
