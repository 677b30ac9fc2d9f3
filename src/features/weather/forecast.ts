import type { Schemas } from '@/services/api/client';

export type Forecast = Schemas['ForecastResponse'];
export type WalkAdvice = Schemas['WalkAdvice'];
export type SourceForecast = Schemas['SourceForecast'];

export const HOUR_MS = 60 * 60 * 1000;
export const MAX_FORECAST_AGE_HOURS = 12;
const MAX_OBSERVATION_AGE_HOURS = 1;

export function countHourChanges(start: Date | string | number, end: Date | string): number {
  const getHourIndex = (time: Date | string | number): number =>
    Math.floor(new Date(time).getTime() / HOUR_MS);
  return getHourIndex(end) - getHourIndex(start);
}

/** Returns a stored forecast as it stands `hourCount` hours after its `startTime`. */
export function advanceForecast(forecast: Forecast, hourCount: number): Forecast {
  if (hourCount <= 0) return forecast;
  const startTime = new Date(Date.parse(forecast.startTime) + hourCount * HOUR_MS).toISOString();
  const isUsable = hourCount <= MAX_FORECAST_AGE_HOURS;
  const isUpcoming = ({ time }: { time: string }): boolean =>
    isUsable && countHourChanges(startTime, time) >= 0;
  const { agreement, observation } = forecast;
  const hourlyAdvice = forecast.hourlyAdvice.filter(isUpcoming);
  const hasPrecipitationPassed =
    agreement?.precipitationTime && !isUpcoming({ time: agreement.precipitationTime });
  const isObservationRecent =
    observation && countHourChanges(observation.observedAt, startTime) <= MAX_OBSERVATION_AGE_HOURS;
  return {
    ...forecast,
    startTime,
    hourlyAdvice,
    walkAdvice: hourlyAdvice.find(({ time }) => countHourChanges(startTime, time) === 0) ?? null,
    observation: isObservationRecent ? observation : null,
    agreement: hasPrecipitationPassed ? null : agreement,
    sources: forecast.sources.map((source) => ({
      ...source,
      isAvailable: source.isAvailable && isUsable,
      hourlyForecasts: source.hourlyForecasts.filter(isUpcoming),
    })),
  };
}
