import { createNickname, expect, openApp, setOffline, test } from './support';
import { createDog, restartOffline } from './support/care';
import { demoPlaceIds } from './support/map';

test('onboarding saves a neighbourhood and a first dog', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill(createNickname());
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await page.getByRole('textbox', { name: 'Find a neighbourhood' }).fill('성수동1가');
  await page
    .getByRole('button', { name: /Seongsu|성수동1가/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Koko');
  await page.getByRole('textbox', { name: 'Weight' }).fill('4.2');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText("Koko's log")).toBeVisible();
  await page.getByRole('tab', { name: 'My' }).click();
  await expect(page.getByRole('button', { name: /My neighbourhood/ })).toContainText(
    /Seongsu|성수/,
  );
});

test('a 10.0 kg dog is admitted by "up to 10 kg" and refused by "under 10 kg"', async ({
  page,
  user,
}) => {
  await createDog(user, { weightKg: 10 });

  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await expect(page.getByText(/^Koko can go in/)).toBeVisible();

  await page.goto(`/places/${demoPlaceIds.lodging}`);
  await expect(page.getByText("Koko can't go in")).toBeVisible();
});

test('a cached place shows admission offline', async ({ page, user }) => {
  await createDog(user, { weightKg: 10 });
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);
  await page.waitForFunction(() =>
    ['statusChanges', 'Koko'].every((text) => localStorage.getItem('queryCache')?.includes(text)),
  );

  await setOffline(page);
  await restartOffline(page);

  await expect(page.getByText(/^Koko can go in/)).toBeVisible();
});

test('a visit is recorded once a day for each chosen dog', async ({ page, user, setClock }) => {
  await setClock('2027-01-13T12:00:00+09:00');
  await createDog(user);
  await createDog(user, { name: 'Ruby' });
  await openApp(page, user, `/places/${demoPlaceIds.cafe}`);

  await page.getByRole('button', { name: 'Visit', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Ruby' }).click();
  await page.getByRole('button', { name: 'Record a visit' }).click();
  await expect(page.getByText('Visit recorded for Koko·Ruby')).toBeVisible();
  await page.getByRole('dialog', { name: 'A new title!' }).getByLabel('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Visit', exact: true }).click();
  await expect(page.getByText('1 visit · recorded today')).toHaveCount(2);
});
