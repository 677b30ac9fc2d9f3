import { onlineManager } from '@tanstack/react-query';
import { screen, within } from '@testing-library/react-native';
import { fakeApi } from '@tests/fakeApi';
import { buildForecast, buildSource } from '@tests/forecast';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';
import { Linking } from 'react-native';

import type { Forecast } from '../forecast';
import { ForecastComparisonScreen } from './ForecastComparisonScreen';

const profile = { homeArea: { lat: 37.545, lon: 127.055 } };

async function renderComparison(overrides: Partial<Forecast> = {}): Promise<void> {
  fakeApi.on('get', '/forecast', buildForecast({}, overrides));
  await renderScreen(ForecastComparisonScreen, { profile });
}

test('five sources have 24 hours each', async () => {
  await renderComparison();

  expect(await screen.findAllByLabelText(/, temperature /)).toHaveLength(5 * 24);
});

test('a null probability is a dash, never 0%', async () => {
  await renderComparison();

  const cell = await screen.findByLabelText(
    'JMA 12:00, temperature 20°, chance of rain not provided',
  );

  expect(within(cell).getByText('–')).toBeOnTheScreen();
});

test('a failed source is unavailable while the others remain', async () => {
  await renderComparison({ sources: [buildSource('kma', 20), buildSource('icon', null)] });

  expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^KMA /)).toHaveLength(24);
});

test.each([
  [{}, 'All 5 sources agree to within 2°'],
  [{ maxTemperatureSpread: 4.2 }, 'The 5 sources differ by up to 5°'],
  [
    { precipitationTime: '2027-01-13T16:00:00+09:00', precipitationSourceCount: 3 },
    '3 of 4 sources give 50% or more',
  ],
])('agreement %j reads "%s"', async (agreement, expectedText) => {
  await renderComparison({ agreement: { ...buildForecast().agreement!, ...agreement } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [6, 'It may rain at 16:00'],
  [5, 'It may rain or snow at 16:00'],
])('precipitation at %d degrees reads "%s"', async (temperature, expectedTitle) => {
  const { agreement, hourlyAdvice } = buildForecast({ temperature });
  const precipitationTime = '2027-01-13T16:00:00+09:00';
  await renderComparison({ hourlyAdvice, agreement: { ...agreement!, precipitationTime } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the chart is described by its range', async () => {
  await renderComparison();

  expect(await screen.findByLabelText('Temperature chart, from 20 to 22 degrees')).toBeVisible();
});

test('the attribution links to Open-Meteo', async () => {
  await renderComparison();

  await pressControl(/Open-Meteo.com/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
});

test('no available source shows the empty state', async () => {
  await renderComparison({ sources: [buildSource('kma', null)], walkAdvice: null });

  expect(await screen.findByText('No weather data right now')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  fakeApi.fail('get', '/forecast');
  await renderScreen(ForecastComparisonScreen, { profile });
  await screen.findByText("Couldn't load the weather");
  fakeApi.on('get', '/forecast', buildForecast());

  await pressControl('Try again');

  expect(await screen.findByText('Rain is unlikely')).toBeOnTheScreen();
});

test('offline without a cached forecast says so', async () => {
  onlineManager.setOnline(false);
  await renderComparison();

  expect(await screen.findAllByText(/offline/i)).not.toEqual([]);
});
