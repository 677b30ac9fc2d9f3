import {
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  test,
} from '../support';
import { setNotificationPermission } from '../support/lostReports';

test('inbox', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/notifications');
  await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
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
  await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
  await capture('inbox-loading');

  await failRequests(page, '/notifications');
  await openApp(page, user, '/notifications');
  await expect(page.getByText(t('notifications.errorTitle'))).toBeVisible();
  await capture('inbox-error');

  await failRequests(page, '/me/notification-settings');
  await page.getByRole('button', { name: t('notifications.settings.title') }).click();
  await expect(page.getByText(t('notifications.settings.errorTitle'))).toBeVisible();
  await capture('notification-settings-error');
});
