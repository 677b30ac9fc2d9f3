import { expect, openApp, test } from './support';
import { createDog } from './support/care';
import { setWeather } from './support/weather';

const NOON = '2027-07-14T12:00:00+09:00';
const SUMMER_TEMPERATURES = Array.from({ length: 24 }, (_, hour) =>
  hour >= 12 && hour <= 15 ? 34 : 26,
);

test.beforeEach(async ({ setClock }) => {
  await setClock(NOON);
  await setWeather({ temperatures: SUMMER_TEMPERATURES });
});

test('acceptance check 9: 34 °C at noon is a heat wave, and 17:00–20:00 is suggested', async ({
  page,
  user,
}) => {
  await createDog(user);

  await openApp(page, user, '/log');

  await expect(page.getByRole('heading', { name: 'Heat wave: rest for now' })).toBeVisible();
  await expect(page.getByText('34° · observed 12:00')).toBeVisible();
  await expect(page.getByText('Hot asphalt can burn paws')).toBeVisible();
  await expect(page.getByText('Best walk 17:00–20:00')).toBeVisible();
});

test('a failed source is unavailable, and the other four remain', async ({ page, user }) => {
  const scenario = { temperatures: SUMMER_TEMPERATURES, failingSources: ['icon'] };
  await setWeather(scenario);
  await openApp(page, user, '/log');

  await page.getByRole('button', { name: 'Compare 5 forecasts' }).click();

  await expect(page.getByText('Unavailable', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /, temperature / })).toHaveCount(4 * 24);
});

test('the source names stay in view while the hours scroll', async ({ page, user }) => {
  await openApp(page, user, '/forecast');

  await page.getByRole('img', { name: /^JMA 11:00/ }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('img', { name: /^JMA 12:00/ })).not.toBeInViewport();
  await expect(page.getByText('JMA', { exact: true })).toBeInViewport();
});
