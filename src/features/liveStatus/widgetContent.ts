import { colors } from '@/constants/colors';
import type { Forecast, WalkAdvice } from '@/features/weather/forecast';
import {
  formatHour,
  formatProbability,
  formatTemperature,
  formatWalkWindow,
  formatWindowRange,
} from '@/features/weather/formatting';
import { i18n } from '@/locales/i18n';
import type { HexColor, WidgetBody, WidgetIcon } from '@/services/device/liveStatus/snapshot';

import type { DailyLog } from './dailyLog';
import { buildDoseRows } from './doseRows';
import type { StatusSlot } from './statusData';
import { conditionIcons, ratingBackgrounds } from './widgetAppearance';

const HOUR_COUNT = 6;

/** The part of a widget that depends on its kind. Without a `title`, the widget's name is used. */
export type WidgetSection = { body: WidgetBody; title?: string; background?: HexColor };

function getConditionIcon({ condition }: WalkAdvice): WidgetIcon {
  return { ...conditionIcons[condition], label: i18n.t(`weather.conditions.${condition}`) };
}

export function buildDailyLogSection(log: DailyLog, imageUri: string): WidgetSection {
  const { dogNames, counters, lastEntry } = log;
  return { title: dogNames, body: { kind: 'dailyLog', imageUri, counters, lastEntry } };
}

export function buildHourlySection(forecast: Forecast, areaName: string | null): WidgetSection {
  const hours = forecast.hourlyAdvice.slice(0, HOUR_COUNT).map((advice) => ({
    label: formatHour(advice.time),
    icon: getConditionIcon(advice),
    temperature: formatTemperature(advice.temperature),
    probability: formatProbability(advice.precipitationProbability),
  }));
  return { title: areaName ?? undefined, body: { kind: 'hourlyWeather', hours } };
}

function formatShortWindow(advice: WalkAdvice): string {
  if (!advice.recommendedWindow) return formatWalkWindow(advice);
  const range = formatWindowRange(advice.recommendedWindow);
  return i18n.t(advice.isWindowTomorrow ? 'liveStatus.windowTomorrow' : 'liveStatus.window', {
    range,
  });
}

export function buildWalkSection(advice: WalkAdvice): WidgetSection {
  const situationName =
    advice.hasAsphaltWarning && advice.situation === 'fair'
      ? i18n.t('liveStatus.hotAsphalt')
      : i18n.t(`weather.situations.${advice.situation}.shortName`);
  return {
    title: i18n.t(`weather.ratings.${advice.rating}`),
    background: ratingBackgrounds[advice.rating],
    body: {
      kind: 'walkStatus',
      icon: getConditionIcon(advice),
      detail: `${formatTemperature(advice.temperature)}\n${situationName}`,
      window: formatShortWindow(advice),
      windowColor: advice.recommendedWindow ? colors.success : colors.text,
    },
  };
}

/** Returns null when the day has no dose. */
export function buildMedicationSection(slots: StatusSlot[], time: Date): WidgetSection | null {
  const { doses, hiddenCount } = buildDoseRows(slots, time);
  if (doses.length === 0) return null;
  const title = i18n.t('liveStatus.widgetTitles.Medication');
  return {
    title: hiddenCount > 0 ? i18n.t('liveStatus.moreDoses', { title, count: hiddenCount }) : title,
    body: { kind: 'medication', doses },
  };
}

export function describeBody(body: WidgetBody): string[] {
  switch (body.kind) {
    case 'message':
      return [body.message];
    case 'dailyLog':
      return [...body.counters.map(({ label, count }) => `${label} ${count}`), body.lastEntry];
    case 'hourlyWeather':
      return body.hours.map(
        ({ label, icon, temperature, probability }) =>
          `${label} ${icon.label} ${temperature} ${probability}`,
      );
    case 'walkStatus':
      return [body.detail, body.window];
    case 'medication':
      return body.doses.map(({ name, status }) => `${name} ${status}`);
  }
}
