import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '@/services/api/schema';

import { createUser } from './users';

type Schemas = components['schemas'];

export const PHOTO_PATH = 'assets/icon.png';

/** Registers a place of the test's own in Gangnam, away from the map that other tests see. */
export async function createPlace(
  fields: Partial<Schemas['PlaceRegistration']> = {},
): Promise<Schemas['PlaceSummary']['id']> {
  const { api } = await createUser();
  const name = `꼬리 ${randomBytes(3).toString('hex')}`;
  const { data } = await api.POST('/places', {
    body: { name, category: 'cafe', lat: 37.499, lon: 127.029, ...fields },
  });
  return data!.id;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Adds files to the form's photo field. `labels` are its button and its library option. */
export async function addPhotos(
  page: Page,
  files: string[],
  labels: [string, string] = ['Add photo', 'Choose from library'],
): Promise<void> {
  await pressButton(page, labels[0]);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, labels[1]);
  await (await fileChooser).setFiles(files);
}
