import type { Page } from '@playwright/test';

import { expect, openApp, setOffline, test } from './support';
import { createDog } from './support/care';
import { buildConstantWeather, setWeather } from './support/weather';

const NOON = '2027-07-14T12:00:00+09:00';

/** Reads what the browser's stand-in would have drawn. */
function readDrawing(page: Page, key: 'dev.widgets' | 'dev.liveStatus'): Promise<string> {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey) ?? '', key);
}

test.beforeEach(async ({ setClock }) => {
  await setClock(NOON);
  await setWeather(buildConstantWeather(34));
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
