import kebabCase from 'lodash/kebabCase';

import {
  expect,
  failRequests,
  getDemoUser,
  openApp,
  setOffline,
  stallRequests,
  stubResponses,
  test,
} from '../support';
import { createDog } from '../support/care';
import { demoPlaceIds, getCafeMarker, openCafePopup, panMap } from '../support/map';

test.beforeEach(({ setClock }) => setClock('2027-01-13T13:00:00+09:00'));

test('map', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/map');
  await expect(getCafeMarker(page)).toBeInViewport();
  await capture('map');

  await page.getByRole('button', { name: t('map.filters.size') }).click();
  await capture('map-size-filter');

  await page.getByRole('button', { name: t('map.filters.sizeOptions.small') }).click();
  await page.getByRole('checkbox', { name: t('map.filters.openNow') }).click();
  await capture('map-filtered');

  await page.getByRole('button', { name: new RegExp(`^${t('map.list')}`) }).click();
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await capture('map-list');
});

test('map popup', async ({ page, capture }) => {
  await openApp(page, await getDemoUser(), '/map');
  await openCafePopup(page);
  await capture('map-popup');
});

test('map for a large dog', async ({ page, user, capture }) => {
  await createDog(user, { name: '루비', weightKg: 27 });
  await openApp(page, user, '/map');
  await openCafePopup(page);
  await capture('map-popup-refused');
});

test('places at one spot', async ({ page, user, t, capture }) => {
  const { data } = await user.api.GET('/search', { params: { query: { q: '성수 카페' } } });
  const places = data!.items.slice(0, 2).map((place) => ({ ...place, lat: 37.5444, lon: 127.044 }));
  await stubResponses(page, '/places', { places, clusters: [] });
  await openApp(page, user, '/map');
  await page.getByRole('button', { name: t('map.sameSpot', { count: 2 }) }).click();
  await expect(page.getByTestId('place-row')).toHaveCount(2);
  await capture('map-same-spot');
});

test('map states', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/map');
  await expect(getCafeMarker(page)).toBeInViewport();
  await setOffline(page);
  await capture('map-offline');

  await setOffline(page, false);
  await failRequests(page, '/places');
  await panMap(page, 40, 40);
  await expect(page.getByText(t('map.loadFailed'))).toBeVisible();
  await capture('map-error');

  await stubResponses(page, '/places', { places: [], clusters: [] });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('map-empty');

  await failRequests(page, '/places/nearest');
  await page.getByRole('button', { name: new RegExp(`^${t('map.list')}`) }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('map-list-error');

  await stubResponses(page, '/places/nearest', { items: [], nextCursor: null });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('map-list-empty');
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('map of Seoul', async ({ page, user, t, capture }) => {
    await openApp(page, user, '/map');
    const listButton = page.getByRole('button', { name: new RegExp(`^${t('map.list')} \\d`) });
    await expect(listButton).toBeVisible();
    await capture('map-location-denied');

    await panMap(page, -120, -60);
    await page.mouse.wheel(0, 1500);
    await page.waitForTimeout(1500);
    await capture('map-clusters');

    await listButton.click();
    await expect(page.getByTestId('place-row').first()).toBeVisible();
    await capture('map-list-location-denied');
  });
});

test('search', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/map');
  await page.getByRole('button', { name: t('search.label') }).click();
  await capture('search-first-use');

  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('성수 카페');
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await capture('search-results');

  await page.getByTestId('place-row').nth(1).click();
  await expect(page.getByRole('button', { name: t('places.actions.copyAddress') })).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();
  await searchBox.clear();
  await capture('search-recent');

  await searchBox.fill('없는가게이름');
  await expect(page.getByText(t('search.empty'))).toBeVisible();
  await capture('search-empty');

  await failRequests(page, '/search');
  await searchBox.fill('강남역');
  await expect(page.getByText(t('search.failed'))).toBeVisible();
  await capture('search-error');

  await setOffline(page);
  await searchBox.fill('한낮식탁');
  await expect(page.getByText(t('components.offlineDescription'))).toBeVisible();
  await capture('search-offline');
});

test('place detail', async ({ page, t, capture }) => {
  const user = await getDemoUser();
  for (const [name, placeId] of Object.entries(demoPlaceIds)) {
    await openApp(page, user, `/places/${placeId}`);
    await expect(page.getByRole('button', { name: t('places.actions.copyAddress') })).toBeVisible();
    if (name === 'restaurant') await page.getByRole('button', { expanded: false }).first().click();
    await capture(`place-${kebabCase(name)}`);
  }
});

test('place on its break, offline', async ({ page, t, capture, setClock }) => {
  await setClock('2027-01-13T16:00:00+09:00');
  await openApp(page, await getDemoUser(), `/places/${demoPlaceIds.cafe}`);
  await expect(
    page.getByText(t('places.admission.allowedWhenOpen', { name: '코코' })),
  ).toBeVisible();
  await setOffline(page);
  await capture('place-break-offline');
});

test('place detail states', async ({ page, user, t, capture }) => {
  await stallRequests(page, '/places/{place_id}');
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('place-loading');

  await failRequests(page, '/places/{place_id}');
  await page.reload();
  await expect(page.getByText(t('places.loadFailed'))).toBeVisible();
  await capture('place-error');
});

test('saved places', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/saved-places');
  await expect(page.getByText(t('places.saved.empty'))).toBeVisible();
  await capture('saved-places-empty');

  for (const placeId of Object.values(demoPlaceIds)) {
    await user.api.PUT('/me/saved-places/{place_id}', { params: { path: { place_id: placeId } } });
  }
  await openApp(page, user, '/saved-places');
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await capture('saved-places');
});
