import {
  HOUR_MS,
  type Forecast,
  type SourceForecast,
  type WalkAdvice,
} from '@/features/weather/forecast';

export const NOON = '2027-01-13T12:00:00+09:00';

function listHours(startTime: string): string[] {
  return Array.from({ length: 24 }, (_, index) =>
    new Date(Date.parse(startTime) + index * HOUR_MS).toISOString(),
  );
}

export function buildSource(
  source: SourceForecast['source'],
  temperature: number | null,
  precipitationProbability: number | null = 10,
): SourceForecast {
  const hours = temperature === null ? [] : listHours(NOON);
  return {
    source,
    isAvailable: temperature !== null,
    hourlyForecasts: hours.map((time) => ({ time, temperature, precipitationProbability })),
  };
}

/** A forecast from noon in which every hour has `advice`. */
export function buildForecast(
  advice: Partial<WalkAdvice> = {},
  overrides: Partial<Forecast> = {},
): Forecast {
  const hourlyAdvice = listHours(overrides.startTime ?? NOON).map((time): WalkAdvice => ({
    time,
    source: 'kma',
    temperature: 20,
    precipitationProbability: 10,
    condition: 'clear',
    situation: 'fair',
    rating: 'good',
    hasAsphaltWarning: false,
    recommendedWindow: { startTime: '17:00', endTime: '20:00' },
    isWindowTomorrow: false,
    ...advice,
  }));
  return {
    startTime: NOON,
    sources: [
      buildSource('kma', 20),
      buildSource('ecmwf', 21),
      buildSource('gfs', 22),
      buildSource('icon', 21),
      buildSource('jma', 20, null),
    ],
    agreement: {
      sourceCount: 5,
      maxTemperatureSpread: 2,
      precipitationTime: null,
      precipitationSourceCount: 0,
      probabilitySourceCount: 4,
    },
    observation: { temperature: 19.4, observedAt: NOON },
    walkAdvice: hourlyAdvice[0] ?? null,
    hourlyAdvice,
    isPending: false,
    ...overrides,
  };
}
