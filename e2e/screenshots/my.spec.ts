import type { Page } from '@playwright/test';

import { expect, getDemoUser, openApp, test, type TestUser } from '../support';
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

test('my activity when empty', async ({ page, user, capture }) => {
  for (const path of ACTIVITY_PATHS) {
    await openLoadedScreen(page, user, path);
    await capture(`${path}-empty`);
  }
});

test('account deletion', async ({ page, t, capture, locale }) => {
  await openLoadedScreen(page, await getDemoUser(), 'my');
  await capture('my-top');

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
