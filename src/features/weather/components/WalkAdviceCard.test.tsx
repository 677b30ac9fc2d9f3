import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { installAppState } from '@tests/appState';
import { setSeoulTime } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLocation } from '@tests/fakeDeviceServices';
import { buildForecast } from '@tests/forecast';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { Forecast } from '../forecast';
import { WalkAdviceCard } from './WalkAdviceCard';

function renderCard(
  forecast: Forecast,
  options?: Parameters<typeof renderComponent>[1],
): ReturnType<typeof renderComponent> {
  fakeApi.on('get', '/forecast', forecast);
  return renderComponent(<WalkAdviceCard />, options);
}

test('a heat wave shows the asphalt warning and the evening window', async () => {
  await renderCard(
    buildForecast({ situation: 'heat_wave', rating: 'blocked', hasAsphaltWarning: true }),
  );

  expect(await screen.findByText('Heat wave: rest for now')).toBeOnTheScreen();
  expect(screen.getByText('Hot asphalt can burn paws')).toBeOnTheScreen();
  expect(screen.getByText('Best walk 17:00–20:00')).toBeOnTheScreen();
});

test('the temperature has its observation time', async () => {
  await renderCard(buildForecast());

  expect(await screen.findByText(/19° · observed 12:00 · KMA/)).toBeOnTheScreen();
});

test('without an observation the temperature is labelled as a forecast', async () => {
  await renderCard(buildForecast({ source: 'ecmwf' }, { observation: null }));

  expect(await screen.findByText(/20° · 12:00 forecast · ECMWF/)).toBeOnTheScreen();
});

test('each hour of the strip names its rating', async () => {
  await renderCard(buildForecast({ situation: 'rain', rating: 'caution' }));

  expect(await screen.findByLabelText('21:00, Rain, Take care')).toBeOnTheScreen();
});

test.each([
  [{ recommendedWindow: null }, 'Play indoors today'],
  [{ isWindowTomorrow: true }, 'Tomorrow 17:00–20:00'],
  [{ situation: 'fine_dust', rating: 'blocked' } as const, /The air is very poor/],
])('advice %j reads %s', async (advice, expectedText) => {
  await renderCard(buildForecast(advice));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('no forecast gives no advice', async () => {
  await renderCard(buildForecast({}, { walkAdvice: null, hourlyAdvice: [] }));

  expect(await screen.findByText('No weather data right now')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  fakeApi.fail('get', '/forecast');
  await renderComponent(<WalkAdviceCard />);
  await screen.findByText("Couldn't load the weather");
  fakeApi.on('get', '/forecast', buildForecast());

  await pressControl('Try again');

  expect(await screen.findByText('Good weather for a walk')).toBeOnTheScreen();
});

describe('returning from the background offline', () => {
  async function returnAt(time: string, day: string): Promise<void> {
    const setAppState = installAppState();
    setSeoulTime('12:00');
    await renderCard(buildForecast());
    await screen.findByText('Good weather for a walk');
    await act(async () => setAppState('background'));

    setSeoulTime(time, day);
    await act(async () => {
      onlineManager.setOnline(false);
      setAppState('active');
    });
  }

  afterEach(() => jest.useRealTimers());

  test("after midnight, the stored forecast gives that hour's advice", async () => {
    await returnAt('00:20', '2027-01-14');

    expect(await screen.findByText(/00:00 forecast/)).toBeOnTheScreen();
  });

  test('after 12 hours, the card waits for a connection', async () => {
    await returnAt('07:00', '2027-01-14');

    expect(await screen.findByText(/once you're online/)).toBeOnTheScreen();
  });
});

test('a pending forecast is requested again', async () => {
  await renderCard(buildForecast({}, { walkAdvice: null, isPending: true }));
  await waitFor(() => expect(fakeApi.getRequests('get', '/forecast')).not.toEqual([]));

  fakeApi.on('get', '/forecast', buildForecast());

  expect(await screen.findByText('Good weather for a walk')).toBeOnTheScreen();
});

test('the link opens the comparison', async () => {
  const { navigate } = await renderCard(buildForecast());

  await pressControl('Compare 5 forecasts');

  expect(navigate).toHaveBeenCalledWith('ForecastComparison', undefined);
});

test.each([
  ['the neighbourhood', { lat: 35.175, lon: 129.075 }, 'granted', '35.175'],
  ['the rounded device position', null, 'granted', '37.54'],
  ['Seoul', null, 'denied', '37.57'],
] as const)('the forecast is for %s', async (_, homeArea, permission, expectedLat) => {
  await renderCard(buildForecast(), {
    profile: { homeArea },
    services: { location: createFakeLocation(permission) },
  });

  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/forecast').at(-1)?.query.lat).toBe(expectedLat),
  );
});
