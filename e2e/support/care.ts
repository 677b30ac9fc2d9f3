import type { Page } from '@playwright/test';

import type { components } from '@/services/api/schema';

import type { TestUser } from './users';

type Schemas = components['schemas'];

export async function createDog(
  user: TestUser,
  fields: Partial<Schemas['DogFields']> = {},
): Promise<string> {
  const { data } = await user.api.POST('/dogs', {
    body: { name: 'Koko', size: 'small', ...fields },
  });
  return data!.id;
}

async function createInviteCode(owner: TestUser, dogId: string): Promise<string> {
  return (await owner.api.POST('/invites', { body: { dogId } })).data!.code;
}

export async function addCarer(owner: TestUser, carer: TestUser, dogId: string): Promise<void> {
  await carer.api.POST('/invites/accept', { body: { code: await createInviteCode(owner, dogId) } });
}

/** Restarts an offline app. Its own files stay reachable, as they are on a phone. */
export async function restartOffline(page: Page): Promise<void> {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/api/'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.reload({ waitUntil: 'networkidle' });
  await page.unrouteAll({ behavior: 'wait' });
}

/** Answers the source sheet and the file chooser that the previous tap opened. */
export async function pickLibraryPhoto(page: Page, libraryLabel: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: libraryLabel }).click();
  await (await fileChooser).setFiles('assets/icon.png');
}
