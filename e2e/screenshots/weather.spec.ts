import {
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { buildConstantWeather, setWeather } from '../support/weather';

const SUMMER_DAY = {
  temperatures: [
    26, 26, 25, 25, 25, 25, 25, 26, 28, 30, 31, 33, 34, 35, 35, 34, 33, 27, 27, 27, 28, 28, 27, 26,
  ],
  readings: {
    14: { precipitation_probability: 20 },
    15: { precipitation_probability: 30 },
    16: { precipitation_probability: 60 },
  },
  temperatureOffsets: { ecmwf: -1, gfs: 1.4, icon: 0.5, jma: -1.8 },
};

test.beforeEach(({ setClock }) => setClock('2027-07-14T12:08:00+09:00'));
test.afterEach(() => setWeather());

for (const [name, scenario] of Object.entries({
  'heat-wave': SUMMER_DAY,
  rain: buildConstantWeather(18, { precipitation: 2 }),
  thunderstorm: buildConstantWeather(18, { has_lightning: true }),
})) {
  test(`walk advice: ${name}`, async ({ page, t, capture }) => {
    await setWeather(scenario);
    await openApp(page, await getDemoUser(), '/log');
    await page.getByRole('button', { name: t('weather.compareLink') }).scrollIntoViewIfNeeded();
    await capture(`walk-advice-${name}`);
  });
}

test('live status control', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/log');
  await page.getByRole('button', { name: t('liveStatus.start') }).click();
  await expect(page.getByText(t('liveStatus.started'))).toBeVisible();
  await capture('live-status-started');
});

test('forecast comparison', async ({ page, t, capture }) => {
  await setWeather({ ...SUMMER_DAY, failingSources: ['icon'] });
  await openApp(page, await getDemoUser(), '/forecast');
  await expect(page.getByText(t('weather.comparison.tableTitle'))).toBeVisible();
  await capture('forecast');

  await setOffline(page);
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await capture('forecast-offline');
});

for (const [name, path] of Object.entries({ forecast: '/forecast', 'walk-advice': '/log' })) {
  test(`${name} states`, async ({ page, t, capture }) => {
    const failingSources = ['kma', 'ecmwf', 'gfs', 'icon', 'jma'];
    await setWeather({ ...SUMMER_DAY, failingSources });
    const user = await getDemoUser();

    await stallRequests(page, '/forecast');
    await openApp(page, user, path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(`${name}-loading`);

    await failRequests(page, '/forecast');
    await openApp(page, user, path);
    await page.getByText(t('weather.errorTitle')).scrollIntoViewIfNeeded();
    await capture(`${name}-error`);

    await page.unrouteAll();
    await openApp(page, user, path);
    await page.getByText(t('weather.noForecast')).scrollIntoViewIfNeeded();
    await capture(`${name}-empty`);
  });
}
