import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, type Language } from '@/locales/createI18n';

import { setBrowserClock } from './browserClock';
import { enlargeText } from './largeText';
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
  /** Writes screenshots/<language>-<width>/<name>.png, and at 320 pt a copy with 130% text. */
  capture: (name: string, targetPage?: Page) => Promise<void>;
};

const ANIMATION_DURATION_MS = 600;
const LARGE_TEXT_VIEWPORT_WIDTH = 320;

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path, style: '[data-testid="demo-logins"] { display: none }' });
}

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
    const outputDirectory = `screenshots/${locale}-${viewport?.width}`;
    await provide(async (name, targetPage = page) => {
      await saveScreenshot(targetPage, `${outputDirectory}/${name}.png`);
      if (viewport?.width !== LARGE_TEXT_VIEWPORT_WIDTH) return;
      const styleElement = await enlargeText(targetPage);
      await saveScreenshot(targetPage, `${outputDirectory}-large-text/${name}.png`);
      await styleElement.evaluate((element) => element.remove());
    });
  },
});

export { expect };
