import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/services/api/client';

import { openApp } from './actions';
import { settings } from './settings';
import { createUser, type TestUser } from './users';

// The browser's position in the flows is in this neighbourhood too.
export const SEONGSU = { lat: 37.5444, lon: 127.0374 };

export async function createNeighbor(homeArea = SEONGSU): Promise<TestUser> {
  const neighbor = await createUser();
  await neighbor.api.PATCH('/me', { body: { homeArea } });
  return neighbor;
}

export async function uploadPhoto(user: TestUser): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([readFileSync('assets/icon.png')]), 'dog.png');
  const headers = { Authorization: `Bearer ${user.token}` };
  const response = await fetch(`${settings.apiUrl}/media`, { method: 'POST', headers, body });
  return ((await response.json()) as { url: string }).url;
}

export async function fileLostReport(
  user: TestUser,
  fields: Partial<Schemas['LostReportCreation']> = {},
): Promise<Schemas['LostReportResponse']> {
  const dog = await user.api.POST('/dogs', {
    body: { name: '두부', size: 'small', breed: '말티즈' },
  });
  const report = await user.api.POST('/lost-reports', {
    body: {
      dogId: dog.data!.id,
      lastSeen: SEONGSU,
      lastSeenAt: new Date(Date.now() - 40 * 60_000).toISOString(),
      contact: '010-0000-1234',
      ...fields,
    },
  });
  return report.data!;
}

export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied',
): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem('dev.notificationPermission', value),
    permission,
  );
}

/** Opens the app with notifications allowed, and returns its push token once it is registered. */
export async function openAppWithPushes(page: Page, user: TestUser, path: string): Promise<string> {
  await setNotificationPermission(page, 'granted');
  const [registration] = await Promise.all([
    page.waitForResponse(/\/me\/push-token/),
    page.waitForResponse(/\/dev\/push-messages/),
    openApp(page, user, path),
  ]);
  return (registration.request().postDataJSON() as Schemas['PushTokenRequest']).token;
}
