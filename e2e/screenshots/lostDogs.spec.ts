import { expect, failRequests, openApp, setOffline, stallRequests, test } from '../support';
import {
  createNeighbor,
  fileLostReport,
  setNotificationPermission,
  uploadPhoto,
} from '../support/lostReports';

const TEXTS = {
  landmark: '서울숲 3번 출입구',
  description: '갈색 귀에 파란 목줄을 하고 있어요. 겁이 많아서 다가가면 달아나요.',
};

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
  await capture('lost-form-invalid');

  await page.getByRole('textbox', { name: t('lostDogs.form.landmark') }).fill(TEXTS.landmark);
  await page
    .getByRole('textbox', { name: t('lostDogs.facts.description') })
    .fill(TEXTS.description);
  await page.getByRole('textbox', { name: t('lostDogs.facts.contact') }).fill('010-0000-1234');
  await previewButton.click();
  await capture('lost-form-preview');

  await page.getByRole('button', { name: t('lostDogs.preview.submit') }).click();
  await expect(page.getByText(t('lostDogs.sightings.empty'))).toBeVisible();
  await expect(page.getByText(t('lostDogs.preview.submitted'))).toBeHidden();
  await capture('lost-report-filed');
  const flyer = page.locator('img[src*="flyer.jpg"]');
  await expect(flyer).toHaveJSProperty('naturalWidth', 1654);
  await flyer.scrollIntoViewIfNeeded();
  await setOffline(page);
  await capture('lost-report-offline');
  await setOffline(page, false);

  const menuButton = page.getByRole('button', { name: t('moderation.menuTitles.lost_report') });
  await menuButton.click();
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await capture('lost-report-editor');

  await page.getByRole('button', { name: t('common.back') }).click();
  await menuButton.click();
  const closeButton = { name: t('lostDogs.detail.close') };
  await page.getByRole('button', closeButton).click();
  await capture('lost-report-closing');
  await page.getByRole('alertdialog').getByRole('button', closeButton).click();
  await expect(page.getByText(t('lostDogs.outcomes.closed'))).toBeVisible();
  await capture('lost-report-closed');
});

test('lost report', async ({ page, otherPage, user, locale, t, capture }) => {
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
  await otherPage.goto(`${report.pageUrl}?language=${locale}`);
  await capture('lost-public-page', otherPage);

  const markFound = { name: t('lostDogs.detail.markFound') };
  await page.getByRole('button', markFound).click();
  await page.getByRole('alertdialog').getByRole('button', markFound).click();
  await expect(page.getByText(t('lostDogs.outcomes.found'))).toBeVisible();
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
