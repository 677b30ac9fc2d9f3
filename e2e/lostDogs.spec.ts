import type { Page } from '@playwright/test';

import { callDevRoute, expect, openApp, test } from './support';
import { createNeighbor, fileLostReport, openAppWithPushes } from './support/lostReports';

async function countPushes(token: string): Promise<number> {
  const { items } = await callDevRoute<{ items: unknown[] }>(
    'GET',
    `/dev/push-messages?token=${token}`,
  );
  return items.length;
}

async function expectFlyer(page: Page, dogName: string): Promise<void> {
  const flyer = page.locator(`img[alt="Flyer for ${dogName}"]`);
  await expect(flyer).toBeVisible();
  await expect(flyer).toHaveJSProperty('naturalWidth', 1654);
}

async function reportLostDog(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Report a lost dog' }).click();
  await expect(page.getByRole('img', { name: 'Last known spot' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Contact' }).fill('010-0000-1234');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Alert neighbours' }).click();
}

test('acceptance check 7: a neighbour within 3 km gets one push, and the flyer opens', async ({
  page,
  otherPage,
  user,
}) => {
  const neighbor = await createNeighbor({ lat: 37.56, lon: 127.05 });
  const token = await openAppWithPushes(otherPage, neighbor, '/my');
  await user.api.POST('/dogs', { body: { name: 'Koko', size: 'small' } });
  await openApp(page, user, '/feed');

  await reportLostDog(page);
  await expectFlyer(page, 'Koko');

  await otherPage.getByTestId('push-banner').click();
  await expectFlyer(otherPage, 'Koko');
  expect(await countPushes(token)).toBe(1);
});

test('filing a report turns notifications on for its sightings', async ({ page, user }) => {
  await user.api.POST('/dogs', { body: { name: 'Koko', size: 'small' } });
  await openApp(page, user, '/feed');

  await reportLostDog(page);

  await expectFlyer(page, 'Koko');
  await expect(page.getByText('Get an alert as soon as there is a sighting')).toBeHidden();
});

test('a neighbour gets one push after the sender recovers', async ({ user }) => {
  const neighbor = await createNeighbor();
  await neighbor.api.PUT('/me/push-token', { body: { token: neighbor.id, platform: 'android' } });
  await callDevRoute('PUT', '/dev/push-failure', { isFailing: true });
  try {
    await fileLostReport(user);
    await expect
      .poll(async () => (await neighbor.api.GET('/notifications')).data?.items)
      .toHaveLength(1);
    expect(await countPushes(neighbor.id)).toBe(0);
  } finally {
    await callDevRoute('PUT', '/dev/push-failure', { isFailing: false });
  }

  await expect.poll(() => countPushes(neighbor.id), { timeout: 20_000 }).toBe(1);
});

test("a neighbour's sighting reaches the care team", async ({ page, otherPage, user }) => {
  const report = await fileLostReport(user);
  await openAppWithPushes(page, user, '/my');
  await openApp(otherPage, await createNeighbor(), `/lost-reports/${report.id}`);

  await otherPage.getByRole('button', { name: 'Report a sighting', exact: true }).click();
  await expect(otherPage.getByRole('img', { name: 'Seen at', exact: true })).toBeVisible();
  await otherPage.getByRole('textbox', { name: 'Note' }).fill('By the fountain');
  await otherPage.getByRole('button', { name: 'Send sighting' }).click();

  await page.getByTestId('push-banner').click();
  await expect(page.getByText('By the fountain')).toBeVisible();
});

test('an alerted neighbour sees the found state in the inbox', async ({
  page,
  otherPage,
  user,
}) => {
  const neighbor = await createNeighbor();
  const report = await fileLostReport(user);
  await openApp(page, user, `/lost-reports/${report.id}`);

  await page.getByRole('button', { name: 'Mark as found' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as found' }).click();
  await expect(page.getByText('두부 was found')).toBeVisible();

  await openApp(otherPage, neighbor, '/feed');
  await otherPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await otherPage.getByText(/^(The dog was found|강아지를 찾았어요)$/).click();
  await expect(otherPage.getByText('두부 was found')).toBeVisible();
});

test('the public page needs no account, and shows markup as text', async ({ page, user }) => {
  const description = '<b>Blue</b> collar <img src=x>';
  const report = await fileLostReport(user, { description });

  await page.goto(report.pageUrl);

  await expect(page.getByText(description)).toBeVisible();
  await expect(page.locator('main b, main img')).toHaveCount(0);
});
