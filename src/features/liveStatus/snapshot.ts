import { isScheduleCurrent, SCHEDULE_DAY_COUNT } from '@/features/medications/slots';
import { advanceForecast, countHourChanges, HOUR_MS } from '@/features/weather/forecast';
import { formatSourceCredit } from '@/features/weather/formatting';
import { i18n } from '@/locales/i18n';
import type { Snapshot, WidgetContent, WidgetName } from '@/services/device/liveStatus/snapshot';

import { summarizeDailyLog } from './dailyLog';
import { buildLiveContent, getMidnight, LOG_URL } from './liveContent';
import type { StatusData } from './statusData';
import { formatDatedTime } from './timeText';
import { palette } from './widgetAppearance';
import {
  buildDailyLogSection,
  buildHourlySection,
  buildMedicationSection,
  buildWalkSection,
  describeBody,
  type WidgetSection,
} from './widgetContent';

const FORECAST_URL = 'sallang://forecast';
const TIMELINE_HOUR_COUNT = 24;

function formatAge(updatedAt: number, time: Date): string {
  return i18n.t('liveStatus.age', { time: formatDatedTime(new Date(updatedAt), time) });
}

function buildWidget(name: WidgetName, section: WidgetSection, age: string): WidgetContent {
  const title = section.title ?? i18n.t(`liveStatus.widgetTitles.${name}`);
  return {
    url: name === 'HourlyWeather' ? FORECAST_URL : LOG_URL,
    title,
    age,
    description: [title, ...describeBody(section.body), age].filter(Boolean).join(', '),
    palette: { ...palette, background: section.background ?? palette.background },
    body: section.body,
  };
}

/** What the four widgets and the live status show at `time`. */
export function buildSnapshot(data: StatusData, time: Date): Snapshot {
  const { isSignedIn, care, weather, areaName, image } = data;
  const buildMessage = (key: 'signedOut' | 'noData' | 'noDog' | 'noDoses'): WidgetSection => ({
    body: { kind: 'message', imageUri: image.uri, message: i18n.t(`liveStatus.${key}`) },
  });
  const noData = buildMessage(isSignedIn ? 'noData' : 'signedOut');

  const log = care?.dogs.length ? summarizeDailyLog(care, time) : null;
  const careAge = care && log ? formatAge(care.updatedAt, time) : '';
  const noLog = care ? buildMessage('noDog') : noData;
  let medication = noLog;
  if (care && log) {
    medication = isScheduleCurrent(care.updatedAt, time)
      ? (buildMedicationSection(care.slots, time) ?? buildMessage('noDoses'))
      : noData;
  }

  const forecast =
    weather && advanceForecast(weather.forecast, countHourChanges(weather.updatedAt, time));
  const advice = forecast?.walkAdvice;
  const weatherAge = weather ? formatAge(weather.updatedAt, time) : '';
  const hourlyAge = advice ? `${formatSourceCredit(advice.source)} · ${weatherAge}` : weatherAge;

  return {
    time,
    widgets: {
      DailyLog: buildWidget(
        'DailyLog',
        log ? buildDailyLogSection(log, image.uri) : noLog,
        careAge,
      ),
      HourlyWeather: buildWidget(
        'HourlyWeather',
        advice ? buildHourlySection(forecast, areaName) : noData,
        hourlyAge,
      ),
      WalkStatus: buildWidget('WalkStatus', advice ? buildWalkSection(advice) : noData, weatherAge),
      Medication: buildWidget('Medication', medication, careAge),
    },
    live: log && buildLiveContent(log, forecast, image, time),
  };
}

/** The current snapshot, then one for each hour, dose and midnight at which it would change. */
export function buildTimeline(data: StatusData, currentTime: Date): Snapshot[] {
  const startMs = currentTime.getTime();
  const currentHourMs = Math.floor(startMs / HOUR_MS) * HOUR_MS;
  const hourTimes = Array.from(
    { length: TIMELINE_HOUR_COUNT },
    (_, index) => currentHourMs + (index + 1) * HOUR_MS,
  );
  const midnightTimes = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) =>
    getMidnight(currentTime, index + 1).getTime(),
  );
  const doseTimes = (data.care?.slots ?? [])
    .flatMap(({ scheduledAt, dueUntil }) => [Date.parse(scheduledAt), Date.parse(dueUntil)])
    .filter((timeMs) => timeMs > startMs && timeMs < startMs + TIMELINE_HOUR_COUNT * HOUR_MS);
  return [...new Set([startMs, ...hourTimes, ...midnightTimes, ...doseTimes])]
    .sort((first, second) => first - second)
    .map((timeMs) => buildSnapshot(data, new Date(timeMs)));
}
