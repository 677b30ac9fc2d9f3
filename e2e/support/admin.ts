import { readFile } from 'node:fs/promises';

import type { Browser, Locator, Page } from '@playwright/test';

import { PHOTO_PATH } from './contributions';
import { settings } from './settings';
import type { TestUser } from './users';

// The demo moderator of server/dev/seeds/owners.py.
const USERNAME = 'moderator';
const PASSWORD = 'sallang-demo-password';

/** Opens the admin view's sign-in page in a desktop browser. */
export async function openAdminBrowser(browser: Browser): Promise<Page> {
  const context = await browser.newContext({
    baseURL: settings.apiUrl,
    viewport: { width: 1280, height: 860 },
    deviceScaleFactor: 1,
    isMobile: false,
    hasTouch: false,
  });
  const page = await context.newPage();
  await page.goto('/admin');
  return page;
}

/** Signs in with the keyboard alone. */
export async function signInAsModerator(page: Page, password = PASSWORD): Promise<void> {
  await page.locator('[name=username]').fill(USERNAME);
  await page.keyboard.press('Tab');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
  await page.locator('nav, [role=alert]').first().waitFor();
}

export async function openClaim(page: Page, user: TestUser): Promise<Locator> {
  await page.goto('/admin/queues/owner-claims');
  return page.getByRole('article').filter({ hasText: user.nickname });
}

/** Submits the form of an item's action that needs a reason, with the keyboard alone. */
export async function decideWithReason(item: Locator, reason: string): Promise<void> {
  const { keyboard } = item.page();
  await item.locator('summary').first().press('Enter');
  await keyboard.press('Tab');
  await keyboard.insertText(reason);
  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await item.page().getByRole('status').waitFor();
}

export async function submitClaim(user: TestUser, placeId: string): Promise<void> {
  const body = new FormData();
  body.set('file', new Blob([await readFile(PHOTO_PATH)]), 'document.png');
  body.set('purpose', 'claim_document');
  const { data } = await user.api.POST('/media', { body: body as never });
  await user.api.POST('/owner-claims', { body: { placeId, documentUrl: data!.url } });
}
