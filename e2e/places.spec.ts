import type { Locator, Page } from '@playwright/test';

import { expect, openApp, setOffline, test } from './support';
import { demoPlaceIds, getCafeMarker, panMap } from './support/map';

const getCafePopup = (page: Page): Locator => page.getByRole('region', { name: '마루 카페' });

async function searchPlaces(page: Page, text: string): Promise<string[]> {
  const rows = page.getByTestId('place-row');
  await page.getByRole('searchbox').clear();
  await expect(rows).toHaveCount(0);
  const response = page.waitForResponse(
    (candidate) => new URL(candidate.url()).searchParams.get('q') === text,
  );
  await page.getByRole('searchbox').fill(text);
  const { items } = await (await response).json();
  await expect(rows).toHaveCount(items.length);
  return rows.allInnerTexts();
}

test('acceptance check 2: search ignores word order and labels each region', async ({
  page,
  user,
}) => {
  const jungGuCoordinates = [
    { lat: 37.5636, lon: 126.9976 },
    { lat: 35.1063, lon: 129.0323 },
  ];
  for (const coordinate of jungGuCoordinates) {
    await user.api.POST('/places', {
      body: { name: 'Maru Café', category: 'cafe', ...coordinate },
    });
  }
  await openApp(page, user, '/map');
  await expect(getCafeMarker(page)).toBeVisible();
  await page.getByRole('button', { name: 'Search places' }).click();

  const firstResults = await searchPlaces(page, 'café Maru');
  const secondResults = await searchPlaces(page, 'Maru café');

  expect(secondResults).toEqual(firstResults);
  expect(firstResults.length).toBeLessThanOrEqual(10);
  expect(firstResults).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/Maru Café[^]*서울 중구/),
      expect.stringMatching(/Maru Café[^]*부산 중구/),
    ]),
  );
});

test('acceptance check 3: a place on its break says so and is hidden by "open now"', async ({
  page,
  user,
  setClock,
}) => {
  await setClock('2027-01-13T16:00:00+09:00');
  await openApp(page, user, '/map');

  await getCafeMarker(page).click();
  await expect(getCafePopup(page)).toContainText('On break · reopens 17:00');
  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect(getCafeMarker(page)).toBeHidden();
  await expect(page.getByRole('button', { name: '살랑바람 공원, Park' })).toBeVisible();
});

test('a tap beside a marker opens its popup', async ({ page, user }) => {
  await openApp(page, user, '/map');
  await getCafeMarker(page).hover();
  const box = (await getCafeMarker(page).boundingBox())!;

  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2 - 22);

  await expect(getCafePopup(page)).toBeVisible();
});

test('a settled pan makes one request', async ({ page, user }) => {
  await openApp(page, user, '/map');
  await getCafeMarker(page).hover();
  const requestedUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/places?')) requestedUrls.push(request.url());
  });

  await panMap(page, 60, 120);
  await page.waitForTimeout(1000);

  expect(requestedUrls).toHaveLength(1);
});

test('a search result in another city is shown on the map', async ({ page, user }) => {
  await user.api.POST('/places', {
    body: { name: '파도꼬리', category: 'cafe', lat: 35.1063, lon: 129.0323 },
  });
  await openApp(page, user, '/map');
  await expect(getCafeMarker(page)).toBeVisible();
  await page.getByRole('button', { name: 'Search places' }).click();
  await page.getByRole('searchbox').fill('파도꼬리');
  await page.getByTestId('place-row').first().click();

  await page.getByRole('button', { name: 'Show on the map' }).click();

  await expect(page.getByRole('region', { name: '파도꼬리' })).toBeVisible();
  await expect(page.getByRole('button', { name: '파도꼬리, Café' })).toBeInViewport();
});

test('a saved place is listed in My', async ({ page, user }) => {
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Added to saved places')).toBeVisible();
  await page.goto('/my');
  await page.getByRole('button', { name: 'Saved places' }).click();

  await expect(page.getByTestId('place-row')).toContainText('마루 카페');
});

test('after a restart offline, the last view and a viewed place come from the cache', async ({
  page,
  user,
  setClock,
}) => {
  await setClock('2027-01-13T14:00:00+09:00');
  await openApp(page, user, '/map');
  await getCafeMarker(page).click();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('Free parking')).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('statusChanges'));

  // The app's own files stay reachable, as they are on a phone; only the API goes away.
  await page.route('**/api/**', (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await setClock('2027-01-13T16:00:00+09:00');
  await page.goto('/map');

  await expect(page.getByText("You're offline. Updates are paused.")).toBeVisible();
  await getCafeMarker(page).click();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText('Free parking')).toBeVisible();
  await expect(page.getByText('On break · reopens 17:00')).toBeVisible();
});

test('search resumes when the connection returns', async ({ page, user }) => {
  await openApp(page, user, '/map');
  await page.getByRole('button', { name: 'Search places' }).click();
  await setOffline(page);
  await page.getByRole('searchbox').fill('한낮식탁');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByTestId('place-row')).toContainText('한낮식탁');
});
