import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, failRequests, getDemoUser, openApp, stallRequests, test } from '../support';
import { createDog } from '../support/care';
import { demoPlaceIds } from '../support/map';
import { recordPastVisits } from '../support/visits';

const LONG_PLACE_NAME =
  '햇살 가득한 정원이 있는 반려견 동반 브런치 카페 앤 베이커리 성수 서울숲 본점';

async function saveSharedImage(page: Page, path: string): Promise<void> {
  const image = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
  const response = await fetch((await image.getAttribute('src'))!);
  await writeFile(path, new Uint8Array(await response.arrayBuffer()));
}

test('photo cards', async ({ page, t, capture, locale, viewport }) => {
  await openApp(page, await getDemoUser(), '/photo-cards');
  const legendRow = page.getByRole('button', { name: t('photoCards.titles.local_legend') }).first();
  await expect(legendRow).toBeVisible();
  await capture('photo-cards');

  await legendRow.click();
  await expect(page.getByRole('button', { name: t('photoCards.share') })).toBeEnabled();
  await capture('photo-card-legend');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: '마루 카페' }).click();
  await expect(page.getByRole('button', { name: t('photoCards.share') })).toBeEnabled();
  await capture('photo-card');

  await page.getByRole('button', { name: t('photoCards.share') }).click();
  await saveSharedImage(page, `screenshots/${locale}-${viewport?.width}/photo-card-export.png`);
});

test('photo card with long names and no photo', async ({ page, user, t, capture }) => {
  const dogId = await createDog(user, { name: '프린세스 알렉산드라 폰 몽실몽실 3세' });
  const { data: place } = await user.api.POST('/places', {
    body: { name: LONG_PLACE_NAME, category: 'cafe', lat: 37.545, lon: 127.045 },
  });
  await recordPastVisits(user, { dogId, placeId: place!.id }, 1);
  await openApp(page, user, `/photo-cards/${dogId}/${place!.id}`);
  await expect(page.getByRole('button', { name: t('photoCards.share') })).toBeEnabled();
  await capture('photo-card-long-names');
});

test('title celebration', async ({ page, user, t, capture }) => {
  await recordPastVisits(user, { dogId: await createDog(user), placeId: demoPlaceIds.cafe }, 2);
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await page.getByRole('button', { name: t('visits.action'), exact: true }).click();
  await page.getByRole('button', { name: t('visits.submit') }).click();
  await expect(page.getByText(t('photoCards.titles.regular'))).toBeVisible();
  await capture('title-celebration');
});

test('photo card states', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/photo-cards');
  await expect(page.getByText(t('photoCards.empty'))).toBeVisible();
  await capture('photo-cards-empty');

  await failRequests(page, '/photo-cards');
  await openApp(page, user, '/photo-cards');
  await expect(page.getByText(t('photoCards.listLoadFailed'))).toBeVisible();
  await capture('photo-cards-error');

  const cardPath = `/photo-cards/${user.id}/${demoPlaceIds.cafe}`;
  await stallRequests(page, '/photo-cards/{dog_id}/{place_id}');
  await openApp(page, user, cardPath);
  await expect(page.getByRole('heading', { name: t('photoCards.title') })).toBeVisible();
  await capture('photo-card-loading');

  await failRequests(page, '/photo-cards/{dog_id}/{place_id}');
  await openApp(page, user, cardPath);
  await expect(page.getByText(t('photoCards.loadFailed'))).toBeVisible();
  await capture('photo-card-error');
});
