import { act, waitFor } from '@testing-library/react-native';
import { buildDog, buildEntry, stubDogs, stubLog, stubMedications } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakeLiveStatus } from '@tests/fakeLiveStatus';
import { createFakePhotos } from '@tests/fakePhotos';
import { buildForecast, NOON } from '@tests/forecast';
import { renderComponent } from '@tests/renderScreen';
import { AppState } from 'react-native';

import { refreshCareData } from '@/features/careLog/careSnapshot';

import { useWidgetSync } from './useWidgetSync';

const liveStatus = createFakeLiveStatus();

function WidgetSync(): null {
  useWidgetSync();
  return null;
}

async function pollLog(): Promise<void> {
  await act(() => refreshCareData(createFakePhotos()));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function getLiveValues(): unknown {
  return liveStatus.publishTimeline.mock.lastCall?.[0][0]?.live?.values;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOON), advanceTimers: true });
  jest.mocked(AppState.addEventListener).mockClear();
  stubDogs([buildDog()]);
  stubLog([]);
  stubMedications([]);
  fakeApi.on('get', '/forecast', buildForecast());
  await renderComponent(<WidgetSync />, { services: { liveStatus } });
  await waitFor(() => expect(getLiveValues()).toMatchObject({ weather: { temperature: 19 } }));
  await pollLog();
  liveStatus.publishTimeline.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a poll with a new entry redraws', async () => {
  stubLog([buildEntry({ type: 'meal' })]);

  await pollLog();

  expect(getLiveValues()).toMatchObject({ mealCount: 1 });
});

test('a poll without changes does not redraw', async () => {
  await pollLog();

  expect(liveStatus.publishTimeline).not.toHaveBeenCalled();
});

test('leaving the app redraws', async () => {
  const { calls } = jest.mocked(AppState.addEventListener).mock;

  act(() => calls.forEach(([, listener]) => listener('background')));

  await waitFor(() => expect(liveStatus.publishTimeline).toHaveBeenCalled());
});
