import type { Locator } from '@playwright/test';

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
import {
  addPhotos,
  chooseOption,
  createPlace,
  PHOTO_PATH,
  pressButton,
} from '../support/contributions';
import { demoPlaceIds, getCafeMarker } from '../support/map';

const CAFE_PATH = `/places/${demoPlaceIds.cafe}`;
const PHARMACY_PATH = `/places/${demoPlaceIds.pharmacy}`;

function scrollToTop(locator: Locator): Promise<void> {
  return locator.last().evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('register place', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/map');
  await expect(getCafeMarker(page)).toBeInViewport();
  await pressButton(page, t('search.label'));
  await page.getByRole('searchbox').fill('뭉게뭉게');
  await pressButton(page, t('placeReports.register.fromSearch'));
  await capture('register');

  const { data } = await user.api.GET('/search', { params: { query: { q: '마루 카페' } } });
  await stubResponses(page, '/similar-places', { items: data!.items.slice(0, 1) });
  await page.getByRole('textbox', { name: t('placeForm.name') }).fill('마루');
  await expect(page.getByText(t('placeReports.register.similarTitle'))).toBeVisible();
  await capture('register-similar');

  await page.getByRole('textbox', { name: t('placeForm.weightLimit') }).fill('10');
  await scrollToTop(page.getByRole('heading', { name: t('placeForm.cards.admission') }));
  await capture('register-admission');

  await pressButton(page, t('placeForm.hours.add'));
  await page.getByRole('checkbox', { name: t('placeForm.hours.hasBreak') }).click();
  await page.getByRole('checkbox', { name: t('places.hours.weekdays.mon') }).click();
  await scrollToTop(page.getByRole('heading', { name: t('placeForm.cards.hours') }));
  await capture('register-hours');

  await pressButton(page, t('placeForm.hours.closures'));
  await page.getByRole('checkbox', { name: t('places.hours.weeks.2') }).click();
  await capture('register-closures');

  await pressButton(page, t('common.done'));
  await addPhotos(
    page,
    [PHOTO_PATH, 'package.json'],
    [t('media.addPhoto'), t('media.sources.library')],
  );
  await scrollToTop(page.getByText(t('media.uploadFailed')));
  await capture('register-photo-error');
});

test('register place outside Korea', async ({ page, user, t, capture }) => {
  await page.context().setGeolocation({ latitude: 36, longitude: 125 });
  await openApp(page, user, '/map');
  await page.waitForResponse(/bbox=12[45]/);
  await page.touchscreen.tap(200, 400);
  await expect(page.getByText(t('homeArea.apiErrors.outside_korea'))).toBeVisible();
  await capture('register-outside-korea');
});

test('error report', async ({ page, user, t, capture }) => {
  await openApp(page, user, CAFE_PATH);
  await scrollToTop(page.getByRole('heading', { name: t('oneLiners.title') }));
  await capture('place-one-liners');

  await pressButton(page, t('placeReports.errorReport.title'));
  await capture('error-report-menu');

  await pressButton(page, t('placeReports.fields.location'));
  await capture('error-report-pin');
});

test('reviews', async ({ page, user, t, capture }) => {
  await openApp(page, user, CAFE_PATH);
  await expect(page.getByTestId('review')).toHaveCount(3);
  await scrollToTop(page.getByRole('button', { name: t('reviews.filters.space') }));
  await capture('place-reviews');

  await pressButton(page, t('reviews.showAll'));
  await capture('reviews');

  await pressButton(page, t('reviews.filters.dogSize'));
  await capture('reviews-filter');

  await pressButton(page, t('reviews.dogSizes.large'));
  await capture('reviews-empty');

  await failRequests(page, '/places/{place_id}/reviews');
  await openApp(page, user, `${CAFE_PATH}/reviews`);
  await expect(page.getByText(t('reviews.loadFailed'))).toBeVisible();
  await capture('reviews-error');

  await stallRequests(page, '/places/{place_id}/reviews');
  await openApp(page, user, `${CAFE_PATH}/reviews`);
  await expect(page.getByRole('heading', { name: '마루 카페' })).toBeVisible();
  await capture('reviews-loading');
});

test('review editor', async ({ page, user, t, capture }) => {
  await openApp(page, user, `/places/${await createPlace({ name: '꼬리 카페' })}`);
  await pressButton(page, t('reviews.write'));
  await pressButton(page, t('reviews.form.post'));
  await capture('review-editor-errors');

  await pressButton(page, t('components.rating', { rating: 4 }));
  for (const name of [t('reviews.dogSizes.small'), t('reviews.spaces.indoor'), t('common.yes')]) {
    await chooseOption(page, name);
  }
  await page.getByRole('textbox').fill('물그릇을 먼저 챙겨 주셔서 편하게 쉬었어요.');
  await scrollToTop(page.getByText('꼬리 카페'));
  await capture('review-editor');

  await addPhotos(
    page,
    [PHOTO_PATH, PHOTO_PATH],
    [t('media.addPhoto'), t('media.sources.library')],
  );
  await capture('review-editor-photos');

  await pressButton(page, t('reviews.form.post'));
  await pressButton(page, t('media.viewPhoto', { number: 2 }));
  await capture('photo-viewer');
});

test('photo permission denied', async ({ page, user, t, capture }) => {
  await openApp(page, user, CAFE_PATH);
  await page.evaluate(() => localStorage.setItem('dev.photoPermission', 'denied'));
  await pressButton(page, t('reviews.write'));
  await scrollToTop(page.getByText(t('media.deniedHints.all')));
  await capture('review-editor-denied');
});

test('one-liner editor', async ({ page, user, t, capture }) => {
  await openApp(page, user, CAFE_PATH);
  await pressButton(page, t('oneLiners.write'));
  await page.getByRole('textbox').fill('평일 오전엔 테라스가 한산해요');
  await setOffline(page);
  await pressButton(page, t('oneLiners.post'));
  await capture('one-liner-editor-offline');
});

test('medicine prices', async ({ page, user, t, capture }) => {
  await openApp(page, user, PHARMACY_PATH);
  await scrollToTop(page.getByRole('heading', { name: t('medicinePrices.title') }));
  await capture('place-medicine-prices');

  await pressButton(page, t('medicinePrices.add'));
  await capture('medicine-price-editor');

  await page.getByRole('textbox', { name: t('medicinePrices.form.price') }).fill('50');
  await pressButton(page, t('common.save'));
  await scrollToTop(page.getByRole('heading', { name: t('medicinePrices.form.priceTitle') }));
  await capture('medicine-price-editor-errors');

  await openApp(page, user, PHARMACY_PATH);
  await page.getByText('하트가드 플러스').first().click();
  await expect(page.getByTestId('pharmacy-price')).toHaveCount(2);
  await capture('medicine-prices');

  await failRequests(page, '/places/{place_id}/medicine-prices');
  await openApp(page, user, PHARMACY_PATH);
  await page.getByText('하트가드 플러스').first().click();
  await scrollToTop(page.getByText(t('medicinePrices.loadFailed')));
  await capture('medicine-prices-error');

  await openApp(
    page,
    user,
    `/places/${await createPlace({ name: '꼬리 약국', category: 'pharmacy' })}`,
  );
  await scrollToTop(page.getByRole('heading', { name: t('medicinePrices.title') }));
  await capture('place-contributions-empty');
});

test('walk pins', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/map');
  const marker = page.getByRole('button', { name: t('walkPins.marker', { date: '' }).trim() });
  await marker.hover();
  await pressButton(page, t('walkPins.drop'));
  await capture('point-picker');

  await pressButton(page, t('common.close'));
  await marker.click();
  await capture('walk-pin-sheet');
});
