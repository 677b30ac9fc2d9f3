import type { Page } from '@playwright/test';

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
import { settings } from '../support/settings';

const ACTIVITY_PATHS = ['my-places', 'my-reviews', 'invitations'];

async function openLoadedScreen(page: Page, user: TestUser, path: string): Promise<void> {
  await openApp(page, user, `/${path}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('my activity', async ({ page, t, capture }) => {
  const guardian = await getDemoUser();
  for (const path of ['contact', 'attribution', ...ACTIVITY_PATHS]) {
    await openLoadedScreen(page, guardian, path);
    await capture(path);
  }
  await page.getByRole('tab', { name: t('account.invitations.careTeam') }).click();
  await capture('invitations-care-team');
});

test('my activity when empty', async ({ page, user, t, capture }) => {
  for (const path of ACTIVITY_PATHS) {
    await openLoadedScreen(page, user, path);
    await capture(`${path}-empty`);
  }
  await page.getByRole('tab', { name: t('account.invitations.careTeam') }).click();
  await capture('invitations-care-team-empty');
});

for (const [path, route] of [
  ['my-places', '/me/places'],
  ['my-reviews', '/me/reviews'],
  ['invitations', '/me/referrals'],
  ['contact', '/operator'],
] as const) {
  test(`${path} states`, async ({ page, user, t, capture }) => {
    await stallRequests(page, route);
    await openApp(page, user, `/${path}`);
    await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
    await capture(`${path}-loading`);

    await failRequests(page, route);
    await page.reload();
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    await expect(retryButton).toBeVisible();
    await capture(`${path}-error`);

    await setOffline(page);
    await retryButton.click();
    await capture(`${path}-offline`);
  });
}

test('home area', async ({ page, t, capture }) => {
  await openLoadedScreen(page, await getDemoUser(), 'home-area');
  await capture('home-area');

  await page.getByRole('textbox').fill('zzzzzz');
  await expect(page.getByText(t('homeArea.noResults'))).toBeVisible();
  await capture('home-area-no-results');
});

test('nickname editor', async ({ page, user, t, capture }) => {
  await openLoadedScreen(page, user, 'my');
  await page.getByText(t('auth.nickname.edit')).click();
  await page.getByRole('textbox').fill('콩콩이네');
  await setOffline(page);
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('nickname-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('discard-dialog');
});

test('account deletion', async ({ page, t, capture, locale }) => {
  await openLoadedScreen(page, await getDemoUser(), 'my');
  const deletionRow = page.getByRole('button', { name: t('account.deletion.title') });
  await deletionRow.scrollIntoViewIfNeeded();
  await capture('my-bottom');

  await deletionRow.click();
  await capture('delete-account');

  await page.getByRole('button', { name: t('account.deletion.submit') }).click();
  await capture('delete-account-confirmation');

  await page.goto(`${settings.apiUrl}/account-deletion?language=${locale}`);
  await capture('delete-account-web');
});

test('referral link', async ({ page, t, capture }) => {
  await page.goto('/referral/7KQ2M9XA');
  await page.getByRole('button', { name: t('auth.signIn.start') }).click();
  await expect(page.getByRole('textbox', { name: t('referrals.field.label') })).toBeVisible();
  await capture('onboarding-referral');
});
