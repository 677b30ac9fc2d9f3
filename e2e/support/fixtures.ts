import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, type Language } from '@/locales/createI18n';

import { setBrowserClock } from './browserClock';
import { callDevRoute, createUser, type TestUser } from './users';

type Fixtures = {
  /** A new account. */
  user: TestUser;
  /** A second phone, with storage of its own. */
  otherPage: Page;
  /** Sets the server's and both phones' clocks, which keep running, until the test ends. */
  setClock: (isoTime: string) => Promise<void>;
  /** The app's text in the project's language. */
  t: TFunction;
  /** Writes screenshots/<language>-<width>/<name>.png. */
  capture: (name: string, targetPage?: Page) => Promise<void>;
};

const ANIMATION_DURATION_MS = 600;

// Playwright passes a callback that is conventionally named `use`, which ESLint takes for a hook.
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  user: async ({}, provide) => provide(await createUser()),

  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },

  setClock: async ({ browser, context: _context }, provide) => {
    await provide(async (isoTime) => {
      await callDevRoute('PUT', '/dev/clock', { currentTime: isoTime });
      await Promise.all(browser.contexts().map((context) => setBrowserClock(context, isoTime)));
    });
    await callDevRoute('PUT', '/dev/clock', { currentTime: null });
  },

  t: async ({ locale }, provide) => provide(createI18n(locale as Language).t),

  capture: async ({ page, locale, viewport }, provide) => {
    await provide(async (name, targetPage = page) => {
      await targetPage.waitForTimeout(ANIMATION_DURATION_MS);
      await targetPage.screenshot({
        path: `screenshots/${locale}-${viewport?.width}/${name}.png`,
        style: '[data-testid="demo-logins"] { display: none }',
      });
    });
  },
});

export { expect };
