import { readFileSync } from 'node:fs';

import {
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  test,
  type TestUser,
} from '../support';
import { createNeighbor, fileLostReport, setNotificationPermission } from '../support/lostReports';
import { settings } from '../support/settings';

const TEXTS = {
  landmark: '서울숲 3번 출입구',
  description: '갈색 귀에 파란 목줄을 하고 있어요. 겁이 많아서 다가가면 달아나요.',
};

async function uploadPhoto(user: TestUser): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([readFileSync('assets/icon.png')]), 'dog.png');
  const headers = { Authorization: `Bearer ${user.token}` };
  const response = await fetch(`${settings.apiUrl}/media`, { method: 'POST', headers, body });
  return ((await response.json()) as { url: string }).url;
}

test('lost report form', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/report-lost-dog');
  await expect(page.getByText(t('lostDogs.form.noDogTitle'))).toBeVisible();
  await capture('lost-form-no-dog');

  await user.api.POST('/dogs', { body: { name: '코코', size: 'small', breed: '말티즈' } });
  await user.api.POST('/dogs', { body: { name: '루비', size: 'medium' } });
  await openApp(page, user, '/report-lost-dog');
  const previewButton = page.getByRole('button', { name: t('lostDogs.form.preview') });
  await expect(previewButton).toBeVisible();
  await capture('lost-form');

  await previewButton.click();
  await page.getByRole('textbox', { name: t('lostDogs.form.landmark') }).fill(TEXTS.landmark);
  await page
    .getByRole('textbox', { name: t('lostDogs.facts.description') })
    .fill(TEXTS.description);
  await capture('lost-form-invalid');

  await page.getByRole('textbox', { name: t('lostDogs.facts.contact') }).fill('010-0000-1234');
  await previewButton.click();
  await capture('lost-form-preview');
});

test('lost report', async ({ page, otherPage, user, t, capture }) => {
  const neighbor = await createNeighbor();
  const report = await fileLostReport(user, { ...TEXTS, photoUrl: await uploadPhoto(user) });
  const path = `/lost-reports/${report.id}`;
  await openApp(otherPage, neighbor, path);
  await expect(otherPage.locator('img[src*="flyer.jpg"]')).toHaveJSProperty('naturalWidth', 1654);
  await capture('lost-report', otherPage);
  await otherPage.getByText(user.nickname).scrollIntoViewIfNeeded();
  await capture('lost-report-facts', otherPage);

  await otherPage
    .getByRole('button', { name: t('lostDogs.sightings.formTitle'), exact: true })
    .click();
  await capture('lost-sighting-form', otherPage);
  await otherPage.getByRole('textbox').fill('거울연못 쪽으로 뛰어갔어요.');
  await otherPage.getByRole('button', { name: t('lostDogs.sightings.submit') }).click();
  await expect(otherPage.getByText(t('lostDogs.sightings.submitted'))).toBeVisible();

  await setNotificationPermission(page, 'granted');
  await openApp(page, user, path);
  await expect(page.getByText(neighbor.nickname)).toBeVisible();
  await capture('lost-report-team');
  await otherPage.goto(report.pageUrl);
  await capture('lost-public-page', otherPage);

  const markFound = { name: t('lostDogs.detail.markFound') };
  await page.getByRole('button', markFound).click();
  await page.getByRole('alertdialog').getByRole('button', markFound).click();
  await capture('lost-report-found');
  await otherPage.reload();
  await capture('lost-public-page-found', otherPage);
});

test('lost report states', async ({ page, user, t, capture }) => {
  const path = '/lost-reports/00000000-0000-4000-8000-000000000000';
  await openApp(page, user, path);
  await expect(page.getByText(t('lostDogs.detail.missingTitle'))).toBeVisible();
  await capture('lost-report-missing');

  await stallRequests(page, '/lost-reports/{report_id}');
  await openApp(page, user, path);
  await expect(page.getByRole('heading', { name: t('lostDogs.detail.title') })).toBeVisible();
  await capture('lost-report-loading');

  await failRequests(page, '/lost-reports/{report_id}');
  await openApp(page, user, path);
  await expect(page.getByText(t('lostDogs.detail.errorTitle'))).toBeVisible();
  await capture('lost-report-error');
});

test('inbox', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/feed');
  await expect(page.getByText(t('lostDogs.card.sighting')).first()).toBeVisible();
  await capture('lost-feed-cards');

  await page.getByRole('button', { name: new RegExp(`^${t('notifications.title')}(,|$)`) }).click();
  await capture('inbox');

  await setOffline(page);
  await capture('inbox-offline');
});

test('inbox states and settings', async ({ page, user, t, capture }) => {
  await setNotificationPermission(page, 'denied');
  await openApp(page, user, '/notifications');
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await capture('inbox-empty-denied');

  await page.getByRole('button', { name: t('notifications.settings.title') }).click();
  await capture('notification-settings-denied');

  await stallRequests(page, '/notifications');
  await openApp(page, user, '/notifications');
  await capture('inbox-loading');

  await failRequests(page, '/notifications');
  await openApp(page, user, '/notifications');
  await expect(page.getByText(t('notifications.errorTitle'))).toBeVisible();
  await capture('inbox-error');
});
