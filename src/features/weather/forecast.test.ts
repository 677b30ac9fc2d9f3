import { buildForecast } from '@tests/forecast';

import * as en from '@/locales/en';
import * as ko from '@/locales/ko';
import { formatTime } from '@/utils/seoulTime';

import { situationIcons } from './appearance';
import { advanceForecast } from './forecast';
import { formatTemperature } from './formatting';

test('a stored forecast advises for the current hour', () => {
  const forecast = advanceForecast(buildForecast(), 3);

  expect(formatTime(forecast.walkAdvice!.time)).toBe('15:00');
  expect(forecast.sources[0]?.hourlyForecasts).toHaveLength(21);
});

test('an observation is dropped from its second hour', () => {
  expect(advanceForecast(buildForecast(), 1).observation).not.toBeNull();
  expect(advanceForecast(buildForecast(), 2).observation).toBeNull();
});

test('a forecast older than 12 hours gives no advice', () => {
  expect(advanceForecast(buildForecast(), 12).walkAdvice).not.toBeNull();
  expect(advanceForecast(buildForecast(), 13).walkAdvice).toBeNull();
});

test('a temperature just below zero has no minus sign', () => {
  expect(formatTemperature(-0.3)).toBe('0°');
});

test('each of the 14 situations has its own icon', () => {
  expect(new Set(Object.values(situationIcons).map(({ name }) => name)).size).toBe(14);
});

test.each([ko, en])('each of the 14 situations has its own advice', ({ weather }) => {
  expect(new Set(Object.values(weather.situations).map(({ advice }) => advice)).size).toBe(14);
});

test("the text avoids the words reserved for KMA's official alerts", () => {
  expect(JSON.stringify(ko.weather)).not.toMatch(/주의보|경보/);
});
