import type { Page } from '@playwright/test';

import type { paths } from '@/services/api/schema';

import type { TestUser } from './users';
import { API_PATH_PREFIX } from './webExport';

/** Opens the app signed in as `user`, at the `linking` path of a screen. */
export async function openApp(page: Page, user: TestUser, path = '/'): Promise<void> {
  // A static file gives access to the origin's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    ([session, deviceSecret]) => {
      localStorage.clear();
      localStorage.setItem('secure:session', session);
      localStorage.setItem('secure:deviceSecret', deviceSecret);
    },
    [JSON.stringify({ token: user.token, userId: user.id }), user.deviceSecret] as const,
  );
  await page.goto(path);
}

function matchApiRoute(route: keyof paths): RegExp {
  return new RegExp(`${API_PATH_PREFIX}${route.replace(/\{\w+\}/g, '[^/?]+')}(\\?|$)`);
}

/** Leaves requests to `route` unanswered, which holds the loading state. */
export async function stallRequests(page: Page, route: keyof paths): Promise<void> {
  await page.route(matchApiRoute(route), () => {});
}

export async function stubResponses(
  page: Page,
  route: keyof paths,
  json: unknown,
  status = 200,
): Promise<void> {
  await page.route(matchApiRoute(route), (request) => request.fulfill({ status, json }));
}

export async function failRequests(page: Page, route: keyof paths): Promise<void> {
  await stubResponses(page, route, { code: 'unknown', detail: 'Stubbed failure.' }, 500);
}

export async function setOffline(page: Page, isOffline = true): Promise<void> {
  await page.context().setOffline(isOffline);
}

/** Completes an open date picker with `value`, as YYYY-MM-DD or HH:MM. */
export async function pickDateTime(page: Page, value: string): Promise<void> {
  await page.getByTestId('date-time-picker').fill(value);
  await page.getByRole('button', { name: /^(OK|확인)$/ }).click();
}
