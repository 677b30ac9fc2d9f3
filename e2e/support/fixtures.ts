import { test as baseTest, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import * as en from '@/locales/en';
import * as ko from '@/locales/ko';
import { appendParticle, particlePairs } from '@/utils/koreanParticles';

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

  t: async ({ locale }, provide) => {
    const i18n = createInstance();
    const t = await i18n.init({
      lng: locale,
      resources: { ko: { translation: { ...ko } }, en: { translation: { ...en } } },
      interpolation: { escapeValue: false },
    });
    for (const pair of particlePairs) {
      i18n.services.formatter?.add(pair, (word: string) => appendParticle(word, pair));
    }
    await provide(t);
  },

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
