import { buildForecast } from '@tests/forecast';

import { loadState, saveState } from './storedState';

const forecast = buildForecast();

beforeEach(() => saveState({ areaName: 'Seongsu', weather: { forecast, updatedAt: 2000 } }));

test('a newer forecast replaces the stored one', async () => {
  await saveState({ weather: { forecast, updatedAt: 3000 } });

  expect((await loadState()).weather?.updatedAt).toBe(3000);
});

test('an older forecast does not replace the stored one', async () => {
  await saveState({ areaName: 'Seongsu', weather: { forecast, updatedAt: 1000 } });

  expect((await loadState()).weather?.updatedAt).toBe(2000);
});

test("another area does not keep the previous area's forecast", async () => {
  await saveState({ areaName: 'Haeundae', weather: null });

  expect((await loadState()).weather).toBeNull();
});
