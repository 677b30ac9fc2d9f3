import {
  createNickname,
  expect,
  failRequests,
  getDemoUser,
  openApp,
  stallRequests,
  test,
} from '../support';
import { createDog } from '../support/care';
import { demoPlaceIds } from '../support/map';

test('dogs and care team', async ({ page, t, capture }) => {
  await openApp(page, await getDemoUser(), '/dogs');
  const dogCard = page.getByRole('button', { name: /^코코/ });
  await expect(dogCard).toBeVisible();
  await capture('dogs');

  await dogCard.click();
  await capture('dog-detail');

  await expect(page.getByTestId('invite-code')).toBeVisible();
  await page.getByText(t('dogs.delete.action')).scrollIntoViewIfNeeded();
  await capture('dog-invite');

  await page.getByRole('button', { name: t('dogs.invite.revoke') }).click();
  await capture('dog-invite-revoke');

  await page.getByRole('button', { name: t('dogs.invite.keep') }).click();
  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture('dog-editor');
});

test('dog states', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/dogs');
  await expect(page.getByText(t('dogs.empty.title'))).toBeVisible();
  await capture('dogs-empty');

  await stallRequests(page, '/dogs');
  await openApp(page, user, '/dogs');
  await expect(page.getByRole('heading', { name: t('dogs.title') })).toBeVisible();
  await capture('dogs-loading');

  await failRequests(page, '/dogs');
  await openApp(page, user, '/dogs');
  await expect(page.getByText(t('dogs.loadFailed')).last()).toBeVisible();
  await capture('dogs-error');
});

test('joining with a wrong code', async ({ page, user, t, capture }) => {
  await openApp(page, user, '/join/AAAAAA');
  await page.getByRole('button', { name: t('dogs.join.submit'), exact: true }).click();
  await expect(page.getByText(t('dogs.apiErrors.invite_not_found'))).toBeVisible();
  await capture('care-team-join');
});

test('onboarding steps', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn.start') }).click();
  await page.getByRole('textbox', { name: t('auth.nickname.label') }).fill(createNickname());
  await page.getByRole('button', { name: t('common.next') }).click();
  await page.getByRole('button', { name: t('common.skip') }).click();
  await page.getByRole('textbox').fill('성수');
  await expect(page.getByRole('button', { name: /성수|Seongsu/ }).first()).toBeVisible();
  await capture('onboarding-home-area');

  await page.getByRole('button', { name: t('common.skip') }).click();
  await capture('onboarding-first-dog');
});

test.describe('location denied', () => {
  test.use({ permissions: [] });

  test('home area', async ({ page, t, capture }) => {
    await openApp(page, await getDemoUser(), '/home-area');
    await expect(page.getByText(t('homeArea.privacy'))).toBeVisible();
    await capture('home-area-location-denied');
  });
});

test('admission and visits', async ({ page, user, t, capture }) => {
  await createDog(user, { name: '코코', weightKg: 4.2 });
  await createDog(user, { name: '루비', weightKg: 27 });
  await createDog(user, { name: '별', size: 'medium' });
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await page.getByRole('button', { name: t('visits.action'), exact: true }).click();
  await capture('place-visit');

  await page.getByRole('button', { name: t('common.close') }).click();
  for (const [name, screenshotName] of [
    ['루비', 'admission-refused'],
    ['별', 'admission-needs-weight'],
  ] as const) {
    await page.getByRole('button', { name: t('dogs.switcher.open') }).click();
    await page.getByRole('radio', { name }).click();
    await capture(screenshotName);
  }
});
