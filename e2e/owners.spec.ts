import type { Page } from '@playwright/test';

import { createUser, expect, openApp, test, type TestUser } from './support';
import {
  decideWithReason,
  openAdminBrowser,
  openClaim,
  signInAsModerator,
  submitClaim,
} from './support/admin';
import { createPlace, PHOTO_PATH, pressButton } from './support/contributions';

let adminPage: Page;

test.beforeEach(async ({ browser }) => {
  adminPage = await openAdminBrowser(browser);
  await signInAsModerator(adminPage);
});

test.afterEach(() => adminPage.context().close());

/** The document is the first photo field of both claim forms. */
async function addDocument(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  const fileChooser = page.waitForEvent('filechooser');
  const upload = page.waitForResponse((response) => response.url().endsWith('/media'));
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await upload;
}

async function approveClaim(user: TestUser): Promise<void> {
  const claim = await openClaim(adminPage, user);
  await expect(claim.getByAltText('Business document')).not.toHaveJSProperty('naturalWidth', 0);
  await claim.getByRole('button', { name: 'Approve' }).click();
  await expect(adminPage.getByRole('status')).toContainText('Claim approved');
}

async function postReview(placeId: string, text: string): Promise<TestUser> {
  const author = await createUser();
  await author.api.POST('/reviews', {
    body: { placeId, text, rating: 4, dogSize: 'small', space: 'indoor', leashRequired: true },
  });
  return author;
}

test('acceptance check 10: an approved owner gets the blue check and replies to a review', async ({
  page,
  otherPage,
  user,
}) => {
  const placeId = await createPlace();
  const guardian = await postReview(placeId, 'They brought a water bowl.');
  await openApp(page, user, `/places/${placeId}`);
  await pressButton(page, /Claim as owner/);
  await addDocument(page);
  await pressButton(page, 'Send claim');
  await expect(page.getByText('We are checking your document')).toBeVisible();
  await expect(page.getByLabel('Verified owner')).toHaveCount(0);

  await approveClaim(user);

  await openApp(page, user, '/shops');
  await pressButton(page, /Verified/);
  await pressButton(page, /Manage reviews/);
  await pressButton(page, 'Reply');
  await page.getByLabel('Your reply').fill('Come again soon!');
  await pressButton(page, 'Post reply');
  await expect(page.getByRole('button', { name: 'Edit reply' })).toBeVisible();

  await openApp(otherPage, guardian, `/places/${placeId}`);
  await expect(otherPage.getByLabel('Verified owner')).toBeVisible();
  await expect(otherPage.getByText('Come again soon!')).toBeVisible();
});

test('a rejected owner reads the reason and claims again', async ({ page, user }) => {
  const placeId = await createPlace();
  await submitClaim(user, placeId);
  await decideWithReason(await openClaim(adminPage, user), 'The address is not legible.');

  await openApp(page, user, `/shops/${placeId}`);
  await expect(page.getByText('The address is not legible.')).toBeVisible();
  await pressButton(page, 'Claim again');
  await addDocument(page);
  await pressButton(page, 'Send claim');

  await expect(page.getByText('We are checking your document')).toBeVisible();
});

test('an owner registers a shop and claims it in one form', async ({ page, user }) => {
  await openApp(page, user, '/shops');
  await pressButton(page, /Register a new shop/);
  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByLabel('Name', { exact: true }).fill('새로 연 가게');
  await addDocument(page);
  await pressButton(page, 'Register and claim');

  await expect(page.getByText('We are checking your document')).toBeVisible();
  await expect(await openClaim(adminPage, user)).toContainText('새로 연 가게');
});

test('a shop that stops admitting dogs tells guardians so', async ({ page, user }) => {
  const placeId = await createPlace();
  await submitClaim(user, placeId);
  await approveClaim(user);

  await openApp(page, user, `/shops/${placeId}`);
  await pressButton(page, /Edit shop/);
  await page.getByRole('switch', { name: 'We no longer admit dogs' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Shop updated')).toBeVisible();

  const { data } = await user.api.GET('/places/{place_id}', {
    params: { path: { place_id: placeId } },
  });
  expect(data).toMatchObject({ allowsSmall: false, allowsMedium: false, allowsLarge: false });
});

test("a guardian's two openings of a place are one view in the report", async ({
  page,
  otherPage,
  user,
}) => {
  const placeId = await createPlace();
  await submitClaim(user, placeId);
  await approveClaim(user);
  await openApp(otherPage, await createUser(), `/places/${placeId}`);
  await otherPage.waitForFunction(() => localStorage.getItem('placeViews'));
  await otherPage.reload();
  await otherPage.getByLabel('Verified owner').waitFor();

  await openApp(page, user, `/shops/${placeId}`);

  await expect(page.getByRole('radio', { name: /^Views 1, 1 more/ })).toBeVisible();
});

test('a review that the owner flags and a moderator hides leaves the list', async ({
  page,
  user,
}) => {
  const placeId = await createPlace();
  await submitClaim(user, placeId);
  await approveClaim(user);
  const author = await postReview(placeId, 'Buy cheap leashes at my store.');
  await openApp(page, user, `/shops/${placeId}/reviews`);
  await pressButton(page, 'Review options');
  await pressButton(page, 'Report');
  await pressButton(page, 'Advertising or spam');
  await expect(page.getByText('A moderator will take a look')).toBeVisible();

  await adminPage.goto('/admin/queues/flagged-content');
  const item = adminPage.getByRole('article').filter({ hasText: author.nickname });
  await decideWithReason(item, 'Advertising');

  await page.reload();
  await expect(page.getByText('No reviews yet')).toBeVisible();
});
