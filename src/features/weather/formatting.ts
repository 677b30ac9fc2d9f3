import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatTime, toSeoulWallClock } from '@/utils/seoulTime';

import type { WalkAdvice } from './forecast';

const MISSING_VALUE = '–';

export function formatTemperature(temperature: number | null): string {
  return temperature === null ? MISSING_VALUE : `${Math.round(temperature)}°`;
}

export function formatProbability(probability: number | null): string {
  return probability === null ? MISSING_VALUE : `${probability}%`;
}

export function formatHour(time: string): string {
  return i18n.t('weather.hour', { hour: toSeoulWallClock(time).getHours() });
}

export function formatWindowRange({ startTime, endTime }: Schemas['WalkWindow']): string {
  return `${startTime}–${endTime}`;
}

export function formatWalkWindow({ recommendedWindow, isWindowTomorrow }: WalkAdvice): string {
  if (!recommendedWindow) {
    return i18n.t(isWindowTomorrow ? 'weather.indoorPlayTomorrow' : 'weather.indoorPlay');
  }
  const range = formatWindowRange(recommendedWindow);
  return i18n.t(isWindowTomorrow ? 'weather.windowTomorrow' : 'weather.window', { range });
}

export function getAdviceText({ situation, rating }: WalkAdvice): string {
  const isSevereDust = situation === 'fine_dust' && rating === 'blocked';
  return i18n.t(
    isSevereDust ? 'weather.severeDustAdvice' : `weather.situations.${situation}.advice`,
  );
}

export function formatSourceCredit(source: Schemas['ForecastSource']): string {
  const name = i18n.t(`weather.sources.${source}`);
  return source === 'kma' ? name : `${name} (Open-Meteo)`;
}

/** "34° · 12:00 관측 · 기상청". The hour's forecast is shown when there is no observation. */
export function formatCurrentReading(
  advice: WalkAdvice,
  observation: Schemas['Observation'] | null,
): string {
  const parts = observation
    ? [
        formatTemperature(observation.temperature),
        i18n.t('weather.observedAt', { time: formatTime(observation.observedAt) }),
        i18n.t('weather.sources.kma'),
      ]
    : [
        formatTemperature(advice.temperature),
        i18n.t('weather.forecastFor', { time: formatTime(advice.time) }),
        formatSourceCredit(advice.source),
      ];
  return joinMetadata(...parts);
}
