import type { Page } from '@playwright/test';

import { createUser, expect, openApp, setOffline, stallRequests, test } from './support';
import { addCarer, createDog, pickLibraryPhoto, restartOffline } from './support/care';

const NOON = '2027-01-13T12:00:00+09:00';

function tapCounter(page: Page, type: string): Promise<void> {
  return page.getByRole('button', { name: `Log ${type} for Koko` }).click();
}

async function waitForPersistedCache(page: Page): Promise<void> {
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('previousEntries'));
}

test("acceptance check 8: A invites B, and B's pee shows on A's timeline with B's nickname", async ({
  page,
  otherPage,
  user,
  setClock,
}) => {
  await setClock(NOON);
  const carer = await createUser();
  await openApp(page, user, '/log');
  await page.getByRole('button', { name: 'Add a dog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Koko');
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: "Koko's log" }).click();
  await page.getByRole('button', { name: 'Dogs and care team' }).click();
  await page.getByRole('button', { name: /Koko.*Owner/ }).click();
  await page.getByRole('button', { name: 'Make an invitation code' }).click();
  const code = await page.getByTestId('invite-code').innerText();
  await page.goto('/log');
  await expect(page.getByText('Nothing logged yet today')).toBeVisible();

  await openApp(otherPage, carer, `/join/${code}`);
  await otherPage.getByRole('button', { name: 'Join', exact: true }).click();
  await tapCounter(otherPage, 'Pee');

  await expect(page.getByTestId('log-entry')).toContainText(carer.nickname, { timeout: 15_000 });
  await expect(page.getByTestId('log-entry')).toContainText('Koko · Pee');
});

test('20 offline entries survive a restart and arrive once each, in order', async ({
  page,
  user,
  setClock,
}) => {
  await setClock(NOON);
  const dogId = await createDog(user);
  const types = Array.from(
    { length: 20 },
    (_, index) => ['Poop', 'Pee', 'Pee', 'Meal'][index % 4]!,
  );
  await openApp(page, user, '/log');
  await waitForPersistedCache(page);

  await setOffline(page);
  for (const type of types) await tapCounter(page, type);
  await restartOffline(page);
  await expect(page.getByText('Saves when online')).toHaveCount(20);
  const sentTimes: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/log')) {
      sentTimes.push(request.postDataJSON().at);
    }
  });
  await setOffline(page, false);

  const listStoredTypes = async (): Promise<string[]> => {
    const { data } = await user.api.GET('/log', { params: { query: { dogId } } });
    return data!.items.map(({ type }) => type).reverse();
  };
  await expect.poll(listStoredTypes).toEqual(types.map((type) => type.toLowerCase()));
  expect(sentTimes).toEqual([...new Set(sentTimes)].sort());
  await expect(page.getByTestId('log-entry')).toHaveCount(20);
});

test('one meal is logged for both dogs', async ({ page, user, setClock }) => {
  await setClock(NOON);
  await createDog(user);
  await createDog(user, { name: 'Ruby' });
  await openApp(page, user, '/log');

  await page.getByRole('button', { name: 'Log Meal for Koko·Ruby' }).click();
  await page.getByRole('button', { name: 'All dogs' }).click();

  await expect.poll(async () => (await user.api.GET('/log')).data!.items).toHaveLength(2);
});

test('a counter tap shows while the server has not answered', async ({ page, user }) => {
  await createDog(user);
  await openApp(page, user, '/log');
  await expect(page.getByText('Nothing logged yet today')).toBeVisible();
  await stallRequests(page, '/log');

  await tapCounter(page, 'Meal');

  await expect(page.getByTestId('meal-count')).toHaveText('1', { timeout: 2000 });
});

test('a photo added offline reaches a teammate after a restart', async ({
  page,
  user,
  setClock,
}) => {
  await setClock(NOON);
  const carer = await createUser();
  await addCarer(user, carer, await createDog(user));
  await openApp(page, user, '/log');
  await waitForPersistedCache(page);

  await setOffline(page);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickLibraryPhoto(page, 'Choose from library');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Saves when online')).toBeVisible();
  await restartOffline(page);
  await setOffline(page, false);

  await expect
    .poll(async () => (await carer.api.GET('/log')).data!.items.map(({ photoUrl }) => photoUrl))
    .toEqual([expect.stringMatching(/^\/media\/private\//)]);
});

test.describe('two carers and one slot', () => {
  const getGiveButton = (page: Page) => page.getByRole('button', { name: /^Give Heart pill/ });

  test.beforeEach(async ({ page, otherPage, user, setClock }) => {
    await setClock('2027-01-13T08:05:00+09:00');
    const carer = await createUser();
    const dogId = await createDog(user);
    await addCarer(user, carer, dogId);
    await user.api.POST('/medications', { body: { dogId, name: 'Heart pill', times: ['08:00'] } });
    await openApp(page, user, '/log');
    await openApp(otherPage, carer, '/log');
    for (const phone of [page, otherPage]) await expect(getGiveButton(phone)).toBeVisible();
  });

  test('simultaneous taps give one dose and one warning', async ({ page, otherPage, user }) => {
    const phones = [page, otherPage];

    await Promise.all(phones.map((phone) => getGiveButton(phone).dispatchEvent('click')));

    const countWarnings = (phone: Page) => phone.getByTestId('dose-conflict').count();
    await expect
      .poll(async () => (await Promise.all(phones.map(countWarnings))).sort())
      .toEqual([0, 1]);
    const { data } = await user.api.GET('/medications');
    expect(data!.items[0]!.slots[0]!.doses).toHaveLength(1);
  });

  test('two offline doses are both kept and warn the team', async ({ page, otherPage }) => {
    const phones = [page, otherPage];
    for (const phone of phones) {
      await setOffline(phone);
      await getGiveButton(phone).click();
    }

    for (const phone of phones) await setOffline(phone, false);

    for (const phone of phones) {
      await expect(phone.getByText('This dose was given 2 times')).toBeVisible({ timeout: 15_000 });
    }
  });
});
