import { expect, openApp, test } from './support';
import { createDog } from './support/care';
import { demoPlaceIds } from './support/map';

test('acceptance check 6: three days of visits make a Regular card that can be shared', async ({
  page,
  user,
  setClock,
}) => {
  await createDog(user);
  for (const day of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await setClock(`${day}T12:00:00+09:00`);
    await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
    await page.getByRole('button', { name: 'Visit', exact: true }).click();
    await page.getByRole('button', { name: 'Record a visit' }).click();
    await expect(page.getByText('Visit recorded for Koko')).toBeVisible();
  }

  await page.goto('/my');
  await page.getByRole('button', { name: 'Photo cards' }).click();
  await page.getByRole('button', { name: '마루 카페' }).click();
  await expect(page.getByRole('img', { name: 'Koko · 3 visits · Regular' })).toBeVisible();
  await page.getByRole('button', { name: 'Share' }).click();

  const sharedImage = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
  await expect(sharedImage).toHaveJSProperty('naturalWidth', 1080);
  await expect(sharedImage).toHaveJSProperty('naturalHeight', 1920);
});

test('a new title leads to its card', async ({ page, user }) => {
  await createDog(user);
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await page.getByRole('button', { name: 'Visit', exact: true }).click();
  await page.getByRole('button', { name: 'Record a visit' }).click();

  await page.getByRole('button', { name: "See Koko's photo card" }).click();

  await expect(page.getByRole('img', { name: 'Koko · 1 visit · First Sniff' })).toBeVisible();
});
