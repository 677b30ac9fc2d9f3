import {
  createNickname,
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  test,
} from '../support';

test('sign-in', async ({ page, t, capture }) => {
  await page.goto('/');
  const startButton = page.getByRole('button', { name: t('auth.signIn.start') });
  await expect(startButton).toBeVisible();
  await capture('sign-in');

  await setOffline(page);
  await startButton.click();
  await capture('sign-in-offline');

  await page.getByRole('link', { name: t('legal.terms.title') }).click();
  await setOffline(page, false);
  await capture('terms');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('link', { name: t('legal.privacy.title') }).click();
  await capture('privacy');
});

test('onboarding', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn.start') }).click();
  const nicknameField = page.getByRole('textbox', { name: t('auth.nickname.label') });
  await nicknameField.fill('코코엄마');
  await page.getByRole('button', { name: t('common.next') }).click();
  await expect(page.getByText(t('auth.apiErrors.nickname_taken'))).toBeVisible();
  await capture('onboarding-nickname-taken');

  await nicknameField.fill(createNickname());
  await page.getByRole('button', { name: t('common.next') }).click();
  const issueButton = page.getByRole('button', { name: t('auth.recoveryCode.issue') });
  await expect(issueButton).toBeVisible();
  await capture('onboarding-recovery-offer');

  await issueButton.click();
  await expect(page.getByTestId('recovery-code')).toBeVisible();
  await page.getByRole('button', { name: t('common.copy') }).click();
  await capture('onboarding-recovery-code');
});

test('account recovery', async ({ page, user, t, capture }) => {
  const { data } = await user.api.POST('/me/recovery-code');
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn.recover') }).click();
  const submitButton = page.getByRole('button', { name: t('auth.recovery.submit'), exact: true });
  await page.getByRole('textbox').fill('ABCD-1234');
  await submitButton.click();
  await expect(page.getByText(t('auth.apiErrors.invalid_recovery_code'))).toBeVisible();
  await capture('recovery-invalid');

  await page.getByRole('textbox').fill(data!.recoveryCode);
  await submitButton.click();
  await expect(page.getByTestId('recovery-code')).toBeVisible();
  await capture('recovery-success');
});

test('my tab', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/my');
  await expect(page.getByText(t('auth.nickname.edit'))).toBeVisible();
  await capture('my');

  await page.getByRole('button', { name: t('account.language') }).click();
  await capture('my-language');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('auth.recoveryCode.title') }).click();
  await capture('recovery-code');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('auth.signOut.title') }).click();
  await capture('sign-out');
});

test('profile states', async ({ page, user, t, capture }) => {
  await stallRequests(page, '/me');
  await openApp(page, user);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('profile-loading');

  await failRequests(page, '/me');
  await page.reload();
  await expect(page.getByText(t('auth.profileError'))).toBeVisible();
  await capture('profile-error');
});
