import { defineConfig } from '@playwright/test';

import { findChromium, settings } from './e2e/support/settings';

const DROP_DATABASE_COMMAND =
  'uv run --directory server python -c "import os; from dev.database import drop_database; ' +
  `drop_database(os.environ['DATABASE_URL'])"`;

const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  // The flows share the dev server's clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: `http://127.0.0.1:${settings.webPort}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // Not Asia/Seoul, so that any use of the device's time zone shows.
    timezoneId: 'Europe/London',
    geolocation: { latitude: 37.5444, longitude: 127.044 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/screenshots/**', use: { locale: 'en' } },
    ...['ko', 'en'].flatMap((locale) =>
      SCREENSHOT_VIEWPORTS.map((viewport) => ({
        name: `screenshots-${locale}-${viewport.width}`,
        testDir: 'e2e/screenshots',
        use: { locale, viewport, deviceScaleFactor: 2 },
      })),
    ),
  ],
  webServer: {
    command: `${settings.keepsDatabase ? '' : `${DROP_DATABASE_COMMAND} && `}npm run dev:server`,
    url: `${settings.apiUrl}/health`,
    timeout: 300_000,
    env: {
      PORT: String(settings.apiPort),
      DATABASE_URL: settings.databaseUrl,
      DATA_DIR: settings.dataDirectory,
      MEDIA_DIRECTORY: 'var/e2e-media',
    },
  },
});
