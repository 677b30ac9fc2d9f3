import type { Page } from '@playwright/test';

import { createNickname, expect, failRequests, openApp, setOffline, test } from './support';

async function skipOptionalSteps(page: Page): Promise<void> {
  const skipButton = page.getByRole('button', { name: 'Skip' });
  await expect(async () => {
    if (await skipButton.isVisible()) await skipButton.click();
    await expect(page.getByRole('progressbar', { name: /^Step/ })).toBeHidden({ timeout: 500 });
  }).toPass();
}

async function signUp(page: Page, nickname: string): Promise<void> {
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await page.getByRole('button', { name: 'Next' }).click();
}

async function recoverAccount(page: Page, recoveryCode: string): Promise<void> {
  await page.getByRole('button', { name: 'Use a recovery code' }).click();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await page.getByRole('button', { name: 'Recover account' }).click();
  await page.getByRole('button', { name: "I've saved it" }).click();
}

test('a new user signs up and stays signed in after a restart', async ({ page }) => {
  const nickname = createNickname();
  await page.goto('/');

  await signUp(page, nickname);
  await skipOptionalSteps(page);
  await page.goto('/my');

  await expect(page.getByText(nickname)).toBeVisible();
});

test('a taken nickname is refused', async ({ page, user }) => {
  await page.goto('/');

  await signUp(page, user.nickname.toUpperCase());

  await expect(page.getByText('That nickname is taken')).toBeVisible();
});

test('a failed sign-in can be retried', async ({ page }) => {
  await failRequests(page, '/auth/session');
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('textbox', { name: 'Nickname' })).toBeVisible();
});

test('a deep link opens after sign-up', async ({ page }) => {
  await page.goto('/privacy');

  await signUp(page, createNickname());
  await skipOptionalSteps(page);

  await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
});

test('the code shown at sign-out restores the account', async ({ page, user }) => {
  await openApp(page, user, '/my');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Get a recovery code' }).click();
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await page.getByRole('button', { name: "I've saved it, sign out" }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await recoverAccount(page, recoveryCode.toLowerCase());
  await page.getByRole('tab', { name: 'My' }).click();

  await expect(page.getByText(user.nickname)).toBeVisible();
});

test('recovery on a second phone signs the first one out', async ({ page, otherPage, user }) => {
  const { data } = await user.api.POST('/me/recovery-code');
  await otherPage.goto('/');
  await recoverAccount(otherPage, data!.recoveryCode);

  await openApp(page, user);

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('the chosen language outlasts a restart', async ({ page, user }) => {
  await openApp(page, user, '/my');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('button', { name: '한국어' }).click();
  await expect(page.getByRole('tab', { name: '마이' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: '마이' })).toBeVisible();
});

test('the app opens from its cache when the server fails', async ({ page, user, setClock }) => {
  await openApp(page, user, '/my');
  await page.waitForFunction(
    (nickname) => localStorage.queryCache?.includes(nickname),
    user.nickname,
  );
  await setClock(new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString());
  await failRequests(page, '/me');

  await page.reload();

  await expect(page.getByText(user.nickname)).toBeVisible();
});

test('a write fails at once when offline', async ({ page, user }) => {
  await openApp(page, user, '/my');
  await page.getByRole('button', { name: 'Edit nickname' }).click();
  await setOffline(page);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
});

test('a demo login opens a seeded account', async ({ page }) => {
  await page.goto('/my');

  await page.getByRole('button', { name: 'Demo' }).click();
  await page.getByRole('button', { name: 'guardian' }).click();

  await expect(page.getByRole('button', { name: '코코엄마 Edit nickname' })).toBeVisible();
});
