import type { Page } from '@playwright/test';

import { expect, failRequests, openApp, stallRequests, test } from '../support';
import { createHousehold, HOUSEHOLD_DAY } from '../support/household';
import { setWeather } from '../support/weather';

function getButton(page: Page, name: string): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(async ({ setClock }) => {
  await setClock(`${HOUSEHOLD_DAY}T12:00:00+09:00`);
  await setWeather();
});

test('double dose', async ({ page, user, t, capture }) => {
  const { giveOpenDose } = await createHousehold(user);
  await openApp(page, user, '/log');
  const title = '심장사상충약 · 루비';
  const giveButton = getButton(page, t('medications.giveLabel', { title, time: '19:00' }));
  await expect(giveButton).toBeVisible();
  await giveOpenDose();
  await giveButton.click();
  await page.getByTestId('dose-conflict').scrollIntoViewIfNeeded();
  await capture('log-dose-conflict');

  await getButton(page, t('medications.duplicate.confirm')).click();
  await page.getByText(t('medications.doubleDose', { count: 2 })).scrollIntoViewIfNeeded();
  await capture('log-double-dose');
});

test('medications', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/medications');
  await expect(page.getByText(t('medications.empty.title'))).toBeVisible();
  await capture('medications-empty');

  await createHousehold(user);
  await openApp(page, user, '/medications');
  const supplementCard = page.getByRole('button', { name: /관절 영양제/ });
  await expect(supplementCard).toBeVisible();
  await capture('medications');

  await supplementCard.click();
  await capture('medication-detail');

  await getButton(page, t('medications.edit')).click();
  await capture('medication-editor');

  await page.getByRole('radio', { name: t('medications.form.repeatOptions.day') }).click();
  await page.getByRole('textbox', { name: t('medications.form.interval') }).fill('0');
  await getButton(page, t('common.save')).click();
  await page.getByText(t('medications.form.startDate')).scrollIntoViewIfNeeded();
  await capture('medication-editor-schedule');
});

test('medication states', async ({ page, user, t, capture }) => {
  await openApp(page, user, `/medications/${user.id}`);
  await expect(page.getByText(t('medications.apiErrors.medication_not_found'))).toBeVisible();
  await capture('medication-missing');

  await stallRequests(page, '/medications');
  await openApp(page, user, '/medications');
  await expect(page.getByRole('heading', { name: t('medications.title') })).toBeVisible();
  await capture('medications-loading');

  await failRequests(page, '/medications');
  await openApp(page, user, '/medications');
  await expect(page.getByText(t('medications.loadFailed'))).toBeVisible();
  await capture('medications-error');
});
