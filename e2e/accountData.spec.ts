import type { Page } from '@playwright/test';

import { expect, failRequests, openApp, test } from './support';
import { createDog } from './support/care';
import { demoPlaceIds } from './support/map';

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'My' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Get a recovery code' }).click();
  await page.getByRole('button', { name: "I've saved it, sign out" }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signInAsDemoUser(page: Page, role: string): Promise<void> {
  await page.getByRole('button', { name: 'Demo' }).click();
  await page.getByRole('button', { name: role }).click();
}

test("the next account sees none of the previous one's cached data", async ({ page, user }) => {
  await createDog(user, { name: 'Biscuit' });
  await openApp(page, user, '/log');
  await expect.poll(() => readStorage(page)).toContain('Biscuit');

  await signOut(page);
  await failRequests(page, '/dogs');
  await signInAsDemoUser(page, 'carer');
  await page.getByRole('tab', { name: 'Log' }).click();

  await expect.poll(() => readStorage(page)).toContain('루비언니');
  await expect(page.getByText('Biscuit')).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(new RegExp(`Biscuit|${user.nickname}`));
});

test('a demo login opens its account again after a sign-out', async ({ page }) => {
  await page.goto('/');
  await signInAsDemoUser(page, 'carer');
  await signOut(page);

  await signInAsDemoUser(page, 'carer');
  await page.getByRole('tab', { name: 'My' }).click();

  await expect(page.getByRole('button', { name: '루비언니 Edit nickname' })).toBeVisible();
});

test('after account deletion, a review says "deleted user"', async ({ page, user }) => {
  const text = `Water bowls by the door, ${user.id}`;
  const ratings = { rating: 5, dogSize: 'small', space: 'indoor', leashRequired: true } as const;
  await user.api.POST('/reviews', { body: { placeId: demoPlaceIds.lodging, text, ...ratings } });
  await openApp(page, user, '/my');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await signInAsDemoUser(page, 'carer');
  await expect(page.getByRole('tab', { name: 'My' })).toBeVisible();
  await page.goto(`/places/${demoPlaceIds.lodging}`);

  await expect(page.getByTestId('review').filter({ hasText: text })).toContainText('deleted user');
});
