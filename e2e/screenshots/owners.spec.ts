import type { Page } from '@playwright/test';

import {
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  stubResponses,
  test,
} from '../support';
import {
  decideWithReason,
  openAdminBrowser,
  openClaim,
  signInAsModerator,
  submitClaim,
} from '../support/admin';
import { createPlace, pressButton } from '../support/contributions';

const MARU_CAFE_ID = '00000000-0000-4000-8000-000000000001';
const RESTAURANT_ID = '00000000-0000-4000-8000-000000000003';
const DASHBOARD_PATH = `/shops/${MARU_CAFE_ID}`;

function pressRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: title }).last().click();
}

test('my shops', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('owner'), '/shops');
  await page.getByText(t('owner.statuses.pending')).waitFor();
  await capture('shops');

  await pressRow(page, t('owner.shops.register'));
  await pressButton(page, t('map.picker.confirm'));
  await capture('shop-registration');
});

test('my shops without a shop', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/shops');
  await page.getByText(t('owner.shops.empty')).waitFor();
  await capture('shops-empty');
});

test('my shops while loading', async ({ page, user, t, capture }) => {
  await stallRequests(page, '/me/shops');
  await openApp(page, user, '/shops');
  await page.getByRole('heading', { name: t('owner.shops.title') }).waitFor();
  await capture('shops-loading');
});

test('my shops error', async ({ page, user, t, capture }) => {
  await failRequests(page, '/me/shops');
  await openApp(page, user, '/shops');
  await page.getByText(t('owner.shops.loadFailed')).waitFor();
  await capture('shops-error');
});

test('owner dashboard', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('owner'), DASHBOARD_PATH);
  const description = page.getByText(t('owner.report.descriptions.viewCount'));
  await description.waitFor();
  await capture('shop-dashboard');

  await description.scrollIntoViewIfNeeded();
  await setOffline(page);
  await capture('shop-report-offline');
});

test('weekly report error', async ({ page, t, capture }) => {
  await failRequests(page, '/shops/{place_id}/report');
  await openApp(page, await getDemoUser('owner'), `${DASHBOARD_PATH}?period=lastWeek`);
  await page.getByText(t('owner.report.loadFailed')).scrollIntoViewIfNeeded();
  await capture('shop-report-error');
});

test('shop editor', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('owner'), DASHBOARD_PATH);
  await pressRow(page, t('owner.edit.title'));
  await capture('shop-editor');

  await page.getByRole('switch', { name: t('owner.edit.refusesDogs') }).click();
  await capture('shop-editor-no-dogs');
});

test('shop reviews', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser('owner'), `${DASHBOARD_PATH}/reviews`);
  await page.getByTestId('review').first().waitFor();
  await capture('shop-reviews');

  await page
    .getByRole('button', { name: t('owner.reply.write'), exact: true })
    .first()
    .click();
  await capture('shop-reply-editor');
});

test('shop without reviews', async ({ page, t, capture }) => {
  await stubResponses(page, '/shops/{place_id}/reviews', { items: [], nextCursor: null });
  await openApp(page, await getDemoUser('owner'), `${DASHBOARD_PATH}/reviews`);
  await page.getByText(t('reviews.empty')).waitFor();
  await capture('shop-reviews-empty');
});

test("another owner's reviews", async ({ page, user, t, capture }) => {
  await openApp(page, user, `${DASHBOARD_PATH}/reviews`);
  await page.getByText(t('owner.apiErrors.not_shop_owner')).waitFor();
  await capture('shop-reviews-forbidden');
});

test('claim form', async ({ page, user, t, capture }) => {
  await openApp(page, user, `/places/${RESTAURANT_ID}`);
  await page.getByText(t('reviews.empty')).waitFor();
  await page.getByText(t('owner.entry.claim.description')).scrollIntoViewIfNeeded();
  await capture('claim-entry');

  await pressRow(page, t('owner.entry.claim.title'));
  await pressButton(page, t('owner.claim.send'));
  await capture('claim-form-invalid');
});

test('claim states', async ({ browser, page, user, t, capture }) => {
  const placeId = await createPlace();
  await submitClaim(user, placeId);
  await openApp(page, user, `/shops/${placeId}`);
  await page.getByText(t('owner.status.pending')).waitFor();
  await capture('claim-pending');

  const adminPage = await openAdminBrowser(browser);
  await signInAsModerator(adminPage);
  await decideWithReason(await openClaim(adminPage, user), '서류의 주소가 가게 주소와 달라요.');
  await adminPage.context().close();
  await page.reload();
  await page.getByText(t('owner.status.rejected')).waitFor();
  await capture('claim-rejected');
});
