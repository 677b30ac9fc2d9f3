import type { Page } from '@playwright/test';

import {
  expect,
  failRequests,
  openApp,
  pickDateTime,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { createDog, pickLibraryPhoto } from '../support/care';
import { createHousehold, HOUSEHOLD_DAY } from '../support/household';
import { setWeather } from '../support/weather';

function getButton(page: Page, name: string): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ setClock }) => {
  await setClock(`${HOUSEHOLD_DAY}T12:00:00+09:00`);
  await setWeather();
});

test('log', async ({ page, user, t, capture }) => {
  await createHousehold(user);
  await openApp(page, user, '/log');
  await expect(page.getByTestId('log-entry')).toHaveCount(4);
  await capture('log');

  await getButton(
    page,
    t('careLog.addFor', { name: '코코·루비', type: t('careLog.types.pee') }),
  ).click();
  await capture('log-counter-dogs');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('careLog.title', { names: '코코·루비' })).click();
  await capture('log-switcher');

  await page.getByRole('radio', { name: '코코' }).click();
  await setOffline(page);
  await getButton(
    page,
    t('careLog.addFor', { name: '코코', type: t('careLog.types.poop') }),
  ).click();
  await capture('log-one-dog-offline');

  await setOffline(page, false);
  await getButton(page, t('careLog.days.choose')).click();
  await pickDateTime(page, '2027-01-12');
  await expect(page.getByText(t('careLog.empty.past'))).toBeVisible();
  await capture('log-past-day');
});

test('entry editor and timeline', async ({ page, user, t, capture }) => {
  await createHousehold(user);
  await openApp(page, user, '/log');
  await getButton(page, t('careLog.shortcuts.walk')).click();
  await capture('log-entry-walk');

  await getButton(page, t('common.save')).click();
  await getButton(page, t('careLog.shortcuts.photo')).click();
  await pickLibraryPhoto(page, t('media.sources.library'));
  await capture('log-entry-photo');

  await getButton(page, t('common.save')).click();
  await page.getByTestId('log-entry').last().scrollIntoViewIfNeeded();
  await capture('log-timeline');

  await page.getByRole('button', { name: /사료 60g/ }).click();
  await capture('log-entry-edit');
});

test('rejected entry', async ({ page, user, t, capture }) => {
  const dogId = await createDog(user, { name: '코코' });
  await openApp(page, user, '/log');
  await expect(page.getByText(t('careLog.empty.today'))).toBeVisible();
  await capture('log-empty');

  await user.api.DELETE('/dogs/{dog_id}', { params: { path: { dog_id: dogId } } });
  await getButton(
    page,
    t('careLog.addFor', { name: '코코', type: t('careLog.types.pee') }),
  ).click();
  await getButton(page, t('careLog.failures.review')).click();
  await capture('log-failed');
});

test('log after midnight, offline', async ({ page, user, t, capture, setClock }) => {
  await createHousehold(user);
  await createDog(user, { name: '프린세스 알렉산드라' });
  await openApp(page, user, '/log');
  await expect(page.getByTestId('log-entry')).toHaveCount(4);
  await expect(page.getByText(t('weather.compareLink'))).toBeVisible();
  await setOffline(page);

  await setClock('2027-01-14T07:00:00+09:00');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );

  await expect(page.getByText(t('weather.offlineDescription'))).toBeVisible();
  await capture('log-next-day-offline');
});

test('log photo without permission', async ({ page, user, t, capture }) => {
  await createDog(user, { name: '코코' });
  await openApp(page, user, '/log');
  await page.evaluate(() => localStorage.setItem('dev.photoPermission', 'denied'));
  await page.reload();
  await getButton(page, t('careLog.shortcuts.photo')).click();
  await capture('log-photo-denied');
});

test('log states', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/log');
  await expect(page.getByText(t('dogs.empty.title'))).toBeVisible();
  await capture('log-no-dogs');

  await stallRequests(page, '/dogs');
  await openApp(page, user, '/log');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('log-loading');

  await failRequests(page, '/dogs');
  await openApp(page, user, '/log');
  await expect(page.getByText(t('dogs.loadFailed'))).toBeVisible();
  await capture('log-error');
});
