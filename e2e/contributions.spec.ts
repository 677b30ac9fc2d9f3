import type { Page } from '@playwright/test';

import { createUser, expect, openApp, setOffline, test } from './support';
import {
  addPhotos,
  chooseOption,
  createPlace,
  PHOTO_PATH,
  pressButton,
} from './support/contributions';
import { getCafeMarker } from './support/map';

// In 성수동2가, over 200 m from every seeded place.
const EMPTY_POINT = { latitude: 37.5375, longitude: 127.06 };

async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

test.describe('on an empty part of the map', () => {
  test.use({ geolocation: EMPTY_POINT });

  test('acceptance check 1: a tapped point becomes a pending report', async ({ page, user }) => {
    const centeredView = page.waitForResponse(/\/places\?.*bbox=127\.0/);
    await openApp(page, user, '/map');
    await centeredView;

    await page.getByTestId('map').tap();
    await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(/서울특별시/);
    await fillField(page, 'Name', '새싹 멍카페');
    await pressButton(page, 'Save');

    await expect(page.getByRole('heading', { name: '새싹 멍카페' })).toBeVisible();
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await expect(page.getByText('Report', { exact: true })).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: '새싹 멍카페, Café' })).toBeVisible();
  });
});

test('acceptance check 4: the large, indoor filter lists only those reviews', async ({
  page,
  user,
}) => {
  const placeId = await createPlace();
  for (const dogSize of ['large', 'small'] as const) {
    for (const space of ['indoor', 'outdoor'] as const) {
      const text = `A ${dogSize} dog, seated ${space}s`;
      const body = { placeId, rating: 4, dogSize, space, leashRequired: true, text };
      await (await createUser()).api.POST('/reviews', { body });
    }
  }
  await openApp(page, user, `/places/${placeId}`);
  await pressButton(page, 'See all reviews');
  const reviews = page.getByTestId('review').filter({ visible: true });
  await expect(reviews).toHaveCount(4);

  for (const name of ['Size', 'Large dog', 'Space', 'Indoor']) await pressButton(page, name);

  await expect(reviews).toHaveText([/A large dog, seated indoors/]);
});

test('acceptance check 5: a one-liner is anonymous and deletable', async ({
  page,
  otherPage,
  user,
}) => {
  const placePath = `/places/${await createPlace()}`;
  await openApp(page, user, placePath);
  await pressButton(page, 'Leave a one-liner');
  await fillField(page, 'Your tip', 'Quiet on weekday mornings');
  await pressButton(page, 'Post anonymously');
  await expect(page.getByTestId('one-liner')).toContainText('Yours');

  await openApp(otherPage, await createUser(), placePath);
  await expect(otherPage.getByTestId('one-liner')).toContainText(
    /Quiet on weekday mornings.*Anonymous/,
  );
  await expect(otherPage.getByText(user.nickname)).toHaveCount(0);

  await pressButton(page, 'One-liner options');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this one-liner?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByTestId('one-liner')).toHaveCount(0);
});

test('acceptance check 11: 50 won is refused and 15,000 updates the median', async ({
  page,
  user,
}) => {
  const placeId = await createPlace({ category: 'pharmacy' });
  const pack = { medicine: 'Heartgard', weightBand: '10–20', quantity: 1 } as const;
  await (
    await createUser()
  ).api.POST('/medicine-prices', {
    body: { placeId, ...pack, priceKrw: 11_000, prescription: false },
  });
  await openApp(page, user, `/places/${placeId}`);
  await expect(page.getByText('1 price · median paid ₩11,000')).toBeVisible();

  await pressButton(page, 'Add a price');
  await fillField(page, 'Medicine name', 'heart gard');
  await chooseOption(page, '10–20 kg');
  await chooseOption(page, 'No');
  await fillField(page, 'Total price', '50');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a price from ₩100 to ₩2,000,000')).toBeVisible();
  await fillField(page, 'Total price', '15,000');
  await pressButton(page, 'Save');

  await expect(page.getByText('2 prices · median paid ₩13,000')).toBeVisible();
});

test('acceptance check 12: a walk pin is neither a place nor a search result', async ({
  page,
  user,
}) => {
  const findPlaces = async (): Promise<unknown[]> => [
    (await user.api.GET('/places', { params: { query: { bbox: '127,37.5,127.1,37.6' } } })).data,
    (await user.api.GET('/search', { params: { query: { q: '성수' } } })).data,
  ];
  const placesBefore = await findPlaces();
  await openApp(page, user, '/map');
  await getCafeMarker(page).hover();

  await pressButton(page, 'Drop a walk pin');
  await pressButton(page, 'Use this location');

  await expect(page.getByRole('button', { name: /^Walk pin,/ })).toHaveCount(1);
  expect(await findPlaces()).toEqual(placesBefore);
  await pressButton(page, 'Search places');
  await page.getByRole('searchbox').fill('Walk pin');
  await expect(page.getByText('No places found. Register one?')).toBeVisible();
});

test('an empty search leads to a registration with that name', async ({ page, user }) => {
  await openApp(page, user, '/map');
  await pressButton(page, 'Search places');
  await page.getByRole('searchbox').fill('뭉게뭉게 제과점');

  await pressButton(page, 'Register place');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('뭉게뭉게 제과점');
});

test('the third confirmation makes a report active', async ({ page, user }) => {
  const placeId = await createPlace();
  for (const { api } of [await createUser(), await createUser()]) {
    await api.POST('/places/{place_id}/confirm', { params: { path: { place_id: placeId } } });
  }
  await openApp(page, user, `/places/${placeId}`);

  await pressButton(page, 'Confirm this place');

  await expect(page.getByRole('button', { name: 'Confirmed today' })).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
});

test('a review with a photo survives going offline', async ({ page, user }) => {
  await openApp(page, user, `/places/${await createPlace()}`);
  await pressButton(page, 'Write review');
  await pressButton(page, /^4 /);
  for (const name of ['Large dog', 'Indoor', 'Yes']) await chooseOption(page, name);
  await fillField(page, 'Review', 'Plenty of room for a big dog.');
  const upload = page.waitForResponse(/\/media$/);
  await addPhotos(page, [PHOTO_PATH]);
  await upload;
  await expect(page.getByText(/Uploading photos/)).toHaveCount(0);

  await setOffline(page);
  await pressButton(page, 'Post review');
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();
  await setOffline(page, false);
  await pressButton(page, 'Post review');

  await expect(page.getByRole('heading', { name: 'Reviews (1)' })).toBeVisible();
  await pressButton(page, 'View photo 1');
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 1024);
});

test('an edited retry after a lost response saves one one-liner', async ({ page, user }) => {
  await openApp(page, user, `/places/${await createPlace()}`);
  await pressButton(page, 'Leave a one-liner');
  await fillField(page, 'Your tip', 'Bring a blanket');
  await page.route(
    /\/api\/oneliners$/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Post anonymously');
  await expect(page.getByText(/Couldn't reach the server/)).toBeVisible();
  await fillField(page, 'Your tip', 'Bring a warm blanket');
  await pressButton(page, 'Post anonymously');

  await expect(page.getByTestId('one-liner')).toHaveText([/Bring a warm blanket/]);
});
