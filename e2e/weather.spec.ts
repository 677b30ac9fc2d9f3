import type { Page } from '@playwright/test';

import { callDevRoute, expect, openApp, setOffline, test, type TestUser } from './support';

const NOON = '2027-07-14T12:00:00+09:00';
const SUMMER_TEMPERATURES = Array.from({ length: 24 }, (_, hour) =>
  hour >= 12 && hour <= 15 ? 34 : 26,
);

async function createDog(user: TestUser): Promise<string> {
  const { data } = await user.api.POST('/dogs', { body: { name: 'Koko', size: 'small' } });
  return data!.id;
}

/** Reads what the browser's stand-in would have drawn. */
function readDrawing(page: Page, key: 'dev.widgets' | 'dev.liveStatus'): Promise<string> {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey) ?? '', key);
}

test.beforeEach(async ({ setClock }) => {
  await setClock(NOON);
  await callDevRoute('PUT', '/dev/weather', { temperatures: SUMMER_TEMPERATURES });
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
  await callDevRoute('PUT', '/dev/weather', scenario);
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

test('the live status counts an entry made offline', async ({ page, user }) => {
  await createDog(user);
  await openApp(page, user, '/log');
  await page.getByRole('button', { name: 'Start live status' }).click();
  await expect.poll(() => readDrawing(page, 'dev.liveStatus')).toContain('34° · observed 12:00');
  await setOffline(page);

  await page.getByRole('button', { name: /^Log pee/i }).click();

  await expect.poll(() => readDrawing(page, 'dev.liveStatus')).toContain('Pee 1');
});

test('the widgets show the log without the Log being opened', async ({ page, user }) => {
  await user.api.POST('/log', { body: { dogId: await createDog(user), type: 'meal', at: NOON } });

  await openApp(page, user, '/my');

  await expect.poll(() => readDrawing(page, 'dev.widgets')).toContain('Meal 1');
});

test('the widgets are cleared when the session is revoked', async ({ page, user }) => {
  await createDog(user);
  await openApp(page, user, '/my');
  await expect.poll(() => readDrawing(page, 'dev.widgets')).toContain('Koko');

  await user.api.DELETE('/auth/session');
  await page.reload();

  await expect.poll(() => readDrawing(page, 'dev.widgets')).toContain('Open Sallang to sign in');
});
